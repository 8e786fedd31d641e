import {AppState} from 'react-native';

import {startForegroundTasks} from '@veduta/app/runtime/foregroundTasks';
import {waitForBackgroundWork} from '@veduta/app/scenes/testing/sceneRuntime';
import {setUpTwoCities} from '@veduta/app/testing/setUpTwoCities';

async function launchInBackground(laterStates: string[]) {
  const {runtime, location} = await setUpTwoCities();
  location.permission = 'granted';
  const getCoordinates = jest.spyOn(location, 'getCoordinates');
  AppState.currentState = 'background';

  const stopTasks = startForegroundTasks(runtime);
  const [, changeState] = jest.mocked(AppState.addEventListener).mock.lastCall;
  laterStates.forEach(changeState);
  await waitForBackgroundWork();
  stopTasks();

  return {launchCount: runtime.preferences.getState().launchCount, locationReadCount: getCoordinates.mock.calls.length};
}

test('a background launch is not counted and reads no location', async () => {
  expect(await launchInBackground([])).toEqual({launchCount: 0, locationReadCount: 0});
});

test('the tasks start once, when the user first opens the app', async () => {
  expect(await launchInBackground(['active', 'background', 'active'])).toEqual({launchCount: 1, locationReadCount: 1});
});
