import {z} from 'zod';

import type {Brief} from '@veduta/domain/brief';
import {getTownCrops} from '@veduta/domain/framing';
import {composeAppearance} from '@veduta/painter/compose/composeAppearance';
import {addHouseDesigns} from '@veduta/painter/compose/design/houses';
import {RELEASE_1_DESIGN_OPTIONS} from '@veduta/painter/compose/design/release1Options';
import {chooseLoopZoom} from '@veduta/painter/compose/loopZoom';
import {describeEnvironment} from '@veduta/painter/compose/town/environment';
import {hashSeed} from '@veduta/painter/models/kit';
import {ROW_DEPTHS} from '@veduta/painter/models/paper/dimensions';
import {type Layout, layoutSchema} from '@veduta/painter/models/scene/layout';

const versionedSchema = z.looseObject({version: z.literal([1, 2])});

/** The error for an unknown model id then names it. */
const PARSE_OPTIONS = {reportInput: true};

const RELEASE_1_PAPERCUT_MODULUS = 1000;

function getRelease1VariantIndex({place, style, seed}: Brief): number {
  const placeOffset = hashSeed(place.id);
  return seed + (style === 'papercut' ? placeOffset % RELEASE_1_PAPERCUT_MODULUS : placeOffset);
}

/** Version 1 stored the geometry alone. Its other choices followed from `brief` when it was drawn. */
function getVersion2Fields(brief: Brief): Partial<Layout> {
  const crops = getTownCrops(brief.style);
  const appearance = composeAppearance(brief, {options: RELEASE_1_DESIGN_OPTIONS, variantIndex: getRelease1VariantIndex(brief)});
  return {version: 2, view: 'town', crops, loopZoom: chooseLoopZoom(brief, crops), environment: describeEnvironment(brief, brief.neighborhood?.character ?? null), ...appearance};
}

/** Version 1 left the depths of its rows to be measured from its objects. */
function addRowDepths(layout: Layout): Layout {
  if (layout.staging !== 'rows' || layout.rows) return layout;
  const frontDepth = Math.max(...layout.objects.map(object => object.z));
  const houseDepths = layout.objects.filter(({model}) => model.type === 'house').map(house => house.z);
  return {...layout, rows: {promenadeDepth: Math.max(ROW_DEPTHS.town + 1, ...houseDepths), frontDepth, mirrors: [], maxMirrorDepth: frontDepth, horizonLevel: 0, skyRise: 0}};
}

/** Version 1 was composed around the centrepieces of its time, some of which have since been redesigned. */
function pinCentrepieceDesigns(layout: Layout): Layout {
  return {...layout, objects: layout.objects.map(object => (object.model.type === 'centrepiece' ? {...object, model: {...object.model, isRelease1: true}} : object))};
}

/** Parses a layout of any released version into the current one. `brief` is the one that it was composed from. */
export function parseStoredLayout(storedLayout: unknown, brief: Brief): Layout {
  const layout = versionedSchema.parse(storedLayout);
  if (layout.version === 2) return layoutSchema.parse(layout, PARSE_OPTIONS);
  return pinCentrepieceDesigns(addHouseDesigns(addRowDepths(layoutSchema.parse({...layout, ...getVersion2Fields(brief)}, PARSE_OPTIONS))));
}
