import meanBy from "lodash/meanBy";
import times from "lodash/times";
import { createRandom } from "../../../../test/scenes/random";
import { getWhitening, trimOutliers } from "./whitening";

const NO_FLOOR = [0, 0, 0];
const random = createRandom(1);
const correlatedColors = times(200, () => {
  const brightness = random.getNumber(-5, 5);
  return [brightness, brightness + random.getNumber(-1, 1), random.getNumber(-0.1, 0.1)];
});

test("whitened colours have the identity as their covariance", () => {
  const rows = getWhitening(correlatedColors, NO_FLOOR);

  const applyRow = (row, color) => row[0] * color[0] + row[1] * color[1] + row[2] * color[2];
  const covariance = rows.flatMap((first) =>
    rows.map((second) =>
      meanBy(correlatedColors, (color) => applyRow(first, color) * applyRow(second, color)),
    ),
  );
  expect(covariance).toEqual([1, 0, 0, 0, 1, 0, 0, 0, 1].map((value) => expect.closeTo(value)));
});

test("a colour that breaks the correlation is trimmed, although each channel is in range", () => {
  expect(trimOutliers([...correlatedColors, [4, -4, 0]], NO_FLOOR)).toEqual(correlatedColors);
});
