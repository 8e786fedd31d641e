import {createArc, createCircle, getSine, interpolate, listPoints, movePolygon, type Polygon, rotatePlan, sampleRange, scalePolygon, smoothStep} from '@veduta/painter/models/kit';
import {ROW_DEPTHS} from '@veduta/painter/models/paper/dimensions';
import {createBand} from '@veduta/painter/models/paper/pieces';
import {getDesign, type Shower} from '@veduta/painter/models/scene/design';
import {getFadeOpacity, listParticles} from '@veduta/painter/page/effects/particles';
import type {SceneContext, Stage} from '@veduta/painter/page/stage/stage';
import {createCutout, type CutoutPose, foldShape, type PaperShape} from '@veduta/painter/page/styles/papercut/cutouts/cutouts';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';

/** Pieces fall through this band of the view. They thin out towards its top, where the app shows text. */
const FALL = {halfWidth: 76, bottom: -62, top: 112};
const BEHIND_PROBABILITIES = {rain: 0.5, snow: 0.55};
const FRONT_SCALE = 0.72;
const HALF_DROP = [...listPoints([0, 3]), ...createArc({radius: 1.2, startAngle: 24, endAngle: -90, pointCount: 9})];

interface FallingPiece {
  shapes: PaperShape[];
  /** How far a piece falls in one life, in view units. */
  travel: number;
  /** A flake turns and wanders as it falls, and a drop points along its path. */
  isFluttering?: boolean;
}

/** Returns the outlines of a six-armed crystal. */
function traceSnowflake(radius: number): Polygon[] {
  const barbs = listPoints([0.42, 0.3], [0.68, 0.2]).flatMap(([height, length]) => [-1, 1].map(side => listPoints([0, height], [side * length * 0.8, height + length * 0.7])));
  const arm = [listPoints([0, 0], [0, 1]), ...barbs].map(line => createBand(scalePolygon(line, radius), () => radius * 0.15));
  return sampleRange(6, (_fraction, index) => arm.map(outline => rotatePlan(outline, index * 60))).flat();
}

/** Returns a sliver that tapers upwards. */
function traceStreak(width: number, length: number): Polygon {
  return listPoints([0, -length / 2], [width / 2, -length * 0.4], [0, length / 2], [-width / 2, -length * 0.4]);
}

function createPieces(isNight: boolean): Record<Shower['shape'], FallingPiece> {
  const blue = isNight ? 0xb0ccff : 0xe4f8ff;
  const beads = [0, 2.3, 4.3, 6].map((y, index) => movePolygon(createCircle(0.8 - index * 0.13, 12), 0, y));
  return {
    beads: {shapes: [{outlines: beads, color: isNight ? blue : 0x2c74cc, lift: 0.3}], travel: 26},
    needles: {shapes: [{outlines: [traceStreak(0.55, 7)], color: blue, lift: 0.2}], travel: 30},
    drops: {shapes: foldShape(scalePolygon(HALF_DROP, 0.8), blue, 0.5), travel: 46},
    strips: {shapes: [{outlines: [traceStreak(0.62, 15)], color: blue, lift: 0.2}], travel: 70},
    flakes: {shapes: [{outlines: traceSnowflake(2.7), color: 0xffffff, lift: 0.6}], travel: 30, isFluttering: true},
    dots: {shapes: [{outlines: [createCircle(0.75, 14)], color: 0xffffff, lift: 0.4}], travel: 38, isFluttering: true},
  };
}

function listFallingPoses({weather, windSign, seed}: SceneContext, shower: Shower, piece: FallingPiece, phase: number): CutoutPose[] {
  const slant = windSign * interpolate(0.04, 0.7, weather.wind ** 1.3);
  return listParticles({...shower, name: shower.shape, seed}, phase, (random, age) => {
    const distance = (age - 0.5) * piece.travel;
    const turn = age + random.nextFloat();
    const x = random.nextBetween(-FALL.halfWidth, FALL.halfWidth) + distance * Math.sin(slant) + (piece.isFluttering ? 1.6 * getSine(turn * 540) : 0);
    const y = interpolate(FALL.bottom, FALL.top, random.nextFloat() ** 0.8) - distance * Math.cos(slant);
    // Paper cannot fade, so a piece shrinks away instead.
    const scale = random.nextBetween(0.6, 1) * getFadeOpacity(age, 0.1) * smoothStep(FALL.top + 14, FALL.top - 6, y);
    // Most fall behind the rows and the rest are small, which keeps the town readable.
    const isBehindRows = random.nextBoolean(piece.isFluttering ? BEHIND_PROBABILITIES.snow : BEHIND_PROBABILITIES.rain);
    return {x, y, depth: isBehindRows ? ROW_DEPTHS.town : undefined, scale: isBehindRows ? scale : scale * FRONT_SCALE, angle: piece.isFluttering ? turn * 3 : slant};
  });
}

export function preparePrecipitation(stage: Stage, effect: 'rain' | 'snow'): FrameDrawer {
  const pieces = createPieces(stage.layout.light.time === 'night');
  const showers = getDesign(stage.layout, 'papercut').showers[effect].map(shower => ({shower, drawPieces: createCutout(stage, pieces[shower.shape].shapes)}));
  return phase => showers.forEach(({shower, drawPieces}) => drawPieces(listFallingPoses(stage, shower, pieces[shower.shape], phase)));
}
