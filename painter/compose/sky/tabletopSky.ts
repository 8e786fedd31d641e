import type {Brief} from '@veduta/domain/brief';
import type {LayoutBuilder} from '@veduta/painter/compose/layoutBuilder';
import {composeCloudscape} from '@veduta/painter/compose/sky/composeCloudscape';
import type {Skyline} from '@veduta/painter/compose/sky/skyline';
import {composeTownSky} from '@veduta/painter/compose/sky/townSky';
import {getVariantIndex, pickVariant} from '@veduta/painter/compose/variant';
import {clamp} from '@veduta/painter/models/kit';
import {getTabletopHorizon, type Viewport} from '@veduta/painter/models/scene/camera';
import type {Sky} from '@veduta/painter/models/scene/layout';

/** The backdrop's colors at the top of the picture, around the arch and on the floor. */
const BACKDROP_COLORS: Record<Brief['phrase']['time'], readonly (readonly [number, number, number])[]> = {
  day: [
    [0x1c4c9c, 0x4c94d8, 0x78a4e0],
    [0x105878, 0x38a4b4, 0x68bcc4],
    [0x2c3c94, 0x7080dc, 0x9c94e0],
    [0x184c8c, 0x3c9cc8, 0x70b8dc],
    [0x383c90, 0x8c7cd0, 0xc098cc],
  ],
  golden: [
    [0x382c78, 0xb85c84, 0xc8707c],
    [0x24307c, 0x8460ac, 0xb46c98],
    [0x44245c, 0xc86468, 0xd4846c],
  ],
  dawn: [
    [0x24448c, 0x8080c8, 0xb890c4],
    [0x1c5080, 0x5c90c4, 0x949cd4],
    [0x38387c, 0xa474b4, 0xcc8cb0],
  ],
  night: [
    [0x0e1648, 0x283888, 0x303488],
    [0x141040, 0x44307c, 0x503484],
    [0x0a1c40, 0x1c4880, 0x24448c],
  ],
};
/** In view units. */
const THUNDERHEAD = {x: 22, y: 82, width: 62, height: 20};
/** In view units: where a bolt from the thunderhead passes. */
const BOLT_SPAN = {x: 34, halfWidth: 12};
/** Keeps the sun or moon inside the arch, in view units. */
const DISC_LIMITS = {xFactor: 0.78, minY: 70, maxY: 84};

/** Composes the sky in the arch behind Miniature's town. Lightning strikes on the side where the town is lower. */
export function composeTabletopSky(builder: LayoutBuilder, brief: Brief, getSkyline: Skyline, viewport?: Viewport): Sky {
  const {random, town} = builder;
  const {disc, lightAzimuth} = composeTownSky(builder, brief.phrase, getSkyline, viewport, 0);
  const variantIndex = getVariantIndex(brief);
  const openSide = getSkyline(-BOLT_SPAN.x, BOLT_SPAN.halfWidth) < getSkyline(BOLT_SPAN.x, BOLT_SPAN.halfWidth) ? -1 : 1;
  return {
    arch: {backdropColors: pickVariant(variantIndex, BACKDROP_COLORS[town.activity.isDark ? 'night' : brief.phrase.time])},
    clouds: brief.phrase.precipitation === 'thunderstorm' ? [{...THUNDERHEAD, x: openSide * THUNDERHEAD.x, seed: random.nextInteger(0, 9999)}] : [],
    cloudscape: composeCloudscape(brief.phrase, getTabletopHorizon(viewport), variantIndex, random),
    disc: {x: disc.x * DISC_LIMITS.xFactor, y: clamp(disc.y, DISC_LIMITS.minY, DISC_LIMITS.maxY)},
    lightAzimuth,
  };
}
