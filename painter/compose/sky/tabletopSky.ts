import type {Brief} from '@veduta/domain/brief';
import type {LayoutBuilder} from '@veduta/painter/compose/layoutBuilder';
import {composeCloudscape} from '@veduta/painter/compose/sky/composeCloudscape';
import type {Skyline} from '@veduta/painter/compose/sky/skyline';
import {composeTownSky} from '@veduta/painter/compose/sky/townSky';
import {getVariantIndex, pickVariant} from '@veduta/painter/compose/variant';
import {clamp} from '@veduta/painter/models/kit';
import {getTabletopHorizon, type Viewport} from '@veduta/painter/models/scene/camera';
import type {Sky} from '@veduta/painter/models/scene/layout';

const FLOOR_COLORS: Record<Brief['phrase']['time'], readonly number[]> = {
  day: [0x78a4e0, 0x68bcc4, 0x9c94e0, 0x70b8dc, 0xc098cc],
  golden: [0xc8707c, 0xb46c98, 0xd4846c],
  dawn: [0xb890c4, 0x949cd4, 0xcc8cb0],
  night: [0x303488, 0x503484, 0x24448c],
};
/** In view units. */
const THUNDERHEAD = {x: 22, y: 82, width: 62, height: 20};
/** In view units: where a bolt from the thunderhead passes. */
const BOLT_SPAN = {x: 34, halfWidth: 12};
/** Keeps the sun or moon below the app's text, in view units. */
const DISC_LIMITS = {xFactor: 0.78, minY: 70, maxY: 84};

/** Composes the sky behind Miniature's town. Lightning strikes on the side where the town is lower. */
export function composeTabletopSky(builder: LayoutBuilder, brief: Brief, getSkyline: Skyline, viewport?: Viewport): Sky {
  const {random, town} = builder;
  const {disc, lightAzimuth} = composeTownSky(builder, brief.phrase, getSkyline, viewport, 0);
  const variantIndex = getVariantIndex(brief);
  const openSide = getSkyline(-BOLT_SPAN.x, BOLT_SPAN.halfWidth) < getSkyline(BOLT_SPAN.x, BOLT_SPAN.halfWidth) ? -1 : 1;
  return {
    floorColor: pickVariant(variantIndex, FLOOR_COLORS[town.activity.isDark ? 'night' : brief.phrase.time]),
    clouds: brief.phrase.precipitation === 'thunderstorm' ? [{...THUNDERHEAD, x: openSide * THUNDERHEAD.x, seed: random.nextInteger(0, 9999)}] : [],
    cloudscape: composeCloudscape(brief.phrase, getTabletopHorizon(viewport), variantIndex, random),
    disc: {x: disc.x * DISC_LIMITS.xFactor, y: clamp(disc.y, DISC_LIMITS.minY, DISC_LIMITS.maxY)},
    lightAzimuth,
  };
}
