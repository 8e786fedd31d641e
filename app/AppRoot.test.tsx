import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, fireEventAsync, renderAsync, screen, waitFor} from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import {Fragment} from 'react';
import {AppState} from 'react-native';

import {AppRoot} from '@veduta/app/AppRoot';
import {createRuntimeLoader} from '@veduta/app/runtime/runtime';
import {FakeSceneApi} from '@veduta/app/scenes/testing/FakeSceneApi';
import {disableQueryTimers} from '@veduta/app/testing/renderApp';
import {setUpTwoCities} from '@veduta/app/testing/setUpTwoCities';
import {buildScene, PARIS} from '@veduta/domain/testing/buildScene';

jest.mock('expo-splash-screen', () => ({hide: jest.fn()}));

const readItem = jest.mocked(AsyncStorage.getItem).getMockImplementation();

const findCityChip = () => screen.findByRole('button', {name: 'Paris, change city'});
const findRetryButton = () => screen.findByRole('button', {name: 'Retry'});
const readAllItems = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
const restoreReads = () => jest.mocked(AsyncStorage.getItem).mockImplementation(readItem);

function failReadsOf(failingKey: string) {
  jest.mocked(AsyncStorage.getItem).mockImplementation(key => (key === `veduta/${failingKey}` ? Promise.reject(new Error('Disk I/O error')) : readItem(key)));
}

/** Returns a function that mounts the root component, with one runtime for all mounts. */
async function setUpInstall(Wrapper = Fragment) {
  const {server, services} = await setUpTwoCities();
  server.requests.length = 0;
  const loadRuntime = createRuntimeLoader(services);
  const getRuntime = () => loadRuntime().then(disableQueryTimers);
  const rootProps = {getRuntime, logger: services.logger, Wrapper};
  return {server, getRuntime, mountRoot: () => renderAsync(<AppRoot {...rootProps} />)};
}

const appStateListeners = new Set();

async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => appStateListeners.forEach(listener => listener(state)));
}

beforeEach(() => {
  restoreReads();
  jest.mocked(SplashScreen.hide).mockClear();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return {remove: () => appStateListeners.delete(listener)};
  });
});

describe('a background launch', () => {
  async function launchInBackground() {
    const install = await setUpInstall();
    await setAppState('background');
    await install.mountRoot();
    return install;
  }

  test('sends no request', async () => {
    const {server} = await launchInBackground();
    expect(server.requests).toEqual([]);
  });

  test('is not counted', async () => {
    const {getRuntime} = await launchInBackground();
    expect((await getRuntime()).preferences.getState().launchCount).toBe(0);
  });

  test('shows Weather once the user opens the app', async () => {
    await launchInBackground();
    await setAppState('active');
    expect(await findCityChip()).toBeOnTheScreen();
  });
});

test('the screens stay mounted in the background', async () => {
  const {mountRoot} = await setUpInstall();
  await mountRoot();
  await setAppState('background');
  expect(await findCityChip()).toBeOnTheScreen();
});

test('an open job is polled after Android recreates the activity', async () => {
  const {server, getRuntime, mountRoot} = await setUpInstall();
  const sceneApi = new FakeSceneApi(server);
  const doneScene = buildScene();
  sceneApi.putScene({...doneScene, status: 'running'});
  await mountRoot();
  await findCityChip();

  await setAppState('background');
  await screen.unmountAsync();
  await setAppState('active');
  await mountRoot();
  await findCityChip();
  sceneApi.putScene(doneScene);

  const {scenes} = await getRuntime();
  await waitFor(() => expect(scenes.records.getState().scenes).toMatchObject([{id: doneScene.id}]));
});

describe('a failure', () => {
  // React reports each caught error to the console.
  let consoleSpy;
  beforeEach(() => {
    consoleSpy = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => consoleSpy.mockRestore());

  async function launchWithFailingRead(key = 'cities') {
    const {mountRoot} = await setUpInstall();
    const storedItems = await readAllItems();
    failReadsOf(key);
    await mountRoot();
    return {storedItems};
  }

  test.each(['preferences', 'cities', 'scenes/jobs'])('to read %s writes nothing', async key => {
    const {storedItems} = await launchWithFailingRead(key);
    await findRetryButton();
    expect(await readAllItems()).toEqual(storedItems);
  });

  test('hides the splash screen', async () => {
    await launchWithFailingRead();
    await findRetryButton();
    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  test('that persists offers Retry again', async () => {
    await launchWithFailingRead();
    await fireEventAsync.press(await findRetryButton());
    expect(await findRetryButton()).toBeOnTheScreen();
  });

  test('that has ended lets Retry open the stored city', async () => {
    await launchWithFailingRead();
    const retryButton = await findRetryButton();
    restoreReads();
    await fireEventAsync.press(retryButton);
    expect(await findCityChip()).toBeOnTheScreen();
  });

  test('to read cached weather does not block the start', async () => {
    await launchWithFailingRead(`weather/${PARIS.id}`);
    expect(await findCityChip()).toBeOnTheScreen();
  });

  test('during rendering recovers on Retry', async () => {
    const Wrapper = jest.fn(() => {
      throw new Error('Rendering failed');
    });
    const {mountRoot} = await setUpInstall(Wrapper);
    await mountRoot();
    const retryButton = await findRetryButton();

    Wrapper.mockImplementation(({children}) => children);
    await fireEventAsync.press(retryButton);

    expect(await findCityChip()).toBeOnTheScreen();
  });
});
