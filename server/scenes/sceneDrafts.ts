import {and, eq, inArray, type SQL, sql} from 'drizzle-orm';

import type {Atlas} from '@veduta/atlas/atlas';
import {ApiError} from '@veduta/domain/apiError';
import {DEFAULT_LANGUAGE} from '@veduta/domain/language';
import {type PlaceDetails, roundCoordinates} from '@veduta/domain/place';
import {summarizeRecap} from '@veduta/domain/scene';
import type {ImageRequest, RecapRequest, SceneRequest, VideoRequest} from '@veduta/domain/sceneRequest';
import {wallets} from '@veduta/server/credits/tables';
import type {LockedWallet} from '@veduta/server/credits/wallet';
import {PlaceNotFoundError} from '@veduta/server/places/placeQuery';
import {buildPrompt} from '@veduta/server/scenes/prompt';
import {type SceneRow, scenes} from '@veduta/server/scenes/tables';
import {formatOffsetTime} from '@veduta/server/time/offsetTime';

/** The columns of a new scene that follow from its request. */
export type SceneDraft = Pick<SceneRow, 'id' | 'kind' | 'place' | 'style' | 'quality' | 'weather' | 'prompt' | 'landmarks'> &
  Partial<Pick<SceneRow, 'localTime' | 'parentSceneId' | 'parentLocalTime' | 'brief' | 'layout' | 'recap' | 'recapSummary' | 'frameCount'>>;

const INHERITED_COLUMNS = {place: scenes.place, style: scenes.style, quality: scenes.quality, weather: scenes.weather};

async function takeNextSeed({id, transaction}: LockedWallet): Promise<number> {
  const [{lastSeed}] = await transaction
    .update(wallets)
    .set({lastSeed: sql`${wallets.lastSeed} + 1`})
    .where(eq(wallets.id, id))
    .returning({lastSeed: wallets.lastSeed});
  return lastSeed;
}

function getLandmarkNames({landmarks, nearbyCity}: PlaceDetails, useNearbyCity: boolean | undefined): string[] {
  return useNearbyCity && nearbyCity ? nearbyCity.landmarks : landmarks;
}

/** Resolves the request's coordinates to a place and a neighborhood. The coordinates themselves are not kept. */
export async function buildImageDraft(wallet: LockedWallet, request: ImageRequest, atlas: Atlas, createdAt: Date): Promise<SceneDraft> {
  const {id, kind, style, quality, weather, placeId, useNearbyCity, language = DEFAULT_LANGUAGE} = request;
  const query = {...roundCoordinates(request), placeId, useNearbyCity, language};
  const subject = atlas.getSceneSubject(query);
  const details = atlas.locatePlace(query);
  const englishDetails = atlas.locatePlace({...query, language: 'en'});
  if (!subject || !details || !englishDetails) {
    throw new PlaceNotFoundError(query);
  }

  const {phrase} = weather;
  const localTime = formatOffsetTime(createdAt, details.place.timezone);
  const englishNames = {placeName: englishDetails.place.name, neighborhood: subject.neighborhood?.name ?? null, landmarks: getLandmarkNames(englishDetails, useNearbyCity)};
  return {
    id,
    kind,
    style,
    quality,
    place: details.place,
    weather,
    landmarks: getLandmarkNames(details, useNearbyCity),
    prompt: buildPrompt({...englishNames, style, phrase}),
    brief: {...subject, version: 2, view: 'town', phrase, localTime, style, quality, seed: await takeNextSeed(wallet)},
  };
}

function matchDoneImages(walletId: string, sceneIds: string[]): SQL | undefined {
  return and(inArray(scenes.id, sceneIds), eq(scenes.walletId, walletId), eq(scenes.kind, 'image'), eq(scenes.status, 'done'));
}

async function buildVideoDraft(wallet: LockedWallet, {id, kind, parentSceneId}: VideoRequest): Promise<SceneDraft> {
  const [parent] = await wallet.transaction
    .select({...INHERITED_COLUMNS, parentLocalTime: scenes.localTime, prompt: scenes.prompt, landmarks: scenes.landmarks, brief: scenes.brief, layout: scenes.layout})
    .from(scenes)
    .where(matchDoneImages(wallet.id, [parentSceneId]));
  if (!parent) {
    throw new ApiError('not_found', `parentSceneId ${parentSceneId} is not a done image of this wallet.`);
  }
  return {...parent, id, kind, parentSceneId};
}

async function buildRecapDraft(wallet: LockedWallet, {id, kind, title, frames, utcOffset}: RecapRequest): Promise<SceneDraft> {
  const frameIds = frames.map(frame => frame.sceneId);
  const images = await wallet.transaction
    .select({...INHERITED_COLUMNS, id: scenes.id, createdAt: scenes.localTime})
    .from(scenes)
    .where(matchDoneImages(wallet.id, frameIds));
  const frameImages = frameIds.map((frameId, index) => {
    const image = images.find(candidate => candidate.id === frameId);
    if (!image) {
      throw new ApiError('not_found', `frames/${index}/sceneId ${frameId} is not a done image of this wallet.`);
    }
    return image;
  });
  const {createdAt: _createdAt, ...lastImage} = frameImages[frameImages.length - 1];
  const recapSummary = summarizeRecap(title, frameImages);
  const timezone = recapSummary.placeIds.length > 1 && utcOffset ? utcOffset : lastImage.place.timezone;
  return {
    ...lastImage,
    id,
    kind,
    prompt: `A recap of ${frames.length} scenes.`,
    landmarks: [],
    localTime: formatOffsetTime(wallet.now, timezone),
    recap: {title, frames},
    recapSummary,
    frameCount: frames.length,
  };
}

export function buildSceneDraft(wallet: LockedWallet, request: SceneRequest, atlas: Atlas): Promise<SceneDraft> {
  switch (request.kind) {
    case 'image':
      return buildImageDraft(wallet, request, atlas, wallet.now);
    case 'video':
      return buildVideoDraft(wallet, request);
    case 'recap':
      return buildRecapDraft(wallet, request);
  }
}
