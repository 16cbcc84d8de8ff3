const pendingRejections: ((error: Error) => void)[] = [];

// A request that never settles would keep its timeout timer, and with it Jest, running.
afterEach(() => {
  pendingRejections.splice(0).forEach((reject) => reject(new Error('the test has ended')));
});

/** A route handler whose request stays pending until the test ends. */
export function stallResponse(): Promise<never> {
  return new Promise((_resolve, reject) => pendingRejections.push(reject));
}
