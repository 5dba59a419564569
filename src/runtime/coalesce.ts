/**
 * Runs `save` at once, and once more after it if asked again meanwhile, however often. So a drag
 * costs few writes, and no timer stands between a change and the disk.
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
