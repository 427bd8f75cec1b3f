import { randomLcg } from 'd3-random';
import { createHash } from 'node:crypto';

/**
 * Returns a uniform source on [0, 1) that depends only on `keys`. Each trip and road has its own
 * source, so a change to one of them leaves the random numbers of the others unchanged.
 */
export function createRandomSource(...keys) {
  return randomLcg(createHash('sha256').update(keys.join(':')).digest().readUInt32BE());
}
