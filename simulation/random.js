import fc from 'fast-check';

/** Returns seeded random choices. */
export function createRandom(seed) {
  const [fractions] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat(999_999))), {
    seed,
    numRuns: 1,
  });
  const nextFraction = () => fractions.next().value / 1_000_000;
  return {
    isChosen: (probability) => nextFraction() < probability,
    pickItem: (items) => items[Math.floor(nextFraction() * items.length)],
  };
}
