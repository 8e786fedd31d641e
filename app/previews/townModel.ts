import type {City} from '@veduta/app/cities/city';
import type {TownPreviewRequest} from '@veduta/app/previews/previewFiles';
import {getTownCrops} from '@veduta/domain/framing';

/** A town's unpainted model: a transparent picture, framed like its Miniature scene. */
export const TOWN_MODEL = {style: 'clay', view: 'town', quality: 'standard'} as const;
export const TOWN_MODEL_CROPS = getTownCrops('miniature');

export function getCityModelRequest({place, language}: City): TownPreviewRequest {
  return {...TOWN_MODEL, placeId: place.id, time: 'day', language};
}
