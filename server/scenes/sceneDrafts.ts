import {and, eq, inArray, type SQL} from 'drizzle-orm';

import type {Atlas} from '@veduta/atlas/atlas';
import {ApiError} from '@veduta/domain/apiError';
import {summarizeRecap} from '@veduta/domain/scene';
import type {RecapRequest, SceneRequest, VideoRequest} from '@veduta/domain/sceneRequest';
import type {LockedWallet} from '@veduta/server/credits/wallet';
import {buildImageDraft} from '@veduta/server/scenes/imageDraft';
import {type SceneDraft, scenes} from '@veduta/server/scenes/tables';
import {formatOffsetTime} from '@veduta/server/time/offsetTime';

const INHERITED_COLUMNS = {place: scenes.place, style: scenes.style, view: scenes.view, quality: scenes.quality, weather: scenes.weather};

function matchDoneImages(walletId: string, sceneIds: string[]): SQL | undefined {
  return and(inArray(scenes.id, sceneIds), eq(scenes.walletId, walletId), eq(scenes.kind, 'image'), eq(scenes.status, 'done'));
}

async function buildVideoDraft(wallet: LockedWallet, {id, kind, parentSceneId}: VideoRequest): Promise<SceneDraft> {
  const [parent] = await wallet.transaction
    .select({
      ...INHERITED_COLUMNS,
      parentLocalTime: scenes.localTime,
      event: scenes.event,
      prompt: scenes.prompt,
      landmarks: scenes.landmarks,
      landmarkIds: scenes.landmarkIds,
      brief: scenes.brief,
      layout: scenes.layout,
    })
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
  const recapSummary = {title, ...summarizeRecap(frameImages)};
  const timezone = recapSummary.placeIds.length > 1 && utcOffset ? utcOffset : lastImage.place.timezone;
  return {
    ...lastImage,
    id,
    kind,
    prompt: `A recap of ${frames.length} scenes.`,
    landmarks: [],
    landmarkIds: [],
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
