import {addMinutes} from 'date-fns';
import {getLocales} from 'expo-localization';
import fc from 'fast-check';

import {refreshWeatherInBackground} from '@veduta/app/runtime/backgroundRefresh';
import {setUpTwoCities} from '@veduta/app/testing/setUpTwoCities';
import {SKY_THEMES} from '@veduta/app/theme/skyThemes';
import {buildWetSnapshot} from '@veduta/app/weather/testing/buildWetSnapshot';
import {PARIS, TOKYO} from '@veduta/app/weather/testing/cities';
import {loadWeatherRuntime, setUpWeatherTest} from '@veduta/app/weather/testing/setUpWeatherTest';
import {DEFAULT_CROPS} from '@veduta/domain/framing';
import {buildScene, buildSceneOn} from '@veduta/domain/testing/buildScene';
import {getForecast} from '@veduta/domain/weather/forecast';
import {buildAlert, buildSnapshot} from '@veduta/domain/weather/testing/buildSnapshot';

const toParisDate = (time: string) => new Date(`2027-04-14T${time}:00+02:00`);

function getContentAt(timeline, date: Date) {
  return timeline.findLast(entry => entry.date <= date).content;
}

describe('the city', () => {
  test('a refresh with the app closed keeps the chosen city and unit on a US phone', async () => {
    const {services, getTimeline, advanceMinutes} = await setUpTwoCities({preferences: {unit: 'C', widgetCityId: TOKYO.id}});
    services.widgetHost.showTimeline.mockClear();
    advanceMinutes(30);

    await jest.mocked(getLocales).withImplementation(
      () => [{languageCode: 'en', regionCode: 'US', temperatureUnit: 'fahrenheit'}],
      async () => refreshWeatherInBackground(await loadWeatherRuntime(services)),
    );

    expect(getTimeline()[0].content.weather).toMatchObject({cityName: 'Tokyo', temperature: '20°'});
  });

  test('a deleted city falls back to the current location', async () => {
    const {runtime, location} = await setUpTwoCities({preferences: {widgetCityId: TOKYO.id}});
    location.permission = 'granted';
    await runtime.currentLocation.updateCurrentCity();
    await runtime.cities.removeCity(TOKYO.id);

    const [{content}] = await runtime.widgets.loadTimeline();
    expect(content.url).toBe('veduta://weather?cityId=current');
  });

  test('without a choice or a location it is the first saved city', async () => {
    const {getTimeline} = await setUpTwoCities();
    expect(getTimeline()[0].content.url).toBe(`veduta://weather?cityId=${PARIS.id}`);
  });

  test('without any city the widget is a placeholder', async () => {
    const {runtime} = await setUpWeatherTest();
    const timeline = await runtime.widgets.loadTimeline();
    expect(timeline.map(({content}) => [content.summary, content.weather])).toEqual([['Choose a city', undefined]]);
  });
});

describe('the picture', () => {
  test('it is the city’s newest image', async () => {
    const latestImage = buildSceneOn('2027-04-10');
    const {getTimeline} = await setUpTwoCities({
      scenes: [buildSceneOn('2027-04-09'), latestImage, buildSceneOn('2027-04-11', {kind: 'video'}), buildSceneOn('2027-04-12', {place: TOKYO})],
    });
    expect(getTimeline()[0].content.art.small.image.uri).toContain(latestImage.id);
  });

  test('it is cropped where its scene says', async () => {
    const crops = {...DEFAULT_CROPS, smallWidget: {...DEFAULT_CROPS.smallWidget, top: 0.1}, mediumWidget: {...DEFAULT_CROPS.mediumWidget, top: 0.2}};
    const {getTimeline} = await setUpTwoCities({scenes: [buildScene({crops})]});
    expect(getTimeline()[0].content.art).toMatchObject({small: {image: {cropTop: 0.1}}, medium: {image: {cropTop: 0.2}}});
  });

  test('a wide crop fills the medium widget, under its own text color', async () => {
    const inks = {...buildScene().inks, wideWidget: {color: 'white' as const, scrimOpacity: 0.5}};
    const {getTimeline} = await setUpTwoCities({scenes: [buildScene({inks})]});
    expect(getTimeline()[0].content.art.medium).toMatchObject({isWide: true, overlayColor: 'white'});
  });

  test('a scene of release 1.0 fades into the sky of its own weather', async () => {
    const {getTimeline} = await setUpTwoCities({scenes: [buildScene()], snapshot: buildSnapshot({cloudCover: 1})});
    expect(getTimeline()[0].content.art.medium).toMatchObject({backdropColors: SKY_THEMES.day.gradient, fadeFraction: 0.4});
  });

  test('a city without a scene gets its model under its current sky', async () => {
    const {runtime} = await setUpTwoCities({snapshot: buildSnapshot({cloudCover: 1})});
    jest.spyOn(runtime.previews, 'findPreviewUri').mockReturnValue('file:///model.webp');
    const [{content}] = await runtime.widgets.loadTimeline();
    expect(content.art.small).toMatchObject({image: {uri: 'file:///model.webp'}, backdropColors: SKY_THEMES.overcast.gradient});
  });

  test('a dry scene is framed only while it rains', async () => {
    const timeline = (await setUpTwoCities({scenes: [buildScene()], snapshot: buildWetSnapshot({hourIndexes: [2]})})).getTimeline();
    expect(['15:59', '16:00', '17:00'].map(time => getContentAt(timeline, toParisDate(time)).art.large.isFramed)).toEqual([false, true, false]);
  });

  test('a scene that cannot be downloaded leaves the weather under its sky', async () => {
    const {runtime, services} = await setUpTwoCities({scenes: [buildScene()]});
    await services.files.deleteDirectory('cache/scenes/preview');
    jest.spyOn(services.files, 'downloadFile').mockRejectedValue(new Error('Offline'));

    const [{content}] = await runtime.widgets.loadTimeline();
    expect(content).toMatchObject({art: {small: {backdropColors: SKY_THEMES.day.gradient}}, weather: {temperature: '18°'}});
  });
});

describe('as time passes without a refresh', () => {
  test.each(['2027-04-14T14:05:00+02:00', '2027-04-14T23:20:00+05:45'])('the entry of any minute matches the forecast fetched at %s', async fetchedAt => {
    const snapshot = buildSnapshot({fetchedAt, temp: 55});
    snapshot.hourly.forEach((hour, index) => (hour.temp = index));
    snapshot.daily.forEach((day, index) => (day.high = 60 + index));
    const timeline = (await setUpTwoCities({snapshot})).getTimeline();

    fc.assert(
      fc.property(fc.nat(50 * 60), minuteCount => {
        const date = addMinutes(fetchedAt, minuteCount);
        const {conditionsSource, isDaylight, temp, today} = getForecast(snapshot, date);
        const expected = conditionsSource === 'outdated' ? 'Open to refresh' : `Paris, ${temp}°, Mostly ${isDaylight ? 'sunny' : 'clear'}, high ${today.high}°, low ${today.low}°`;
        expect(getContentAt(timeline, date).summary).toBe(expected);
      }),
      {examples: [[40]]},
    );
  });

  test('a forecast temperature is not labelled as an observation', async () => {
    const timeline = (await setUpTwoCities()).getTimeline();
    const attributions = [59, 60].map(minuteCount => getContentAt(timeline, addMinutes(timeline[0].date, minuteCount)).weather.attribution);
    expect(attributions).toEqual(['14:05 · Apple Weather', 'Forecast · Apple Weather']);
  });

  test('the badge follows an alert’s period', async () => {
    const alerts = [buildAlert({onset: '2027-04-14T16:20:00+02:00', expires: '2027-04-14T17:40:00+02:00'})];
    const timeline = (await setUpTwoCities({snapshot: buildSnapshot({alerts})})).getTimeline();
    expect(['16:19', '16:20', '17:39', '17:40'].map(time => getContentAt(timeline, toParisDate(time)).weather.alert?.iconName)).toEqual(['clock', 'warning', 'warning', undefined]);
  });

  test('the precipitation line follows a shower', async () => {
    const timeline = (await setUpTwoCities({snapshot: buildWetSnapshot({hourIndexes: [2, 3]})})).getTimeline();
    expect(['15:30', '16:30', '18:30'].map(time => getContentAt(timeline, toParisDate(time)).weather.precipitationLine)).toEqual([
      'Rain from 16:00',
      'Rain until 18:00',
      undefined,
    ]);
  });

  test('rain that is minutes away is not called underway until it starts', async () => {
    const timeline = (await setUpTwoCities({snapshot: buildWetSnapshot({firstMinuteIndex: 20})})).getTimeline();
    expect(['14:24', '14:25'].map(time => getContentAt(timeline, toParisDate(time)).weather.precipitationLine)).toEqual(['Rain from 14:25', 'Rain until 16:00']);
  });

  test('the last entry shows no weather', async () => {
    const timeline = (await setUpTwoCities()).getTimeline();
    expect(timeline.at(-1).content.weather).toBeUndefined();
  });
});

test.each([
  [-0.29, 'C'],
  [0.3, 'C'],
  [-17.9, 'F'],
] as const)('%d °C reads 0° in °%s', async (temp, unit) => {
  const {getTimeline} = await setUpTwoCities({snapshot: buildSnapshot({temp}), preferences: {unit}});
  expect(getTimeline()[0].content.weather.temperature).toBe('0°');
});

test('a snapshot that has only its observation still shows it', async () => {
  const {getTimeline} = await setUpTwoCities({snapshot: buildSnapshot({daily: [], hourly: [], minutes: []})});
  expect(getTimeline()[0].content.summary).toBe('Paris, 18°, Mostly sunny');
});
