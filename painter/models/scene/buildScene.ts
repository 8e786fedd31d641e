import {addBase} from '@veduta/painter/models/ground/base';
import {addGround} from '@veduta/painter/models/ground/ground';
import {clampToLand} from '@veduta/painter/models/ground/heightSurface';
import {addSurroundings} from '@veduta/painter/models/ground/surroundings/surroundings';
import {addFlagCloth, addSmokePlume, Builder, type BuilderOptions, type LevelOfDetail, type Mesh, normalizeVector, Random, type Wind} from '@veduta/painter/models/kit';
import {type Foreshortening, foreshortenMesh} from '@veduta/painter/models/paper/foreshorten';
import {getRowDetail, getRowMoverDetail} from '@veduta/painter/models/paper/rowDetail';
import {getCameraAxes} from '@veduta/painter/models/scene/camera';
import type {Layout, LayoutObject, Mover} from '@veduta/painter/models/scene/layout';
import {mergeMeshes, mergeMovingParts, poseModelMesh} from '@veduta/painter/models/scene/mergeMeshes';
import {createPoseSampler, type PoseSampler} from '@veduta/painter/models/scene/moverPoses';
import {resolveModel} from '@veduta/painter/models/scene/resolveModel';
import {buildWorldMesh} from '@veduta/painter/models/world/buildWorld';
import {getWorldMoverDetail} from '@veduta/painter/models/world/objectDetail';

/** A copy below this scale is at the very end of its path and covers no pixel. */
const MIN_VISIBLE_SCALE = 0.02;

export interface SceneMover {
  /** In the model's own coordinates. */
  mesh: Mesh;
  getPoses: PoseSampler;
}

export interface SceneGeometry {
  layout: Layout;
  detail: LevelOfDetail;
  staticMesh: Mesh;
  movers: SceneMover[];
}

/** A backdrop may reach beyond the land's back edges. Pressing that part onto the outline makes it a cut face. */
function trimBackdrops({objects, indices, positions}: Mesh): void {
  for (const {firstIndex, indexCount} of objects.filter(object => object.kind === 'backdrop')) {
    for (const vertex of indices.subarray(firstIndex, firstIndex + indexCount)) {
      [positions[vertex * 3], positions[vertex * 3 + 2]] = clampToLand(positions[vertex * 3], positions[vertex * 3 + 2]);
    }
  }
}

function buildForeshortenedMesh(object: LayoutObject, foreshortening: Foreshortening, options: BuilderOptions): Mesh {
  const {model, kind} = resolveModel(object.model);
  const viewDirection = normalizeVector([foreshortening.x - object.x, foreshortening.y - object.y, foreshortening.distance]);
  const builder = new Builder({...options, viewDirection, separatesMovingParts: false});
  builder.addModel(model, {...object, kind, detail: getRowDetail(options.detail, object.scale)});
  return foreshortenMesh(builder.toMesh(), object.z, foreshortening);
}

function buildStaticMesh(layout: Layout, detail: LevelOfDetail): Mesh {
  const options = {detail, clockHour: layout.clockHour, environment: layout.environment, separatesMovingParts: true};
  if (layout.world) return buildWorldMesh(layout, layout.world, options);
  const builder = new Builder({...options, viewDirection: getCameraAxes(layout.camera).towardsCamera});
  addBase(builder, layout.base, layout.ground);
  addGround(builder, layout.ground);
  if (layout.surroundings && layout.base === 'landscape') addSurroundings(builder, layout.ground, layout.surroundings, layout.camera.azimuth);
  for (const object of layout.objects.filter(({foreshortening}) => !foreshortening)) {
    const {model, kind} = resolveModel(object.model);
    builder.addModel(model, {...object, kind, detail: layout.rows ? getRowDetail(detail, object.scale, kind) : detail});
  }
  const mesh = builder.toMesh();
  if (layout.staging === 'diorama' && !layout.surroundings) trimBackdrops(mesh);
  const foreshortened = layout.objects.flatMap(object => (object.foreshortening ? [buildForeshortenedMesh(object, object.foreshortening, options)] : []));
  if (foreshortened.length === 0) return mesh;
  return {...mergeMeshes([mesh, ...foreshortened].map(part => ({mesh: part, pose: {}}))), movingParts: mesh.movingParts};
}

function getMoverDetail({world, rows, camera}: Layout, detail: LevelOfDetail, mover: Mover): LevelOfDetail {
  if (world) return getWorldMoverDetail(detail, camera, mover);
  return rows ? getRowMoverDetail(detail, mover.scale) : detail;
}

/** Builds a layout with today's models. */
export function buildScene(layout: Layout, detail: LevelOfDetail): SceneGeometry {
  const movers = layout.movers.map(mover => {
    const builder = new Builder({detail, environment: layout.environment, separatesMovingParts: true, isTraveling: mover.motion.type === 'path'});
    const {model, kind} = resolveModel(mover.model);
    builder.addModel(model, {kind, seed: mover.seed, detail: getMoverDetail(layout, detail, mover)});
    return {mesh: builder.toMesh(), getPoses: createPoseSampler(mover)};
  });
  return {layout, detail, staticMesh: buildStaticMesh(layout, detail), movers};
}

function addFlagsAndSmoke(builder: Builder, {flags, smokeSources}: Pick<Mesh, 'flags' | 'smokeSources'>, wind: Wind): void {
  for (const flag of flags) addFlagCloth(builder, flag, wind);
  for (const source of smokeSources) addSmokePlume(builder, source, wind);
}

/** Returns movers, flags and smoke in scene coordinates, at a `phase` of the loop from 0 to 1. A still is phase 0. */
export function buildMovingMesh({layout, detail, staticMesh, movers}: SceneGeometry, phase: number): Mesh {
  const instances = movers
    .flatMap(mover => {
      const poses = mover.getPoses(phase);
      if (poses.length === 0) return [];
      const mesh = poseModelMesh(mover.mesh, phase);
      return poses.map(pose => ({mesh, pose}));
    })
    .filter(({pose}) => pose.scale[0] > MIN_VISIBLE_SCALE);
  const smokeSources = new Random(0).shuffleItems(staticMesh.smokeSources).slice(0, layout.smokeCount);

  function addWindEffects(builder: Builder): void {
    addFlagsAndSmoke(builder, {flags: staticMesh.flags, smokeSources}, {...layout.wind, phase});
    for (const {mesh, pose} of instances) {
      builder.addAtPose(pose, () => addFlagsAndSmoke(builder, mesh, {...layout.wind, yaw: layout.wind.yaw - pose.yaw, phase}));
    }
  }

  const windBuilder = new Builder({detail});
  windBuilder.addModel({build: addWindEffects}, {kind: 'prop', seed: 0});
  return mergeMeshes([{mesh: windBuilder.toMesh(), pose: {}}, {mesh: mergeMovingParts(staticMesh, phase), pose: {}}, ...instances], staticMesh.objects.length);
}
