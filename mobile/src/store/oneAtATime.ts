/**
 * Wraps a task so that runs never overlap. All calls made during a run share one further run, and
 * each call settles with a run that began after it.
 */
export function oneAtATime(task: () => Promise<void>): () => Promise<void> {
  let last: Promise<unknown> = Promise.resolve();
  let waiting: Promise<void> | undefined;
  return () => {
    waiting ??= last.then(() => {
      waiting = undefined;
      return task();
    });
    last = waiting.catch(() => undefined);
    return waiting;
  };
}
