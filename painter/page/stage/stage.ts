import type {BufferGeometry} from 'three';

import {getCosine, type LevelOfDetail, type Mesh} from '@veduta/painter/models/kit';
import type {Weather} from '@veduta/painter/models/scene/appearance';
import {buildMovingMesh, buildScene, type SceneGeometry} from '@veduta/painter/models/scene/buildScene';
import {VIEW} from '@veduta/painter/models/scene/camera';
import type {Layout} from '@veduta/painter/models/scene/layout';
import {createViewProjection, type ViewProjection} from '@veduta/painter/models/scene/viewProjection';
import {createMeshGeometry} from '@veduta/painter/page/gpu/geometry';
import type {Layer, ViewRect} from '@veduta/painter/page/gpu/layer';
import type {PassRenderer} from '@veduta/painter/page/gpu/passRenderer';
import {getLighting, type Lighting} from '@veduta/painter/page/light/lighting';
import {bendPlants} from '@veduta/painter/page/stage/bendPlants';
import {drawShadowMap} from '@veduta/painter/page/stage/depthMap';
import {drawGBuffer, type RegionFinder} from '@veduta/painter/page/stage/gBuffer';
import {createMoverRenderer, type MoverRenderer} from '@veduta/painter/page/stage/movers';
import {FRAME_AREA, getProjectionMatrix, measureProjectedBounds} from '@veduta/painter/page/stage/projection';
import {shareSceneUniforms} from '@veduta/painter/page/stage/sceneUniforms';
import {TILE_COLUMN_COUNT} from '@veduta/painter/page/stage/tileGrid';
import type {StyleDefinition} from '@veduta/painter/page/styles/styleDefinition';

/** The view heights that hold nearly every town with its birds and balloons. Equal areas let jobs share render targets. */
const USUAL_TOWN_BAND = {bottom: -52, top: 96};
/** The other views reach higher, and their highest part may be a mover or a turning wheel. */
const USUAL_WORLD_TOP = 122;

export interface SceneContext {
  passes: PassRenderer;
  layout: Layout;
  weather: Weather;
  lighting: Lighting;
  /** For the style's own randomness. */
  seed: number;
  /** 1 when the wind blows to the right of the picture, and -1 when it blows to the left. */
  windSign: number;
  /** The full-width band of the frame that the G-buffer covers. */
  townArea: ViewRect;
}

/** A scene that is ready for a style's passes: its G-buffer and shadow map are drawn and shared as uniforms. */
export interface Stage extends SceneContext {
  frame: Layer;
  scene: SceneGeometry;
  /** What the G-buffer shows, starting with the fixed objects. */
  meshes: Mesh[];
  geometries: BufferGeometry[];
  findRegion: RegionFinder;
  /** G-buffer texels per frame pixel, along each axis. */
  supersampling: number;
  isAnimated: boolean;
  /** Null for a still, whose movers are in the G-buffer at phase 0 and so get every pass of the style. */
  renderMovers: MoverRenderer | null;
  toView: ViewProjection['projectPoint'];
}

export function createStage(passes: PassRenderer, style: StyleDefinition, {layout, isAnimated}: {layout: Layout; isAnimated: boolean}): Stage {
  const scene = buildScene(style.hasSmokeMesh ? layout : {...layout, smokeCount: 0}, {...getStyleDetail(style, layout), magnification: layout.profile.townMagnification});
  bendPlants(scene.staticMesh, layout.wind);
  style.adjustScene?.(scene);
  const meshes = isAnimated ? [scene.staticMesh] : [scene.staticMesh, buildMovingMesh(scene, 0)];
  const geometries = meshes.map(mesh => passes.trackResource(createMeshGeometry(mesh)));

  const {min, max} = measureProjectedBounds(getProjectionMatrix(layout.camera), scene.staticMesh.positions, VIEW.width);
  const {weather} = layout;
  const context: SceneContext = {
    passes,
    layout,
    weather,
    lighting: getLighting(layout.light, weather, layout.sky.lightAzimuth),
    seed: layout.seed,
    windSign: getCosine(layout.wind.yaw - layout.camera.azimuth) < 0 ? -1 : 1,
    // Rows and perspective views reach the bottom of the frame, even where no static vertex does.
    townArea: getTownArea(layout.staging === 'rows' || layout.camera.lens ? VIEW.bottom : min.y, layout.world ? Math.max(max.y, USUAL_WORLD_TOP) : max.y),
  };

  const supersampling = Math.min(style.supersampling, style.getMaxSupersampling?.(passes.pixelsPerUnit * VIEW.width, layout) ?? Infinity);
  shareSceneUniforms(context, supersampling);
  // The shadow map is queued first, because `drawGBuffer` waits for the GPU process.
  if (style.hasShadowMap) drawShadowMap(context, geometries);
  const findRegion = drawGBuffer(context, geometries, supersampling);
  return {
    ...context,
    frame: passes.createLayer({area: FRAME_AREA, filter: 'nearest'}),
    scene,
    meshes,
    geometries,
    findRegion,
    supersampling,
    isAnimated,
    renderMovers: isAnimated ? createMoverRenderer(passes, scene, context.townArea, supersampling) : null,
    toView: createViewProjection(layout.camera).projectPoint,
  };
}

/** Returns the whole rows of tiles that cover the usual band and the view heights from `bottom` to `top`. */
function getTownArea(bottom: number, top: number): ViewRect {
  const tileSize = VIEW.width / TILE_COLUMN_COUNT;
  const firstRow = Math.max(0, Math.floor((Math.min(bottom, USUAL_TOWN_BAND.bottom) - VIEW.bottom) / tileSize));
  const endRow = Math.min(Math.round(VIEW.height / tileSize), Math.ceil((Math.max(top, USUAL_TOWN_BAND.top) - VIEW.bottom) / tileSize));
  return {...FRAME_AREA, y: VIEW.bottom + ((firstRow + endRow) / 2) * tileSize, height: (endRow - firstRow) * tileSize};
}

function getStyleDetail({detail, fineDetail = detail}: StyleDefinition, {profile}: Layout): LevelOfDetail {
  return profile.hasFineLines ? fineDetail : detail;
}
