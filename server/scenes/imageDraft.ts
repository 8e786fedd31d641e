import {and, desc, eq, ne, sql} from 'drizzle-orm';

import type {Atlas} from '@veduta/atlas/atlas';
import {ApiError} from '@veduta/domain/apiError';
import {DEFAULT_LANGUAGE} from '@veduta/domain/language';
import {roundCoordinates} from '@veduta/domain/place';
import type {View} from '@veduta/domain/sceneOptions';
import type {ImageRequest} from '@veduta/domain/sceneRequest';
import {chooseLandmarkIds, chooseView, LANDMARK_COUNTS, listViews, ROTATION_HISTORY_LENGTH, type RotationHistory, type SceneChoices} from '@veduta/domain/sceneRotation';
import {LockedWallet} from '@veduta/server/credits/lockedWallet';
import {wallets} from '@veduta/server/credits/tables';
import {PlaceNotFoundError, resolvePlace, resolveSceneChoices, UnavailableViewError} from '@veduta/server/places/placeQuery';
import {buildPrompt} from '@veduta/server/scenes/prompt';
import {PLACE_ID, type SceneDraft, scenes} from '@veduta/server/scenes/tables';
import {formatOffsetTime} from '@veduta/server/time/offsetTime';

async function takeNextSeed({id, transaction}: LockedWallet): Promise<number> {
  const [{lastSeed}] = await transaction
    .update(wallets)
    .set({lastSeed: sql`${wallets.lastSeed} + 1`})
    .where(eq(wallets.id, id))
    .returning({lastSeed: wallets.lastSeed});
  return lastSeed;
}

function readRotationHistory({id: walletId, transaction}: LockedWallet, placeId: string): Promise<(RotationHistory[number] & {viewIndex: number | null})[]> {
  return transaction
    .select({view: scenes.view, quality: scenes.quality, landmarkIds: scenes.landmarkIds, viewIndex: sql<number | null>`(${scenes.brief} ->> 'viewIndex')::integer`})
    .from(scenes)
    .where(and(eq(scenes.walletId, walletId), eq(PLACE_ID, placeId), eq(scenes.kind, 'image'), ne(scenes.status, 'failed')))
    .orderBy(desc(scenes.sequenceNumber))
    .limit(ROTATION_HISTORY_LENGTH);
}

function resolveView({view, style, quality, weather}: ImageRequest, {hasWater}: SceneChoices, history: RotationHistory): View {
  const views = listViews({style, quality, hasWater});
  if (view && !views.includes(view)) {
    throw new UnavailableViewError(view, views);
  }
  return view ?? chooseView(views, weather.phrase, history);
}

function resolveLandmarkIds({landmarkIds = []}: ImageRequest, choices: SceneChoices, view: View, history: RotationHistory): string[] {
  const rankedIds = choices.landmarks.map(({id}) => id);
  const foreignId = landmarkIds.find(id => !rankedIds.includes(id));
  if (foreignId) {
    throw new ApiError('invalid_request', `landmarkIds: ${foreignId} is not a landmark of this place.`);
  }
  return landmarkIds.length > 0 ? [...new Set(landmarkIds)].slice(0, LANDMARK_COUNTS[view]) : chooseLandmarkIds(rankedIds, view, history);
}

/** Resolves the request's coordinates to a place and a neighborhood. The coordinates themselves are not kept. */
export async function buildImageDraft(wallet: LockedWallet, request: ImageRequest, atlas: Atlas, createdAt: Date): Promise<SceneDraft> {
  const {id, kind, style, quality, weather, placeId, useNearbyCity, neighborhood, language = DEFAULT_LANGUAGE} = request;
  const query = {...roundCoordinates(request), placeId, useNearbyCity, neighborhood, language};
  const subject = atlas.getSceneSubject(query);
  if (!subject) {
    throw new PlaceNotFoundError(query);
  }
  const choices = resolveSceneChoices(atlas, query);
  const {place} = resolvePlace(atlas, query);

  const history = await readRotationHistory(wallet, place.id);
  const view = resolveView(request, choices, history);
  const landmarkIds = resolveLandmarkIds(request, choices, view, history);

  const seed = await takeNextSeed(wallet);
  const viewIndex = (history.find(image => image.view === view)?.viewIndex ?? seed) + 1;
  const {phrase} = weather;
  const localTime = formatOffsetTime(createdAt, place.timezone);
  const placeName = resolvePlace(atlas, {...query, language: 'en'}).place.name;
  return {
    id,
    kind,
    style,
    view,
    quality,
    place,
    weather,
    landmarkIds,
    landmarks: atlas.listLandmarkNames(landmarkIds, language),
    prompt: buildPrompt({placeName, neighborhood: choices.neighborhood, landmarks: atlas.listLandmarkNames(landmarkIds, 'en'), style, phrase}),
    brief: {...subject, version: 2, view, landmarkIds, phrase, localTime, style, quality, seed, viewIndex},
  };
}
