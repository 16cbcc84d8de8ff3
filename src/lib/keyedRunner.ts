/**
 * Returns a function that starts `runTask` for a key. Runs for one key never overlap: any number of
 * requests during a run cause one more run after it. `runTask` must not reject.
 */
export function createKeyedRunner(runTask: (key: string) => Promise<unknown>) {
  const runningKeys = new Set<string>();
  const requestedKeys = new Set<string>();

  return async function requestRun(key: string): Promise<void> {
    requestedKeys.add(key);
    if (runningKeys.has(key)) {
      return;
    }
    runningKeys.add(key);
    while (requestedKeys.delete(key)) {
      await runTask(key);
    }
    runningKeys.delete(key);
  };
}
