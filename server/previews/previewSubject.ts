import {TZDate} from '@date-fns/tz';

import type {Atlas} from '@veduta/atlas/atlas';
import {ApiError} from '@veduta/domain/apiError';
import type {Brief} from '@veduta/domain/brief';
import type {PreviewQuery, PreviewSubject} from '@veduta/domain/preview';
import type {View} from '@veduta/domain/sceneOptions';
import {chooseLandmarkIds, listViews} from '@veduta/domain/sceneRotation';
import type {OffsetTime} from '@veduta/domain/time';
import {PlaceNotFoundError, resolveSceneChoices, UnavailableViewError} from '@veduta/server/places/placeQuery';
import {formatOffsetTime} from '@veduta/server/time/offsetTime';

const FAIR_WEATHER = {warmth: 'mild', sky: 'partlyCloudy', precipitation: 'none', wind: 'calm'} as const;
const LOCAL_HOURS: Record<PreviewQuery['time'], number> = {dawn: 7, day: 13, golden: 18, night: 23};
const DAY_OF_MONTH = 15;
const SEED = 1;

/** The date is constant for a month, so that previews follow the season without changing daily. */
function getLocalTime(time: PreviewQuery['time'], timezone: string, now: Date): OffsetTime {
  return formatOffsetTime(new TZDate(now.getUTCFullYear(), now.getUTCMonth(), DAY_OF_MONTH, LOCAL_HOURS[time], timezone), timezone);
}

function resolveTownSubject(atlas: Atlas, {placeId, style, view, quality, time, language}: PreviewQuery, now: Date): PreviewSubject {
  if (!placeId || !style) {
    throw new ApiError('invalid_request', `${placeId ? 'style' : 'placeId'}: is required without landmarkId.`);
  }
  const place = atlas.getPlace(placeId, language);
  const subject = place && atlas.getSceneSubject({...place, placeId, language});
  if (!place || !subject) {
    throw new PlaceNotFoundError({placeId});
  }

  const {hasWater} = resolveSceneChoices(atlas, {...place, placeId, language});
  const views: View[] = style === 'clay' ? ['town'] : listViews({style, quality, hasWater});
  if (!views.includes(view)) {
    throw new UnavailableViewError(view, views);
  }

  const brief: Brief = {
    ...subject,
    version: 2,
    style: style === 'clay' ? 'miniature' : style,
    view,
    quality,
    landmarkIds: chooseLandmarkIds(subject.landmarkIds, view, []),
    phrase: {...FAIR_WEATHER, time},
    localTime: getLocalTime(time, place.timezone, now),
    seed: SEED,
  };
  return {type: style === 'clay' ? 'clay' : 'scene', brief};
}

export function resolvePreviewSubject(atlas: Atlas, query: PreviewQuery, now: Date): PreviewSubject {
  const {landmarkId} = query;
  if (!landmarkId) {
    return resolveTownSubject(atlas, query, now);
  }
  if (atlas.listLandmarkNames([landmarkId], query.language).length === 0) {
    throw new ApiError('not_found', `No landmark has the landmarkId ${landmarkId}.`);
  }
  return {type: 'landmark', landmarkId};
}
