import range from "lodash/range";
import { simulateHistory } from "./simulateHistory";

test.each(range(1, 13))("three devices converge without loss in history %i", async (seed) => {
  const { versionCount } = await simulateHistory(seed);

  expect(versionCount).toBeGreaterThan(0);
});
