import { randomLcg, randomNormal } from "d3-random";

export function createRandom(seed) {
  const sampleUniform = randomLcg(seed);
  const sampleStandardNormal = randomNormal.source(sampleUniform)();
  const sampleNormal = (mean, deviation) => mean + deviation * sampleStandardNormal();
  return {
    sampleNormal,
    sampleBoolean: (probability) => sampleUniform() < probability,
    sampleItem: (items) => items[Math.floor(sampleUniform() * items.length)],
    // A normal sample, rounded and clamped to the range min to max.
    sampleInteger: (mean, deviation, [min, max]) => Math.min(max, Math.max(min, Math.round(sampleNormal(mean, deviation)))),
  };
}
