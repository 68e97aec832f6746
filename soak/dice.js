import { createHash } from 'node:crypto';

/** Seeded choices. The same seed and name always give the same sequence. */
export function createDice(seed, name) {
  let rolls = 0;
  const roll = () =>
    createHash('sha256')
      .update(`${seed} ${name} ${(rolls += 1)}`)
      .digest()
      .readUInt32BE() /
    2 ** 32;
  const below = (limit) => Math.floor(roll() * limit);
  return {
    below,
    chance: (share) => roll() < share,
    pick: (items) => items[below(items.length)],
    shuffle: (items) =>
      items
        .map((item) => ({ item, rank: roll() }))
        .sort((a, b) => a.rank - b.rank)
        .map(({ item }) => item),
  };
}
