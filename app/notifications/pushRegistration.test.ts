import {startForegroundTasks} from '@veduta/app/runtime/foregroundTasks';
import {waitForBackgroundWork} from '@veduta/app/scenes/testing/sceneRuntime';
import {setUpTwoCities} from '@veduta/app/testing/setUpTwoCities';
import {loadWeatherRuntime} from '@veduta/app/weather/testing/setUpWeatherTest';

let stopForegroundTasks = () => {};

afterEach(() => stopForegroundTasks());

async function launchApp(services) {
  stopForegroundTasks();
  const runtime = await loadWeatherRuntime(services);
  stopForegroundTasks = startForegroundTasks(runtime);
  await waitForBackgroundWork();
  return runtime;
}

async function changePreferences(runtime, changes) {
  await runtime.preferences.updateState(changes);
  await waitForBackgroundWork();
}

function listRegistered(server, field: 'language' | 'pushToken') {
  return server.getRequests('PUT /devices/me/push').map(request => request.body[field]);
}

test('a change of language registers again', async () => {
  const {services, server} = await setUpTwoCities();
  await changePreferences(await launchApp(services), {language: 'de'});
  expect(listRegistered(server, 'language')).toEqual(['en', 'de']);
});

test('an unchanged registration is not repeated at the next launch', async () => {
  const {services, server} = await setUpTwoCities();
  await launchApp(services);
  await launchApp(services);
  expect(listRegistered(server, 'language')).toEqual(['en']);
});

test('a failed registration is retried at the next launch', async () => {
  const {services, server} = await setUpTwoCities();
  const runtime = await launchApp(services);
  server.setOnline(false);
  await changePreferences(runtime, {language: 'de'});
  server.setOnline(true);

  await launchApp(services);

  expect(listRegistered(server, 'language')).toEqual(['en', 'de']);
});

test('the server has the token only while a notification is turned on', async () => {
  const {services, server} = await setUpTwoCities();
  const runtime = await launchApp(services);
  await changePreferences(runtime, {areAlertsOn: true});
  await changePreferences(runtime, {areAlertsOn: false});
  expect(listRegistered(server, 'pushToken')).toEqual([null, 'push-token', null]);
});
