import {formatReminder} from '@veduta/app/notifications/reminderText';
import {setUpTwoCities} from '@veduta/app/testing/setUpTwoCities';
import {buildWetSnapshot} from '@veduta/app/weather/testing/buildWetSnapshot';
import {buildSnapshot} from '@veduta/domain/weather/testing/buildSnapshot';

const MORNING = new Date('2027-04-15T07:30:00+02:00');
/** From 14:00 to 17:00 on the day of `MORNING`. */
const AFTERNOON_INDEXES = [24, 25, 26];

async function formatAt(date: Date, snapshot, placeChanges = {}) {
  const {runtime} = await setUpTwoCities({snapshot});
  const [city] = runtime.cities.getState().cities;
  return formatReminder(runtime, {...city, place: {...city.place, ...placeChanges}}, date);
}

test.each([
  [{}, 'Rain 14:00 to 17:00, high 19°, low 9°. Take an umbrella.'],
  [{wetHour: {precipChance: 0.3}}, 'Rain possible 14:00 to 17:00, high 19°, low 9°.'],
  [{wetHour: {precipForm: 'snow', conditionCode: 'Snow'}}, 'Snow 14:00 to 17:00, high 19°, low 9°.'],
  [{hourIndexes: [18, 28]}, 'Rain 08:00 to 09:00, high 19°, low 9°. Take an umbrella. From 18:00, more is possible.'],
])('a wet day with %j gives its times', async (options, expectedBody) => {
  expect((await formatAt(MORNING, buildWetSnapshot({hourIndexes: AFTERNOON_INDEXES, ...options}))).body).toBe(expectedBody);
});

test('in the city’s evening it is about the next day', async () => {
  const reminder = await formatAt(new Date('2027-04-14T20:30:00+02:00'), buildWetSnapshot({hourIndexes: AFTERNOON_INDEXES}));
  expect(reminder).toEqual({title: 'Tomorrow in Paris', body: expect.stringMatching(/^Rain 14:00 to 17:00/)});
});

test('a remote position is near its town', async () => {
  expect((await formatAt(MORNING, buildSnapshot(), {isNear: true})).title).toBe('Today near Paris');
});

test('a response without days leaves the stored forecast in it', async () => {
  const {runtime, server} = await setUpTwoCities();
  const [city] = runtime.cities.getState().cities;
  server.setHandler('GET /weather', () => buildSnapshot({daily: [], hourly: []}));
  await runtime.weather.refreshCity(city);
  expect(formatReminder(runtime, city, MORNING).body).toBe('Mostly sunny, high 19°, low 9°');
});
