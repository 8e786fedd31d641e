import {refreshWeather} from '@veduta/app/runtime/refreshWeather';
import {updateSystemSurfaces} from '@veduta/app/runtime/systemSurfaces';
import {FakeSceneApi} from '@veduta/app/scenes/testing/FakeSceneApi';
import type {Preferences} from '@veduta/app/storage/preferences';
import {addTestCity, PARIS, TOKYO} from '@veduta/app/weather/testing/cities';
import {setUpWeatherTest} from '@veduta/app/weather/testing/setUpWeatherTest';
import type {Scene} from '@veduta/domain/scene';
import type {WeatherSnapshot} from '@veduta/domain/weather/snapshot';
import {buildSnapshot} from '@veduta/domain/weather/testing/buildSnapshot';

interface Options {
  preferences?: Partial<Preferences>;
  scenes?: Scene[];
  snapshot?: WeatherSnapshot;
}

/** A refreshed install with Paris (selected, `snapshot`) and then Tokyo (the same, at 20 °C), and with notifications allowed. */
export async function setUpTwoCities({preferences = {}, scenes = [], snapshot = buildSnapshot()}: Options = {}) {
  const context = await setUpWeatherTest(snapshot);
  const {runtime, server, services} = context;
  server.setHandler('GET /weather', ({query}) => (query.placeId === TOKYO.id ? {...snapshot, temp: 20} : snapshot));
  server.setHandler('PUT /devices/me/push', () => '');
  new FakeSceneApi(server).replaceScenes(scenes);
  services.notificationCenter.isGranted = true;

  await addTestCity(runtime, PARIS);
  await addTestCity(runtime, TOKYO);
  await runtime.cities.selectCity(PARIS.id);
  await runtime.preferences.updateState(preferences);
  await runtime.scenes.syncScenes();
  await refreshWeather(runtime);
  await updateSystemSurfaces(runtime);

  return {...context, notificationCenter: services.notificationCenter, getTimeline: () => services.widgetHost.showTimeline.mock.lastCall[0]};
}
