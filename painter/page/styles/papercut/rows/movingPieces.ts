import {Box3} from 'three';

import {
  addFlagCloth,
  Builder,
  type FlagAnchor,
  getCosine,
  getLength,
  getSine,
  type Mesh,
  type MovingPart,
  type Point2,
  scaleVector,
  toDegrees,
  toRadians,
} from '@veduta/painter/models/kit';
import type {Transform} from '@veduta/painter/models/kit/transform';
import type {SceneMover} from '@veduta/painter/models/scene/buildScene';
import type {RockMotion} from '@veduta/painter/models/scene/layout';
import {mergeMeshes, mergeMovingParts, poseModelMesh} from '@veduta/painter/models/scene/mergeMeshes';
import {createPoseSampler, type MoverPose} from '@veduta/painter/models/scene/moverPoses';
import {createMeshGeometry} from '@veduta/painter/page/gpu/geometry';
import type {Sprite, ViewRect} from '@veduta/painter/page/gpu/layer';
import type {Stage} from '@veduta/painter/page/stage/stage';
import {renderLayeredPaper} from '@veduta/painter/page/styles/papercut/rows/layerPaper';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';
import cutoutShader from '@veduta/painter/page/styles/papercut/cutouts/cutout.glsl';

/** A mover's position on the sheet from which a video's moving pieces are drawn. */
interface Piece {
  mover: SceneMover;
  mesh: Mesh;
  rect: ViewRect;
  /** The centre of `rect`, measured from the mover's origin. */
  offset: Point2;
}

/** In view units. The sheet is wider than a row of waves. */
const SHEET_WIDTH = 172;
const SHADOW_MARGIN = 4.6;

/** A flag moves as one stiff piece that flutters about its hoist. */
function createFlagMover({scene, layout: {wind}}: Stage, flag: FlagAnchor): SceneMover {
  const builder = new Builder({detail: scene.detail});
  builder.addModel({build: () => addFlagCloth(builder, {...flag, position: [0, 0, 0]}, {...wind, phase: 0})}, {kind: 'prop', seed: 0});
  const motion: RockMotion = {type: 'rock', position: flag.position, yaw: 0, lean: 0, swing: 5, drift: [0, 0], cycleCount: Math.round(2 + 6 * wind.strength), offset: 0};
  return {mesh: builder.toMesh(), getPoses: createPoseSampler({motion, scale: 1})};
}

/** A wheel, a cabin or a jet keeps the shape of its largest copy, and follows each copy's position, size and turn in the picture plane. */
function createPartMover({mesh, getTransforms}: MovingPart): SceneMover {
  const [reference] = getTransforms(0).sort((first, second) => second.scale - first.scale);
  const getRoll = ({axes: [axisX]}: Transform): number => toDegrees(Math.atan2(axisX[1], axisX[0]));

  function toPose(transform: Transform): MoverPose {
    const [x, y, z] = transform.origin;
    const [scaleX, scaleY] = transform.axes.map((axis, index) => getLength(axis) / getLength(reference.axes[index]));
    return {x, y, z, yaw: 0, pitch: 0, roll: getRoll(transform) - getRoll(reference), scale: [scaleX, scaleY, scaleX]};
  }

  const upright = mergeMovingParts({movingParts: [{mesh, getTransforms: () => [{...reference, origin: [0, 0, 0]}]}]}, 0);
  return {mesh: upright, getPoses: phase => getTransforms(phase).map(toPose)};
}

/** Lays the movers out in shelves, each upright, at its own size and depth. */
function packPieces(movers: readonly SceneMover[]): Piece[] {
  const pieces = movers.map((mover): Piece => {
    const [{z, yaw}] = mover.getPoses(0);
    const mesh = mergeMeshes([{mesh: poseModelMesh(mover.mesh, 0), pose: {z, yaw, scale: getFullScale(mover)}}]);
    const {min, max} = new Box3().setFromArray(mesh.positions);
    const rect = {x: 0, y: 0, width: max.x - min.x + 2 * SHADOW_MARGIN, height: max.y - min.y + 2 * SHADOW_MARGIN};
    return {mover, mesh, rect, offset: [(min.x + max.x) / 2, (min.y + max.y) / 2]};
  });
  let [left, shelfBottom, shelfTop] = [0, 0, 0];
  for (const {rect} of pieces.toSorted((first, second) => second.rect.height - first.rect.height)) {
    if (left + rect.width > SHEET_WIDTH) [left, shelfBottom] = [0, shelfTop];
    Object.assign(rect, {x: left + rect.width / 2, y: shelfBottom + rect.height / 2});
    left += rect.width + SHADOW_MARGIN;
    shelfTop = Math.max(shelfTop, shelfBottom + rect.height + SHADOW_MARGIN);
  }
  return pieces;
}

/** A copy at the end of a path is shrunk, but another is always at full size. */
function getFullScale({getPoses}: SceneMover): number {
  return Math.max(...getPoses(0).map(pose => pose.scale[0]));
}

function listSprites({mover, rect, offset}: Piece, sheet: ViewRect, phase: number): Sprite[] {
  const fullScale = getFullScale(mover);
  return mover.getPoses(phase).map(({x, y, z, yaw, roll, scale}) => {
    const [scaleX, scaleY] = scaleVector(scale, 1 / fullScale);
    const [offsetX, offsetY] = [offset[0] * scaleX, offset[1] * scaleY];
    const tilt = roll * Math.sign(getCosine(yaw));
    return {
      width: rect.width * scaleX,
      height: rect.height * scaleY,
      x: x + offsetX * getCosine(tilt) - offsetY * getSine(tilt),
      y: y + offsetX * getSine(tilt) + offsetY * getCosine(tilt),
      angle: toRadians(tilt),
      depth: z,
      parameters: [rect.x / sheet.width, 1 - rect.y / sheet.height, rect.width / sheet.width, rect.height / sheet.height],
    };
  });
}

/** In a video each mover is shaded once, and then only slides and tilts, like a figure on a rod. */
export function prepareMovingPieces(stage: Stage): FrameDrawer | null {
  const {passes, frame, scene, renderMovers} = stage;
  if (!renderMovers) return null;
  const pieces = packPieces([...scene.movers, ...scene.staticMesh.movingParts.map(createPartMover), ...scene.staticMesh.flags.map(flag => createFlagMover(stage, flag))]);
  const region = pieces.map(piece => piece.rect);
  const height = Math.max(...region.map(rect => rect.y + rect.height / 2));
  const area = {x: SHEET_WIDTH / 2, y: height / 2, width: SHEET_WIDTH, height};
  const mesh = mergeMeshes(pieces.map(piece => ({mesh: piece.mesh, pose: {x: piece.rect.x - piece.offset[0], y: piece.rect.y - piece.offset[1]}})));
  const sheet = passes.createLayer({area});
  passes.drawLayer(sheet, renderLayeredPaper(passes, [passes.trackResource(createMeshGeometry(mesh))], {area, region}).shaded, region);

  return phase => {
    const sprites = pieces.flatMap(piece => listSprites(piece, area, phase)).sort((first, second) => (first.depth ?? 0) - (second.depth ?? 0));
    passes.drawSprites(frame, cutoutShader, sprites, {uCutouts: sheet});
  };
}
