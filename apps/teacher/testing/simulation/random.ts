/** The same seed gives the same choices. */
export function randomFrom(seed: number) {
  let state = Math.imul(seed, 0x9e3779b1);
  function fraction() {
    // A counter, scrambled by MurmurHash3's finalizer.
    let bits = (state = (state + 0x9e3779b9) | 0);
    bits = Math.imul(bits ^ (bits >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
  }
  const between = (low: number, high: number) => low + Math.floor(fraction() * (high - low + 1));
  const pick = <Item>(items: readonly Item[]) => items[between(0, items.length - 1)];
  return {
    between,
    pick,
    uuid: () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => between(0, 15).toString(16)),
    chance: (probability: number) => fraction() < probability,
    /** One of the keys, in proportion to its weight. */
    weighted: (weights: Record<string, number>) =>
      pick(Object.entries(weights).flatMap(([key, weight]) => Array(weight).fill(key))),
  };
}
