import {addGround} from '@veduta/painter/models/ground/ground';
import {Builder, type BuilderOptions, clamp, getCosine, getSine, type Mesh, normalizeVector, type ObjectKind, toDegrees} from '@veduta/painter/models/kit';
import {type Camera, VIEW} from '@veduta/painter/models/scene/camera';
import type {Layout} from '@veduta/painter/models/scene/layout';
import {mergeMeshes, type MeshInstance} from '@veduta/painter/models/scene/mergeMeshes';
import {resolveModel} from '@veduta/painter/models/scene/resolveModel';
import {createViewProjection, type ViewPoint, type ViewProjection} from '@veduta/painter/models/scene/viewProjection';
import {getObjectDetail, MAGNIFICATION_RANGE, quantizeMagnification} from '@veduta/painter/models/world/objectDetail';
import {addPedestal} from '@veduta/painter/models/world/pedestal';
import {addDistantRange} from '@veduta/painter/models/world/ranges';
import {addStrips} from '@veduta/painter/models/world/strips';
import {addWorldTerrain, createHeightSampler} from '@veduta/painter/models/world/terrain';
import type {Batch, World} from '@veduta/painter/models/world/worldSchema';

/** No batched model reaches further from its pose, at a scale of 1. */
const MAX_MODEL_RADIUS = 7;
/** A blurred background needs less detail. It starts at this multiple of the focus distance. */
const BACKGROUND = {start: 1.45, minBlur: 1, detailFactor: 0.7};
/** The y of every view direction. The undersides that a lower camera sees are kept by the level of detail. */
const VIEW_SLOPE = 0.45;

type SceneOptions = Omit<BuilderOptions, 'viewDirection'>;

/**
 * Rounds the direction of the camera in a model's own frame, so that copies share a mesh without its back faces.
 * A house shows the same two walls throughout a quadrant. Other models are small and turned every way, so they keep all sides.
 */
function quantizeViewYaw(kind: ObjectKind, yaw: number): number | null {
  const positiveYaw = ((yaw % 360) + 360) % 360;
  if (kind === 'house') return Math.floor(positiveYaw / 90) * 90 + 45;
  return kind === 'plant' ? (Math.round(positiveYaw / 60) * 60) % 360 : null;
}

function getCopyMagnification({x, scale: viewScale}: ViewPoint, scale: number, {lens}: Camera, {optics, detailFactor}: World): number {
  // A copy beside the frame only casts a shadow.
  if (Math.abs(x) - MAX_MODEL_RADIUS * scale * viewScale > VIEW.width / 2) return 0;
  const isBlurred = lens && optics.blur > BACKGROUND.minBlur && lens.focalLength / viewScale > lens.focusDistance * BACKGROUND.start;
  return viewScale * scale * detailFactor * (isBlurred ? BACKGROUND.detailFactor : 1);
}

/** Builds a batch's model once for each level of detail and direction that its copies need. */
function instantiateBatch({model: reference, seed, poses}: Batch, camera: Camera, world: World, options: SceneOptions): MeshInstance[] {
  const {model, kind: ownKind} = resolveModel(reference);
  // A centerpiece in a batch is one more building of the town, and no subject.
  const kind = ownKind === 'landmark' ? 'house' : ownKind;
  const projection = createViewProjection(camera);
  const isStandIn = reference.type === 'cityBlock' || reference.type === 'grove';
  const meshes = new Map<string, Mesh>();

  function buildMesh(magnification: number, viewYaw: number | null): Mesh {
    const viewDirection = viewYaw === null ? null : normalizeVector([getSine(viewYaw), VIEW_SLOPE, getCosine(viewYaw)]);
    // Copies are merged into the fixed mesh, so their moving parts stand still.
    const builder = new Builder({...options, detail: getObjectDetail(options.detail, magnification, kind), viewDirection, separatesMovingParts: false});
    builder.addModel(model, {kind, seed});
    return builder.toMesh();
  }

  return poses.map(([x, y, z, yaw, scale]) => {
    const magnification = quantizeMagnification(isStandIn ? 0 : getCopyMagnification(projection.projectPoint([x, y, z]), scale, camera, world));
    const [cameraX, , cameraZ] = projection.getCameraDirection([x, y, z]);
    const viewYaw = quantizeViewYaw(kind, toDegrees(Math.atan2(cameraX, cameraZ)) - yaw);
    const key = `${magnification}/${viewYaw}`;
    const mesh = meshes.get(key) ?? buildMesh(magnification, viewYaw);
    meshes.set(key, mesh);
    return {mesh, pose: {x, y, z, yaw, scale}};
  });
}

function buildObjects({objects}: Layout, {detailFactor}: World, projection: ViewProjection, options: SceneOptions): Mesh {
  const builder = new Builder(options);
  for (const object of objects) {
    const {model, kind} = resolveModel(object.model);
    const magnification = clamp(projection.projectPoint([object.x, object.y, object.z]).scale * detailFactor, ...MAGNIFICATION_RANGE);
    const scale = typeof object.scale === 'number' ? object.scale : 1;
    builder.addModel(model, {...object, kind, detail: getObjectDetail(options.detail, magnification, kind, scale)});
  }
  return builder.toMesh();
}

function buildGround({ground}: Layout, {terrain, strips, ranges, enclosure}: World, options: SceneOptions): Mesh {
  const builder = new Builder(options);
  const addPart = (kind: ObjectKind, build: () => void): void => builder.addModel({build}, {kind, seed: 0});
  const getHeight = createHeightSampler(terrain);
  for (const stripSet of strips.toSorted((first, second) => second.lift - first.lift)) addPart('ground', () => addStrips(builder, stripSet, getHeight));
  if (terrain) addPart('ground', () => addWorldTerrain(builder, terrain));
  for (const range of ranges) addPart('backdrop', () => addDistantRange(builder, range));
  if (enclosure) addPart('sky', () => addPedestal(builder, enclosure));
  addGround(builder, ground);
  return builder.toMesh();
}

/** Builds the fixed part of a view. Each object gets the detail that its size in the picture needs, and nearer ones come first, so that they hide the others early. */
export function buildWorldMesh(layout: Layout, world: World, options: SceneOptions): Mesh {
  const projection = createViewProjection(layout.camera);
  const copies = world.batches.flatMap(batch => instantiateBatch(batch, layout.camera, world, options));
  const objects = buildObjects(layout, world, projection, options);
  // `objects` comes first, so that its moving parts keep their object ids.
  const merged = mergeMeshes([
    {mesh: objects, pose: {}},
    ...copies.sort((first, second) => (second.pose.z ?? 0) - (first.pose.z ?? 0)),
    {mesh: buildGround(layout, world, options), pose: {}},
  ]);
  return {...merged, movingParts: objects.movingParts};
}
