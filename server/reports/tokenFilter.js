import { coalesceCalls } from '../concurrency.js';
import { listTokenHashes } from '../db/vehicles.js';

/**
 * Returns `isTokenKnown(tokenHash)`, which answers from memory. A miss reloads the hashes, so a
 * new token works at once, and any number of wrong tokens use one connection between them.
 * A revoked token can still pass, so the caller checks it again when it writes.
 */
export function createTokenFilter(pool) {
  let tokenHashes = new Set();
  const reloadHashes = coalesceCalls(async () => {
    tokenHashes = new Set(await listTokenHashes(pool));
  });

  return async function isTokenKnown(tokenHash) {
    if (!tokenHashes.has(tokenHash)) await reloadHashes();
    return tokenHashes.has(tokenHash);
  };
}
