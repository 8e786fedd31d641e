import {type Builder, clipPolygon, type Color, liftOutline, listPoints, type Polygon, scalePolygon, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {CONCRETE} from '@veduta/painter/models/parts/surfaces';

const CURTAIN_COLORS: readonly Color[] = [0xf0e4cc, 0xf0e4cc, 0xd8b890, 0xc07868];
const CURTAIN_PROBABILITY = 0.55;
const SLAT_SPACING = 0.14;
const PANE_SIZE = 0.7;
const REVEAL_DEPTH = 0.11;

interface WindowJoinery {
  width: number;
  height: number;
  outline: Polygon;
  glass: Surface;
  frame: Surface;
  shutters?: Surface;
}

function addCurtains(builder: Builder, {width, height, glass}: WindowJoinery): void {
  // As glass, they light up together with their window.
  const cloth: Surface = {...glass, color: builder.random.pickItem(CURTAIN_COLORS), emission: (glass.emission ?? 0) * 0.7};
  const outline = scalePolygon(listPoints([0.5, 0], [0.5, 1], [0.06, 1], [0.18, 0.6], [0.37, 0.34], [0.33, 0]), width, height);
  builder.mirrorX(() => builder.addShape(cloth, {outline, layer: 2.5}));
}

function addSlats(builder: Builder, shutters: Surface, {width, height}: WindowJoinery): void {
  const gap = shadeSurface(shutters, 0.7);
  builder.mirrorX(() => {
    for (let y = 0.1; y < height - 0.1; y += SLAT_SPACING) builder.addPanel(gap, {width: width * 0.3, height: 0.04, x: width * 0.73, y, layer: 3.5});
  });
}

/** Divides the glass within a convex `outline` into panes. */
export function addGlazingBars(
  builder: Builder,
  frame: Surface,
  {width, height, outline, thickness}: Pick<WindowJoinery, 'width' | 'height' | 'outline'> & {thickness: number},
): void {
  function addBars(axis: 0 | 1, start: number, length: number): void {
    const paneCount = Math.max(2, builder.countBays(length, PANE_SIZE));
    for (let bar = 1; bar < paneCount; bar++) {
      const position = start + (length * bar) / paneCount;
      builder.addShape(frame, {outline: clipPolygon(outline, axis, [position - thickness / 2, position + thickness / 2]), layer: 3.2});
    }
  }
  addBars(0, -width / 2, width);
  addBars(1, 0, height);
}

/** What a flat window needs to hold up from the pavement: a projecting surround and sill, a sash, curtains and louvers. */
export function addWindowJoinery(builder: Builder, joinery: WindowJoinery): void {
  const {width, height, outline, glass, frame, shutters} = joinery;
  builder.addWire(frame, {path: liftOutline(outline, REVEAL_DEPTH / 2), thickness: 0.07, depth: REVEAL_DEPTH});
  builder.addBox(frame, {width: width + 0.3, height: 0.08, depth: 0.2, y: -0.08, z: 0.1});
  if (shutters) addSlats(builder, shutters, joinery);
  if (glass.material !== 'window') return;
  addGlazingBars(builder, frame, {width, height, outline, thickness: 0.04});
  const isRectangular = outline.length === 4;
  if (isRectangular && builder.random.nextBoolean(CURTAIN_PROBABILITY)) addCurtains(builder, joinery);
}

/** The sill and meeting rail of a modern window, which has no surround. */
export function addMetalSash(builder: Builder, width: number, height: number): void {
  builder.addTrim(() => {
    builder.addBox(CONCRETE, {width: width + 0.12, height: 0.07, depth: 0.16, y: -0.07, z: 0.08});
    builder.addPanel(CONCRETE, {width, height: 0.04, y: height * 0.6, layer: 3});
  });
}
