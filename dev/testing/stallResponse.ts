const pendingRejections: ((error: Error) => void)[] = [];

// A request that never settles would keep its timeout timer, and with it Jest, running.
afterEach(rejectStalledResponses);

/** Fails each stalled request as a lost connection does. */
export function rejectStalledResponses(): void {
  pendingRejections.splice(0).forEach((reject) => reject(new Error('the connection was lost')));
}

/** A route handler whose request stays pending until it is rejected or the test ends. */
export function stallResponse(): Promise<never> {
  return new Promise((_resolve, reject) => pendingRejections.push(reject));
}
