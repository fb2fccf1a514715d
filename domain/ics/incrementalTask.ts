/** A computation that can be suspended at each `yield`, which reports its progress, 0..1. */
export type IncrementalTask<Result> = Generator<number, Result, void>;

export function runTask<Result>(task: IncrementalTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Maps the progress of a subtask onto `fromFraction..toFraction` of its parent. */
export function* scaleProgress<Result>(
  task: IncrementalTask<Result>,
  fromFraction: number,
  toFraction: number,
): IncrementalTask<Result> {
  let step = task.next();
  while (!step.done) {
    yield fromFraction + step.value * (toFraction - fromFraction);
    step = task.next();
  }
  return step.value;
}
