import { hash } from 'node:crypto';

/** Returns a generator whose sequence depends only on `seed`. */
export const createRandom = seed => {
    let drawCount = 0;
    /** Both bounds are inclusive. */
    const drawInteger = (min, max) => {
        drawCount += 1;
        return min + (hash('sha256', `${seed}/${drawCount}`, 'buffer').readUInt32BE() % (max - min + 1));
    };
    return { drawInteger, drawItem: items => items[drawInteger(0, items.length - 1)] };
};
