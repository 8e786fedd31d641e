import {
  type ArchOptions,
  type ArchShape,
  type Builder,
  clipPolygon,
  createArch,
  createCircle,
  insetPolygon,
  liftOutline,
  type Point2,
  type Polygon,
  type Pose,
  rotatePlan,
  shadeSurface,
  type Surface,
} from '@veduta/painter/models/kit';
import {DARK_OPENING, pickGlass} from '@veduta/painter/models/parts/surfaces';
import {addGlazingBars, addMetalSash, addWindowJoinery} from '@veduta/painter/models/parts/windowJoinery';

const FRAME_WIDTH = 0.13;
/** From this height an opening's frame projects from the wall. Smaller frames are flat, to save triangles. */
const MIN_MOULDED_HEIGHT = 2.4;

/** A higher portal is an open arch, without door leaves. */
const MAX_DOOR_PORTAL_HEIGHT = 8.5;
const DOOR_OAK: Surface = {color: 0x86553a, material: 'wood'};
const STAINED_BLUE: Surface = {color: 0x4a58b0, material: 'neon', emission: 0.5};
const STAINED_ROSE: Surface = {color: 0xd0608a, material: 'neon', emission: 0.6};

export interface WindowStyle {
  /** The default is `flat`. */
  shape?: ArchShape;
  /** By default, glass that is lit at random. `DARK_OPENING` makes an unglazed opening. */
  glass?: Surface;
  frame?: Surface;
  /** Divides the glass with a cross in the frame's surface. */
  hasBars?: boolean;
  shutters?: Surface;
}

/** A window on a wall. It stands on its pose. */
export function addWindow(builder: Builder, options: Pose & WindowStyle & {width: number; height: number}): void {
  const {width, height, shape = 'flat', frame, hasBars = false, shutters} = options;
  const outline = createArch({width, height, shape});

  /** Most windows of a town are rectangles, which cost far less as panels. */
  function addOpening(surface: Surface, margin: number, layer: number): void {
    if (shape === 'flat') builder.addPanel(surface, {width: width + 2 * margin, height: height + 2 * margin, layer, y: -margin});
    else builder.addShape(surface, {outline: insetPolygon(outline, -margin), layer});
  }

  builder.addFeature(() =>
    builder.addAtPose(options, () => {
      const glass = options.glass ?? pickGlass(builder.random);
      addOpening(glass, 0, 2);
      if (shutters) builder.mirrorX(() => builder.addPanel(shutters, {width: width * 0.42, height, x: width * 0.73, layer: 3}));
      if (!frame) {
        if (shape === 'flat' && glass.material === 'window') builder.addFineDetail(() => addMetalSash(builder, width, height));
        return;
      }
      builder.addTrim(() => {
        if (height < MIN_MOULDED_HEIGHT) addOpening(frame, FRAME_WIDTH, 1);
        else builder.addWire(frame, {path: liftOutline(insetPolygon(outline, -0.08), 0.05), thickness: 0.2, isClosed: true});
        builder.addByDetail('fine', {
          detailed: () => addWindowJoinery(builder, {width, height, outline, glass, frame, shutters}),
          simple() {
            if (!hasBars) return;
            if (height >= MIN_MOULDED_HEIGHT) {
              addGlazingBars(builder, frame, {width, height, outline, thickness: 0.08});
              return;
            }
            builder.addPanel(frame, {width: 0.08, height, layer: 3});
            builder.addPanel(frame, {width, height: 0.07, y: height * 0.64, layer: 3});
          },
        });
      });
    }),
  );
}

export interface WindowGridStyle extends WindowStyle {
  /** The approximate width of a bay. The default is 1.7. */
  spacing?: number;
  /** The approximate height of a storey. The default is 2.1. */
  storeyHeight?: number;
  /** The fractions of a bay's width and a storey's height that a window fills. */
  fill?: Point2;
}

/** Fills a centred area of wall that stands on its pose with rows of windows. */
export function addWindowGrid(builder: Builder, options: Pose & WindowGridStyle & {width: number; height: number}): void {
  const {width, height, spacing = 1.7, storeyHeight = 2.1, fill = [0.5, 0.6], shape, glass, frame, hasBars, shutters} = options;
  if (width < spacing / 2) return;
  builder.addFeature(() =>
    builder.addAtPose(options, () => {
      const rowCount = builder.countBays(height, storeyHeight);
      const rowHeight = height / rowCount;
      for (let row = 0; row < rowCount; row++) {
        builder.repeatAlong({length: width, spacing, y: (row + (1 - fill[1]) / 2) * rowHeight}, bay =>
          addWindow(builder, {width: bay.width * fill[0], height: rowHeight * fill[1], shape, glass, frame, hasBars, shutters}),
        );
      }
    }),
  );
}

/** Paneled leaves under a lintel and a carved tympanum, within the `outline` of a doorway. */
function addDoorLeaves(builder: Builder, surface: Surface, outline: Polygon): void {
  const width = -2 * outline[0][0];
  const top = Math.max(...outline.map(([, y]) => y));
  const height = Math.min(top * 0.78, Math.max(top * 0.6, outline[1][1]));
  builder.addShape(DOOR_OAK, {outline: clipPolygon(outline, 1, [0, height]), layer: 5.4});
  builder.addShape(shadeSurface(surface, 0.84), {outline: clipPolygon(outline, 1, [height, top]), layer: 5.4});
  builder.addBox(surface, {width, height: width * 0.08, depth: 0.4, y: height});
  builder.addSphere(surface, {radius: Math.min(width * 0.17, (top - height) * 0.3), y: (top + height) / 2, z: 0.13, scale: [1, 1, 0.4]});
  builder.addPanel(DARK_OPENING, {width: 0.07, height, layer: 6});
  for (const row of [0, 1, 2]) {
    builder.mirrorX(() => builder.addPanel(shadeSurface(DOOR_OAK, 0.72), {width: width * 0.28, height: height * 0.22, x: width * 0.24, y: height * (0.08 + row * 0.3), layer: 6}));
  }
}

/** A doorway within stepped mouldings of `surface`. */
export function addPortal(builder: Builder, surface: Surface, options: Pose & ArchOptions & {door?: Surface}): void {
  const {width, height, shape, door = DARK_OPENING} = options;
  const createOrder = (inset: number): Polygon => createArch({width: width * (1 - inset), height: height - width * inset * 0.75, shape});
  builder.addFeature(() =>
    builder.addAtPose(options, () => {
      builder.addShape(shadeSurface(surface, 0.76), {outline: createOrder(0), layer: 4});
      builder.addShape(door, {outline: createOrder(0.42), layer: 5});
      builder.addWire(surface, {path: liftOutline(createOrder(0), 0.12), thickness: width * 0.1});
      builder.addTrim(() => builder.addWire(shadeSurface(surface, 0.9), {path: liftOutline(createOrder(0.26), 0.1), thickness: width * 0.05}));
      builder.addMolding(() => {
        if (door === DARK_OPENING && height <= MAX_DOOR_PORTAL_HEIGHT) addDoorLeaves(builder, surface, createOrder(0.42));
        builder.mirrorX(() => builder.addBox(surface, {width: width * 0.27, height: width * 0.06, depth: 0.3 + width * 0.12, x: width * 0.44, y: createOrder(0)[1][1]}));
      });
    }),
  );
}

/** A round stained-glass window with tracery of `surface`, centred on its pose. */
export function addRoseWindow(builder: Builder, surface: Surface, options: Pose & {radius: number}): void {
  const {radius} = options;
  const addRing = (ringRadius: number, thickness: number): void => builder.addWire(surface, {path: liftOutline(createCircle(ringRadius, 16), 0.1), thickness, isClosed: true});
  builder.addFeature(() =>
    builder.addAtPose(options, () => {
      builder.addShape(STAINED_BLUE, {outline: createCircle(radius, 16), layer: 2});
      builder.addShape(STAINED_ROSE, {outline: createCircle(radius * 0.5, 12), layer: 3});
      addRing(radius * 1.05, radius * 0.17);
      builder.addTrim(() => addRing(radius * 0.52, 0.1));
      builder.addMolding(() => {
        const foil = liftOutline(createCircle(radius * 0.16, 6), 0.09);
        for (const [x, y] of rotatePlan(createCircle(radius * 0.77, 12), 15)) builder.addWire(surface, {path: foil, thickness: 0.06, isClosed: true, x, y});
        addRing(radius * 0.16, 0.1);
      });
      const spokeCount = 4 * Math.min(3, builder.countBays(radius, 0.5));
      for (const [x, y] of createCircle(radius, spokeCount)) builder.addBeam(surface, {from: [0, 0, 0.08], to: [x, y, 0.08], thickness: 0.08});
    }),
  );
}
