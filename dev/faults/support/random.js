import { infiniteStream, nat, noBias, sample } from "fast-check";

export const createRandom = (seed) => {
  const [numbers] = sample(infiniteStream(noBias(nat())), { seed, numRuns: 1 });
  const drawInteger = (limit) => numbers.next().value % limit;

  return {
    drawInteger,
    drawBoolean: (probability) => drawInteger(1000) < probability * 1000,
    drawItem: (items) => items[drawInteger(items.length)],
  };
};
