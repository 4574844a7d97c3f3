/** Runs `work` once at a time. Calls made meanwhile share one further run, which sees what they wrote. */
export function coalesce(work: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> | undefined;
  let following: Promise<void> | undefined;
  const start = (): Promise<void> => (running = work().finally(() => (running = undefined)));
  const startNext = (): Promise<void> => {
    following = undefined;
    return running ?? start();
  };
  return () => (running ? (following ??= running.then(startNext, startNext)) : start());
}
