export interface Random {
  /** An integer from `min` to `max`, inclusive. */
  drawInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** A seeded Park-Miller generator, so that generated data is the same on every run. */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = seed;

  function drawInteger(min: number, max: number): number {
    state = (state * 48_271) % modulus;
    return min + Math.floor((state / modulus) * (max - min + 1));
  }

  return {
    drawInteger,
    pickItem(items) {
      const item = items[drawInteger(0, items.length - 1)];
      if (item === undefined) throw new RangeError('items must not be empty');
      return item;
    },
  };
}
