import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import {type CivicDesign, type CivicStyle, createCentrepiece, type Mass} from '@veduta/painter/models/houses/parts';
import {type Builder, type Color, mixColors, scaleColor, splitColor, type Surface} from '@veduta/painter/models/kit';

/** The family of a region's roofs, which decides every parapet, corner ornament and lantern. */
export type Roofline = 'balustraded' | 'steep' | 'terraced' | 'tiered';

/** A design with the further surfaces that keep light, middle and dark tones in a facade. */
export interface CivicScheme extends CivicDesign {
  roofline: Roofline;
  /** Of the ground floor. */
  base: Surface;
  /** Of friezes and clock panels. */
  inlay: Surface;
  /** Of the back of every opening. Floodlights miss it. */
  recess: Surface;
}

export type SchemeMass = CivicScheme & Mass;

const MIN_STEEP_PITCH = 0.8;
const MIN_WHITE_LIGHTNESS = 0.92;
const MIN_PALE_LIGHTNESS = 0.8;
const OCHRE: Color = 0xdc9850;
const BRICK_RED: Color = 0xb85040;
const UMBER: Color = 0x8c6458;
const SHADE_VIOLET: Color = 0x40304c;
const DIM_FLOODLIGHT: Color = 0x907868;

function getLightness({color}: Surface): number {
  const [red, green, blue] = splitColor(color);
  return 0.3 * red + 0.59 * green + 0.11 * blue;
}

function getRoofline({roofPitch, crown, hasStraightEaves}: CivicDesign): Roofline {
  if (roofPitch === 0) return 'terraced';
  if (crown === 'tiered' && !hasStraightEaves) return 'tiered';
  return roofPitch >= MIN_STEEP_PITCH ? 'steep' : 'balustraded';
}

/** Pale trim vanishes on a pale wall, so a white wall gets ochre trim, and a cream wall a deeper tone. */
function separateWallAndTrim({wall, trim}: CivicDesign): Pick<CivicDesign, 'wall' | 'trim'> {
  if (getLightness(wall) < MIN_PALE_LIGHTNESS || getLightness(trim) < MIN_PALE_LIGHTNESS) return {wall, trim};
  if (getLightness(wall) >= MIN_WHITE_LIGHTNESS) return {wall, trim: {...trim, color: mixColors(wall.color, OCHRE, 0.62)}};
  return {wall: {...wall, color: mixColors(wall.color, OCHRE, 0.35)}, trim};
}

function createScheme(design: CivicDesign): CivicScheme {
  const inlayColor = getLightness(design.accent) < MIN_PALE_LIGHTNESS ? design.accent.color : BRICK_RED;
  const inlay: Surface = {color: inlayColor, material: 'plaster', floodlight: DIM_FLOODLIGHT};
  const {wall, trim} = separateWallAndTrim(design);
  return {
    ...design,
    wall,
    trim,
    inlay,
    accent: {...design.accent, color: inlayColor},
    roofline: getRoofline(design),
    base: {...wall, color: mixColors(wall.color, UMBER, 0.28)},
    recess: {color: mixColors(scaleColor(wall.color, 0.6), SHADE_VIOLET, 0.5), material: 'plaster', floodlight: 0},
  };
}

/** Returns a centrepiece on a square, which runs `build` with a scheme picked from `style`. */
export function createCivicBuilding(style: CivicStyle, build: (builder: Builder, scheme: CivicScheme) => void): Centrepiece {
  return createCentrepiece(style, (builder, design) => build(builder, createScheme(design)));
}
