import { createLayoutItems, findOverlappingBounds, listBounds } from "../../../test/layoutItems";
import { transformSchema } from "../schemas";
import { positionInFreeSpace } from "./freeSpace";

function createMagnets(magnetCount) {
  return createLayoutItems(magnetCount).map(({ magnetId, aspectRatio }) => ({
    id: magnetId,
    aspectRatio,
  }));
}

test.each([
  [[1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1]],
  [[6, 3]],
  [[19, 1]],
  [[2, 18]],
  [[100]],
  [[5, 60]],
])("magnets added in batches of %j do not overlap", (batchSizes) => {
  const magnets = createMagnets(100);
  const entries = [];
  for (const batchSize of batchSizes) {
    const batch = magnets.slice(entries.length, entries.length + batchSize);
    const transforms = positionInFreeSpace(entries, batch);
    entries.push(...batch.map((magnet, index) => ({ magnet, transform: transforms[index] })));
  }

  expect(
    findOverlappingBounds(
      listBounds(
        magnets,
        entries.map(({ transform }) => transform),
      ),
    ),
  ).toEqual([]);
});

describe("on a covered board", () => {
  const entries = [0.3, 0.7].map((y, z) => ({
    magnet: { aspectRatio: 1 },
    transform: { x: 0.5, y, scale: 4, rotation: 0, z },
  }));

  test("a new magnet gets a valid transform in front", () => {
    const [transform] = positionInFreeSpace(entries, createMagnets(1));

    expect(transformSchema.parse(transform).z).toBe(2);
  });

  test("new magnets do not cover each other", () => {
    const magnets = createMagnets(4);

    expect(
      findOverlappingBounds(listBounds(magnets, positionInFreeSpace(entries, magnets))),
    ).toEqual([]);
  });
});
