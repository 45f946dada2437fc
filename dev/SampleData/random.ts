const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

export interface Random {
  /** Returns an integer in `[0, limit)`. */
  pickInteger: (limit: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
}

/** A Lehmer generator, so that one `seed` always gives the same data. */
export function createRandom(seed: number): Random {
  let state = (seed % (MODULUS - 1)) + 1;

  function pickInteger(limit: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state % limit;
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[pickInteger(items.length)];
    if (item === undefined) throw new RangeError('items must not be empty');
    return item;
  }

  return { pickInteger, pickItem };
}
