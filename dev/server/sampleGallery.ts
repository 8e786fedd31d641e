import {randomUUID} from 'node:crypto';

import {TZDate} from '@date-fns/tz';
import {addHours, format} from 'date-fns';
import {z} from 'zod';

import {DEFAULT_LANGUAGE, languageTagSchema} from '@veduta/domain/language';
import {placeIdSchema} from '@veduta/domain/place';
import type {SceneWeather} from '@veduta/domain/scene';
import {STYLES} from '@veduta/domain/sceneOptions';
import type {ImageRequest} from '@veduta/domain/sceneRequest';
import type {LocalDate} from '@veduta/domain/time';
import {runWalletTransaction} from '@veduta/server/credits/wallet';
import {getWalletId} from '@veduta/server/devices/deviceStore';
import type {Api} from '@veduta/server/http/api';
import type {ApiContext} from '@veduta/server/http/apiContext';
import {enqueueScene} from '@veduta/server/jobs/acceptScene';
import {PlaceNotFoundError} from '@veduta/server/places/placeQuery';
import {buildImageDraft} from '@veduta/server/scenes/imageDraft';

const SAMPLE_PLACE_IDS = {paris: '2988507', tokyo: '1850147', newYork: '5128581', lisbon: '2267057'};
const ON_THIS_DAY_COUNT = 3;
const DAYS_BETWEEN_SCENES = 9;

const SAMPLE_CONDITIONS: {hour: number; weather: SceneWeather}[] = [
  {hour: 17, weather: {temp: 14, conditionCode: 'MostlyClear', phrase: {warmth: 'mild', sky: 'clear', precipitation: 'none', wind: 'calm', time: 'golden'}}},
  {hour: 22, weather: {temp: 9, conditionCode: 'Rain', phrase: {warmth: 'cold', sky: 'overcast', precipitation: 'rain', wind: 'breezy', time: 'night'}}},
  {hour: 11, weather: {temp: -2, conditionCode: 'Snow', phrase: {warmth: 'freezing', sky: 'overcast', precipitation: 'snow', wind: 'calm', time: 'day'}}},
  {hour: 14, weather: {temp: 18, conditionCode: 'PartlyCloudy', phrase: {warmth: 'mild', sky: 'partlyCloudy', precipitation: 'none', wind: 'breezy', time: 'day'}}},
  {hour: 7, weather: {temp: 6, conditionCode: 'Foggy', phrase: {warmth: 'cold', sky: 'fog', precipitation: 'none', wind: 'calm', time: 'dawn'}}},
  {hour: 23, weather: {temp: 12, conditionCode: 'Clear', phrase: {warmth: 'mild', sky: 'clear', precipitation: 'none', wind: 'calm', time: 'night'}}},
  {hour: 12, weather: {temp: 22, conditionCode: 'Clear', phrase: {warmth: 'warm', sky: 'clear', precipitation: 'none', wind: 'calm', time: 'day'}}},
];

const sampleGallerySchema = z.object({
  count: z.int().min(1).max(500).default(9),
  today: z.iso.date().optional(),
  placeIds: z.array(placeIdSchema).min(1).default(Object.values(SAMPLE_PLACE_IDS)),
  language: languageTagSchema.default(DEFAULT_LANGUAGE),
});

/** The first scenes have today's date in earlier years. The others count back from a year ago. */
function getSampleTime(index: number, today: LocalDate, hour: number, timezone: string): Date {
  const [year, month, day] = today.split('-').map(Number);
  const yearsAgo = index < ON_THIS_DAY_COUNT ? index + 1 : 1;
  const daysAgo = Math.max(0, index + 1 - ON_THIS_DAY_COUNT) * DAYS_BETWEEN_SCENES;
  return new Date(new TZDate(year - yearsAgo, month - 1, day - daysAgo, hour, timezone).getTime());
}

/** `POST /dev/gallery` queues free, backdated image jobs, which the workers paint like any others. */
export function registerSampleGalleryRoute(api: Api, context: ApiContext): void {
  const {atlas, clock, database} = context;

  api.post('/dev/gallery', {schema: {body: sampleGallerySchema}}, async ({body, deviceId}) => {
    const {count, placeIds, language, today = format(clock.now(), 'yyyy-MM-dd')} = body;
    const sceneIds = Array.from({length: count}, () => randomUUID());

    await runWalletTransaction(context, await getWalletId(database, deviceId), async wallet => {
      for (const [index, id] of sceneIds.entries()) {
        const placeId = placeIds[index % placeIds.length];
        const place = atlas.getPlace(placeId, language);
        if (!place) {
          throw new PlaceNotFoundError({placeId});
        }
        const {hour, weather} = SAMPLE_CONDITIONS[index % SAMPLE_CONDITIONS.length];
        const style = STYLES[index % STYLES.length];
        const request: ImageRequest = {id, kind: 'image', style, quality: 'standard', lat: place.lat, lon: place.lon, placeId, weather, language, expectedCost: 0};
        const createdAt = getSampleTime(index, today, hour, place.timezone);
        const draft = await buildImageDraft(wallet, request, atlas, createdAt);
        await enqueueScene(wallet, {...draft, costCredits: 0, createdAt, deadline: addHours(wallet.now, 1)}, {expectedWaitSeconds: 0, walletJobCount: index});
      }
    });
    return {sceneIds};
  });
}
