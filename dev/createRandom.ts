export interface Random {
  /** Both bounds are inclusive. */
  getInteger(minimum: number, maximum: number): number;
  isChosen(probability: number): boolean;
  /** `items` must not be empty. */
  pickItem<Item>(items: readonly Item[]): Item;
  pickOptional<Item>(items: readonly Item[]): Item | undefined;
}

/** A seeded generator (mulberry32), for data and simulations that must be reproducible. */
export function createRandom(seed: number): Random {
  let state = seed;

  function getFraction(): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    return items[Math.floor(getFraction() * items.length)] as Item;
  }

  return {
    getInteger: (minimum, maximum) => minimum + Math.floor(getFraction() * (maximum - minimum + 1)),
    isChosen: probability => getFraction() < probability,
    pickItem,
    pickOptional: pickItem,
  };
}
