import {type Builder, type Color, createCircle, createRectangle, getCosine, getSine, listPoints, type Point2, sampleRange, scaleColor} from '@veduta/painter/models/kit';
import {addPiece, createBand, type CutoutOptions} from '@veduta/painter/models/paper/pieces';

const COPING: Color = 0xfff6e4;
const FLOODLIGHT: Color = 0xb08050;
const PARAPET_HEIGHT = 1;
const CAMBER = 0.0011;

/** Returns the height of a paper bridge's road, relative to its middle. */
export function getDeckDrop(x: number): number {
  return -CAMBER * x * x;
}

function traceDeck(width: number, y: number): Point2[] {
  return sampleRange(41, along => [(along - 0.5) * width, y + getDeckDrop((along - 0.5) * width)]);
}

function addLine(builder: Builder, color: Color, path: readonly Point2[], thickness: number, level = 0): void {
  const outline = createBand(path, () => thickness);
  addPiece(builder, {color, material: 'paper', floodlight: FLOODLIGHT}, outline, {level});
}

/** Returns the openings of a bridge with `count` arches, from left to right. */
function traceArches({width, height}: CutoutOptions, count: number): Point2[][] {
  const spacing = width / count;
  return sampleRange(count, (_fraction, index) => {
    const centerX = (index - (count - 1) / 2) * spacing;
    const rise = height + getDeckDrop(centerX) - 2.8;
    return sampleRange(25, along => [centerX - spacing * 0.41 * getCosine(180 * along), rise * getSine(180 * along)]);
  });
}

/** A stone bridge whose road is `height` above the water. */
export function buildArchBridge(builder: Builder, options: CutoutOptions): void {
  const {width, height, color} = options;
  const arches = traceArches(options, builder.random.pickItem([3, 5, 5, 7]));
  const parapet = traceDeck(width, height + PARAPET_HEIGHT / 2);
  const underside = arches.flatMap((arch): Point2[] => [[arch[0][0], -4], ...arch, [arch[arch.length - 1][0], -4]]);
  addPiece(builder, color, [[-width / 2, -4], ...underside, [width / 2, -4], ...parapet.toReversed()]);
  addLine(builder, COPING, parapet, PARAPET_HEIGHT, 2);
  for (const arch of arches) {
    const pierX = arch[0][0] - (width / arches.length) * 0.09;
    addLine(builder, COPING, arch, 1.1, 1.2);
    addPiece(builder, {color: 0xf0bd45, material: 'lamp', emission: 1}, createCircle(1, 16), {x: pierX, y: height + getDeckDrop(pierX) - 3.2, level: 1.2});
  }
}

/** An open bridge of iron or timber whose road is `height` above the water. */
export function buildTrestleBridge(builder: Builder, options: CutoutOptions): void {
  const {width, height, color} = options;
  const arches = traceArches(options, 3);
  for (const arch of arches) {
    addLine(builder, color, arch, 1.3, 1);
    for (const [x, y] of arch.filter((_point, index) => index % 2 === 0)) addLine(builder, scaleColor(color, 0.85), listPoints([x, y], [x, height + getDeckDrop(x)]), 0.55);
  }
  builder.mirrorX(() => addPiece(builder, 0xe8d8bc, createRectangle(width * 0.055, height + 2), {x: width / 6, y: height / 2 - 2.5, level: 2}));
  addLine(builder, color, traceDeck(width, height - 0.7), 1.6, 3);
  addLine(builder, COPING, traceDeck(width, height + 0.2), 0.45, 4);
}
