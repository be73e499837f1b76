import { randomLcg } from "d3-random";
import { v4 as createRandomUuid } from "uuid";

/** A seeded source: the same seed always gives the same sample data. */
export interface Random {
  /** Returns a number in [0, 1). */
  getFraction(): number;
  pickItem<Item>(items: readonly Item[], weights?: readonly number[]): Item;
  createId(): string;
}

export function createRandom(seed: number): Random {
  const getFraction = randomLcg(seed);
  return {
    getFraction,

    pickItem(items, weights = items.map(() => 1)) {
      let remainder = getFraction() * weights.reduce((total, weight) => total + weight, 0);
      for (const [index, item] of items.entries()) {
        remainder -= weights[index] ?? 0;
        if (remainder < 0) return item;
      }
      throw new Error(`items must have a positive weight, received weights [${weights}]`);
    },

    createId: () =>
      createRandomUuid({ random: new Uint8Array(16).map(() => Math.floor(getFraction() * 256)) }),
  };
}
