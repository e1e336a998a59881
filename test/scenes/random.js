import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { mersenne } from "pure-rand/generator/mersenne";

export function createRandom(seed) {
  const generator = mersenne(seed);
  const getNumber = (min, max) => min + (max - min) * uniformFloat64(generator);
  const pickItem = (items) => items[Math.floor(getNumber(0, items.length))];
  return { getNumber, pickItem };
}
