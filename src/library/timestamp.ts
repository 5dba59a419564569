let latestMs = 0;

/** The present moment, but never the same one twice, so that sorting by it keeps the true order. */
export function timestamp(): string {
  latestMs = Math.max(Date.now(), latestMs + 1);
  return new Date(latestMs).toISOString();
}
