/**
 * Returns a function that runs `save` at once. All calls that come while it runs share one further
 * run. So a drag costs few writes, and no timer delays a change on its way to the disk.
 */
export function coalesce(save: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> | undefined;
  let waiting: Promise<void> | undefined;
  const start = (): Promise<void> => {
    waiting = undefined;
    running = save().finally(() => (running = undefined));
    return running;
  };
  return () => waiting ?? (running ? (waiting = running.then(start, start)) : start());
}
