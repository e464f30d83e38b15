/** Like Promise.all, but it rejects only after every task has settled, so no work outlives its job's lock. */
export async function waitForAll<Result>(
  tasks: Promise<Result>[],
): Promise<Result[]> {
  await Promise.allSettled(tasks);
  return Promise.all(tasks);
}
