import type { IncrementalTask } from '@/domain/ics/incrementalTask';

const SLICE_DURATION_MS = 50;

/**
 * Runs `task` and returns to the event loop before each slice, so that the screen renders and
 * handles touches. Rejects once `signal` is aborted.
 */
export async function runInSlices<Result>(
  task: IncrementalTask<Result>,
  onProgress: (fraction: number) => void,
  signal: AbortSignal,
): Promise<Result> {
  function throwIfAborted(): void {
    if (signal.aborted) throw new Error('Task stopped because signal is aborted');
  }

  throwIfAborted();
  let step: IteratorResult<number, Result> = { done: false, value: 0 };
  while (!step.done) {
    onProgress(step.value);
    await new Promise((resolve) => setTimeout(resolve, 0));
    throwIfAborted();
    const deadline = Date.now() + SLICE_DURATION_MS;
    do {
      step = task.next();
    } while (!step.done && Date.now() < deadline);
  }
  return step.value;
}
