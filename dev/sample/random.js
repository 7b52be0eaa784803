/** A repeatable stream of random choices. */
export function createRandom(seed) {
  let state = (seed * 2_654_435_761) % 2_147_483_647 || 1;
  const fraction = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const below = (limit) => Math.floor(fraction() * limit);
  return {
    fraction,
    below,
    chance: (odds) => fraction() < odds,
    pick: (items) => items[below(items.length)],
  };
}
