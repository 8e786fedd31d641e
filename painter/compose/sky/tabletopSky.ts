import type {Brief} from '@veduta/domain/brief';
import type {LayoutBuilder} from '@veduta/painter/compose/layoutBuilder';
import {composeCloudscape} from '@veduta/painter/compose/sky/composeCloudscape';
import type {Skyline} from '@veduta/painter/compose/sky/skyline';
import {composeTownSky} from '@veduta/painter/compose/sky/townSky';
import {getVariantIndex, pickVariant} from '@veduta/painter/compose/variant';
import {clamp} from '@veduta/painter/models/kit';
import {TABLETOP_HORIZON} from '@veduta/painter/models/scene/camera';
import type {Sky} from '@veduta/painter/models/scene/layout';

/** Navy, teal, plum, forest green, indigo, wine and petrol blue. */
const ROOM_COLORS = [
  [0x101c38, 0x34548c],
  [0x0c2024, 0x24606c],
  [0x1c1028, 0x5c3460],
  [0x0c1c18, 0x2c5444],
  [0x14142c, 0x40408c],
  [0x200c18, 0x642c40],
  [0x0c1c2c, 0x285878],
] as const;
/** In view units. */
const THUNDERHEAD = {x: 22, y: 82, width: 62, height: 20};
/** In view units: where a bolt from the thunderhead passes. */
const BOLT_SPAN = {x: 34, halfWidth: 12};
/** Keeps the sun or moon inside the arch, in view units. */
const DISC_LIMITS = {xFactor: 0.78, minY: 70, maxY: 84};

/** Composes the sky in the arch behind Miniature's town. Lightning strikes on the side where the town is lower. */
export function composeTabletopSky(builder: LayoutBuilder, brief: Brief, getSkyline: Skyline): Sky {
  const {random, town} = builder;
  const {disc, lightAzimuth} = composeTownSky(builder, brief.phrase, getSkyline);
  const variantIndex = getVariantIndex(brief);
  const openSide = getSkyline(-BOLT_SPAN.x, BOLT_SPAN.halfWidth) < getSkyline(BOLT_SPAN.x, BOLT_SPAN.halfWidth) ? -1 : 1;
  return {
    arch: {roomColors: pickVariant(variantIndex, ROOM_COLORS), hasBokeh: town.activity.isDark || variantIndex % 2 === 0},
    clouds: brief.phrase.precipitation === 'thunderstorm' ? [{...THUNDERHEAD, x: openSide * THUNDERHEAD.x, seed: random.nextInteger(0, 9999)}] : [],
    cloudscape: composeCloudscape(brief.phrase, TABLETOP_HORIZON, variantIndex, random),
    disc: {x: disc.x * DISC_LIMITS.xFactor, y: clamp(disc.y, DISC_LIMITS.minY, DISC_LIMITS.maxY)},
    lightAzimuth,
  };
}
