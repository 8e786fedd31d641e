import {replaceNativeModule} from '@veduta/app/testing/nativeModules';

const STATUSES = {restricted: 1, available: 2};
const SUCCESS_RESULT = 1;

const taskManager = replaceNativeModule('ExpoTaskManager', {EVENT_NAME: 'TaskManager.executeTask', isTaskRegisteredAsync: jest.fn(), notifyTaskFinishedAsync: jest.fn()});
const backgroundTask = replaceNativeModule('ExpoBackgroundTask', {getStatusAsync: jest.fn(), registerTaskAsync: jest.fn()});

const {phoneBackgroundScheduler} = require('@veduta/app/services/phone/phoneBackgroundScheduler');

async function launchTask(runRefresh) {
  await phoneBackgroundScheduler.registerRefreshTask(runRefresh);
  taskManager.emit(taskManager.EVENT_NAME, {data: {}, error: null, executionInfo: {eventId: 'event-1', taskName: 'refreshWeather'}});
  await new Promise(resolve => setTimeout(resolve));
}

beforeEach(() => {
  jest.clearAllMocks();
  // The libraries report restrictions and failed tasks to the console.
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(console, 'error').mockImplementation();
  taskManager.isTaskRegisteredAsync.mockResolvedValue(false);
  backgroundTask.getStatusAsync.mockResolvedValue(STATUSES.available);
});

test('registers a task with a 30-minute interval', async () => {
  await phoneBackgroundScheduler.registerRefreshTask(jest.fn());
  expect(backgroundTask.registerTaskAsync).toHaveBeenCalledWith('refreshWeather', {minimumInterval: 30});
});

test('runs a task that an earlier launch registered', async () => {
  taskManager.isTaskRegisteredAsync.mockResolvedValue(true);
  const runRefresh = jest.fn();
  await launchTask(runRefresh);
  expect(runRefresh).toHaveBeenCalledTimes(1);
});

test('reports success after the refresh', async () => {
  await launchTask(async () => {});
  expect(taskManager.notifyTaskFinishedAsync).toHaveBeenCalledWith('refreshWeather', {eventId: 'event-1', result: SUCCESS_RESULT});
});

test('keeps the task open while the refresh runs', async () => {
  await launchTask(() => new Promise(() => {}));
  expect(taskManager.notifyTaskFinishedAsync).not.toHaveBeenCalled();
});

test('ends the task without success when the refresh fails', async () => {
  await launchTask(() => Promise.reject(new Error('Storage is locked')));
  expect(taskManager.notifyTaskFinishedAsync).toHaveBeenCalledWith('refreshWeather', {eventId: 'event-1', result: null});
});

test('registers nothing where background tasks are restricted', async () => {
  backgroundTask.getStatusAsync.mockResolvedValue(STATUSES.restricted);
  await phoneBackgroundScheduler.registerRefreshTask(jest.fn());
  expect(backgroundTask.registerTaskAsync).not.toHaveBeenCalled();
});

test('rejects when the system refuses the registration', async () => {
  backgroundTask.registerTaskAsync.mockRejectedValueOnce(new Error('Not permitted'));
  await expect(phoneBackgroundScheduler.registerRefreshTask(jest.fn())).rejects.toThrow('Not permitted');
});
