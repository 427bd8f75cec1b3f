import { hash } from 'node:crypto';
import { constants, gzipSync } from 'node:zlib';

// A snapshot's values are never mutated, so each is encoded once and freed with its snapshot.
const encodingsByValue = new WeakMap();

function getEncodings(value) {
  if (!encodingsByValue.has(value)) {
    const json = Buffer.from(JSON.stringify(value));
    const gzip = gzipSync(json, { level: constants.Z_BEST_COMPRESSION });
    // The ETag is weak because both encodings share it.
    const etag = `W/"${hash('sha1', json, 'base64url')}"`;
    encodingsByValue.set(value, { json, gzip, etag });
  }
  return encodingsByValue.get(value);
}

/** Sends an array or object that belongs to the snapshot, compressed if that makes it smaller. */
export function sendSnapshotJson(request, response, value) {
  const { json, gzip } = getEncodings(value);
  const usesGzip = gzip.length < json.length && request.acceptsEncodings('gzip');
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.setHeader('Vary', 'Accept-Encoding');
  if (usesGzip) response.setHeader('Content-Encoding', 'gzip');
  response.send(usesGzip ? gzip : json);
}

/** Like `sendSnapshotJson`, but the client may store the value, and gets 304 until it changes. */
export function sendCacheableJson(request, response, value) {
  response.setHeader('Cache-Control', 'no-cache');
  response.setHeader('ETag', getEncodings(value).etag);
  sendSnapshotJson(request, response, value);
}
