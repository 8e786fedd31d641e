import {
  type Builder,
  type Color,
  createCircle,
  createParabola,
  createRoundedRectangle,
  listPoints,
  type Polygon,
  type Pose,
  scalePolygon,
  type Surface,
} from '@veduta/painter/models/kit';
import {addLettering} from '@veduta/painter/models/parts/lettering';
import {DARK_IRON, STEEL, WHITE_PAINT} from '@veduta/painter/models/parts/surfaces';

const NEON_COLORS: readonly Color[] = [0xff3c94, 0x20d8f8, 0xffc820, 0xb060ff, 0x40f090, 0xff5438];
const SIGN_CASING: Surface = {color: 0x201c30, material: 'plaster'};

export function pickNeon({random}: Builder): Surface {
  return {color: random.pickItem(NEON_COLORS), material: 'neon', emission: 1};
}

/** Runs `build` on both faces of a board of this `thickness` that projects from a wall, centered on `pose`. */
function addToBothFaces(builder: Builder, pose: Pose, thickness: number, build: () => void): void {
  builder.addAtPose(pose, () => builder.repeatAround({count: 2, radius: thickness / 2, yaw: 90}, build));
}

/** A round board with an emblem, hung from a wrought-iron bracket on a wall at its pose. */
export function addHangingSign(builder: Builder, options: Pose & {board: Surface; ink: Surface; emblem: Polygon}): void {
  const {board, ink, emblem} = options;
  const center = {y: -0.44, z: 0.72};
  builder.addAtPose(options, () => {
    builder.addWire(DARK_IRON, {path: listPoints([0, 0, 0], [0, 0, 1.15], [0, 0.1, 1.2]), thickness: 0.04});
    builder.addWire(DARK_IRON, {path: createParabola({from: [0, 0.45, 0], to: [0, 0, 0.9], rise: -0.12, pointCount: 5}), thickness: 0.03});
    builder.addExtrusion(ink, {...center, outline: createCircle(0.42, 16), depth: 0.05, yaw: 90});
    addToBothFaces(builder, center, 0.05, () => {
      builder.addShape(board, {outline: createCircle(0.38, 16), layer: 0.4});
      builder.addShape(ink, {outline: scalePolygon(emblem, 0.29)});
    });
  });
}

/** An upright neon sign that projects from a wall and stands on its pose: an emblem over a column of letters. */
export function addNeonBlade(builder: Builder, options: Pose & {text: string; emblem: Polygon}): void {
  const {text, emblem} = options;
  const [border, letters] = [pickNeon(builder), pickNeon(builder)];
  const pitch = Math.min(0.58, 2.3 / text.length);
  const height = text.length * pitch + 1.1;
  const center = {y: height / 2, z: 0.85};
  builder.addAtPose(options, () => {
    builder.addBox(DARK_IRON, {width: 0.06, height: 0.08, depth: 0.8, y: 0.3, z: 0.1});
    builder.addExtrusion(border, {...center, outline: createRoundedRectangle(1, height, 0.25, 3), depth: 0.16, yaw: 90});
    addToBothFaces(builder, center, 0.16, () => {
      builder.addShape(SIGN_CASING, {outline: createRoundedRectangle(0.84, height - 0.16, 0.18, 3), layer: 0.4});
      builder.addShape(border, {outline: scalePolygon(emblem, 0.32), y: height / 2 - 0.52});
      text.split('').forEach((letter, index) => addLettering(builder, letters, {text: letter, height: pitch * 0.7, maxWidth: 0.5, y: height / 2 - 0.85 - (index + 1) * pitch}));
    });
    builder.addLight({radius: 6.5, color: border.color, intensity: 2.4, y: 0.3, z: 1.4});
  });
}

/** A cloth banner between two arms on a wall, which hangs from its pose. */
export function addBanner(builder: Builder, options: Pose & {color: Color; emblem: Polygon}): void {
  const height = 1.5;
  builder.addAtPose(options, () => {
    for (const y of [0, -height]) builder.addBeam(STEEL, {from: [0, y, 0], to: [0, y, 0.8], thickness: 0.035});
    builder.addBox({color: options.color, material: 'fabric'}, {width: 0.02, height, depth: 0.6, y: -height, z: 0.46});
    addToBothFaces(builder, {y: -0.5, z: 0.46}, 0.02, () => {
      builder.addShape(WHITE_PAINT, {outline: scalePolygon(options.emblem, 0.22), layer: 0.4});
      for (const y of [-0.55, -0.7]) builder.addPanel(WHITE_PAINT, {width: 0.4, height: 0.05, y, layer: 0.4});
    });
  });
}
