/** A feed that cannot be used. The message never contains the URL, which may hold an API key. */
export class FeedError extends Error {
  name = 'FeedError';
}
