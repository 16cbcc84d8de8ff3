import { createKeyedRunner } from './keyedRunner';

test('requests during a run cause one more run', async () => {
  const runTask = jest.fn(async () => {});
  const requestRun = createKeyedRunner(runTask);

  await Promise.all([requestRun('a'), requestRun('a'), requestRun('a'), requestRun('a')]);

  expect(runTask).toHaveBeenCalledTimes(2);
});

test('a pending run delays its own key only', () => {
  const runTask = jest.fn((_key: string) => new Promise(() => {}));
  const requestRun = createKeyedRunner(runTask);

  ['a', 'a', 'b'].forEach((key) => requestRun(key));

  expect(runTask.mock.calls).toEqual([['a'], ['b']]);
});
