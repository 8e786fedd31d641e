import {setImmediate} from 'node:timers/promises';

import {createSerialTask} from '@veduta/app/utils/serialTask';

test('calls made during a run share one later run', async () => {
  const events: string[] = [];
  const runTask = createSerialTask(async () => {
    events.push('start');
    await setImmediate();
    await setImmediate();
    events.push('end');
  });

  void runTask();
  await setImmediate();
  await Promise.all([runTask(), runTask(), runTask()]);

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

test('a failed run does not block the next', async () => {
  const runTask = createSerialTask(jest.fn().mockRejectedValueOnce(new Error('First run')).mockResolvedValue(undefined));
  await expect(runTask()).rejects.toThrow('First run');
  await expect(runTask()).resolves.toBeUndefined();
});
