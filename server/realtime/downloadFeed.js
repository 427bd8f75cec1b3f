import { FeedError } from './FeedError.js';

export const MAX_FEED_BYTES = 5 * 1024 * 1024;

// Counts the decompressed bytes, because Content-Length can be absent or describe a gzip body.
async function readBody(response) {
  const chunks = [];
  let byteCount = 0;
  for await (const chunk of response.body) {
    byteCount += chunk.length;
    if (byteCount > MAX_FEED_BYTES) throw new FeedError(`body exceeds ${MAX_FEED_BYTES} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Returns the body at `url`, or throws a FeedError. `timeoutMs` covers the headers and the body. */
export async function downloadFeed(url, timeoutMs) {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, { signal });
    if (response.status === 200) return await readBody(response);
    await response.body?.cancel();
    throw new FeedError(`HTTP status ${response.status}`);
  } catch (error) {
    if (error instanceof FeedError) throw error;
    if (signal.aborted) throw new FeedError(`timeout after ${timeoutMs} ms`);
    // The messages of fetch can quote the URL, so only the error code is kept.
    throw new FeedError(`request failed with ${error.cause?.code ?? error.name}`);
  }
}
