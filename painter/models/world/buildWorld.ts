import {addGround} from '@veduta/painter/models/ground/ground';
import {Builder, type BuilderOptions, type Mesh, type ObjectKind, toDegrees} from '@veduta/painter/models/kit';
import {dropBackFaces, type FaceMeasurements, measureFaces} from '@veduta/painter/models/scene/backFaces';
import type {Layout} from '@veduta/painter/models/scene/layout';
import {mergeMeshes, type MeshInstance} from '@veduta/painter/models/scene/mergeMeshes';
import {resolveModel} from '@veduta/painter/models/scene/resolveModel';
import {createViewProjection, type ViewProjection} from '@veduta/painter/models/scene/viewProjection';
import {getObjectDetail, quantizeMagnification} from '@veduta/painter/models/world/objectDetail';
import {addPedestal} from '@veduta/painter/models/world/pedestal';
import {addDistantRange} from '@veduta/painter/models/world/ranges';
import {addStrips} from '@veduta/painter/models/world/strips';
import {addWorldTerrain, createHeightSampler} from '@veduta/painter/models/world/terrain';
import type {Batch, World} from '@veduta/painter/models/world/worldSchema';

/** Copies that the camera sees from within the same sector share a mesh. */
const SECTOR_ANGLE = 22.5;

type SceneOptions = Omit<BuilderOptions, 'viewDirection'>;

interface Prototype {
  mesh: Mesh;
  faces: FaceMeasurements;
  meshesBySector: Map<number, Mesh>;
}

/** Builds a batch's model once for each level of detail that its copies need. */
function instantiateBatch({model: reference, seed, poses}: Batch, detailFactor: number, projection: ViewProjection, options: SceneOptions): MeshInstance[] {
  const {model, kind} = resolveModel(reference);
  const prototypes = new Map<number, Prototype>();

  function buildPrototype(magnification: number): Prototype {
    const builder = new Builder({...options, detail: getObjectDetail(options.detail, magnification, kind)});
    builder.addModel(model, {kind, seed});
    const mesh = builder.toMesh();
    return {mesh, faces: measureFaces(mesh), meshesBySector: new Map()};
  }

  return poses.map(([x, y, z, yaw, scale]) => {
    const magnification = quantizeMagnification(projection.projectPoint([x, y, z]).scale * scale * detailFactor);
    const prototype = prototypes.get(magnification) ?? buildPrototype(magnification);
    prototypes.set(magnification, prototype);
    const [cameraX, , cameraZ] = projection.getCameraDirection([x, y, z]);
    const sector = Math.round((toDegrees(Math.atan2(cameraX, cameraZ)) - yaw) / SECTOR_ANGLE);
    const mesh = prototype.meshesBySector.get(sector) ?? dropBackFaces(prototype.mesh, prototype.faces, sector * SECTOR_ANGLE);
    prototype.meshesBySector.set(sector, mesh);
    return {mesh, pose: {x, y, z, yaw, scale}};
  });
}

function buildObjects({objects}: Layout, {detailFactor}: World, projection: ViewProjection, options: SceneOptions): Mesh {
  const builder = new Builder(options);
  for (const object of objects) {
    const {model, kind} = resolveModel(object.model);
    const magnification = projection.projectPoint([object.x, object.y, object.z]).scale * detailFactor;
    builder.addModel(model, {...object, kind, detail: getObjectDetail(options.detail, magnification, kind)});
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
  const copies = world.batches.flatMap(batch => instantiateBatch(batch, world.detailFactor, projection, options));
  return mergeMeshes([
    {mesh: buildObjects(layout, world, projection, options), pose: {}},
    ...copies.sort((first, second) => (second.pose.z ?? 0) - (first.pose.z ?? 0)),
    {mesh: buildGround(layout, world, options), pose: {}},
  ]);
}
