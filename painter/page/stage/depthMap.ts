import {Box2, type BufferGeometry, type Matrix3, type Texture, Vector2, type Vector3} from 'three';

import {toDegrees} from '@veduta/painter/models/kit';
import {VIEW} from '@veduta/painter/models/scene/camera';
import type {Layout} from '@veduta/painter/models/scene/layout';
import {createViewProjection} from '@veduta/painter/models/scene/viewProjection';
import {toAreaUniform} from '@veduta/painter/page/gpu/layer';
import {cullGeometry} from '@veduta/painter/page/stage/cullGeometry';
import {getCameraBasis, getProjectionMatrix, measureProjectedBounds} from '@veduta/painter/page/stage/projection';
import type {SceneContext} from '@veduta/painter/page/stage/stage';

/** In scene units. The border keeps a shadow filter's taps inside the map. */
const BORDER_WIDTH = 2;
/** Texels along each side of the shadow map, per frame pixel in one view unit. */
const SHADOW_MAP_DENSITY = {orthographic: 200, perspective: 250};
const MAX_SHADOW_MAP_SIZE = 3000;
/** The bounds of a perspective view's receivers are measured on one vertex in this many. */
const VERTEX_STRIDE = 13;

type DepthMapContext = Pick<SceneContext, 'passes' | 'layout'>;

export interface DepthMap {
  texture: Texture;
  basis: Matrix3;
  /** The center and size of what it covers, in its own projection. */
  area: number[];
}

/** Returns packed points that span what a depth map must cover: everything, or in perspective the near part of the view. */
function selectReceivers({camera, world}: Pick<Layout, 'camera' | 'world'>, positions: Float32Array): Float32Array {
  if (!camera.lens) return positions;
  const {projectPoint, findPlanePoint} = createViewProjection(camera);
  const minScale = camera.lens.focalLength / (world?.optics.shadowDistance ?? Infinity);
  // Large ground faces have no vertex in the frame's bottom corners.
  const receivers = [VIEW.left, -VIEW.left].flatMap(x => findPlanePoint([x, VIEW.bottom], 0) ?? []);
  for (let offset = 0; offset < positions.length; offset += 3 * VERTEX_STRIDE) {
    const point = [positions[offset], positions[offset + 1], positions[offset + 2]] as const;
    const {x, y, scale} = projectPoint(point);
    if (scale > minScale && Math.abs(x) < VIEW.width / 2 && y > VIEW.bottom) receivers.push(...point);
  }
  return Float32Array.from(receivers);
}

/** Draws the depth of `geometries` as seen from the unit vector `direction`, into a square of `size` texels. */
export function renderDepthMap(
  {passes, layout}: DepthMapContext,
  geometries: BufferGeometry[],
  {direction, size, isDoubleSided}: {direction: Vector3; size: number; isDoubleSided: boolean},
): DepthMap {
  const camera = {elevation: toDegrees(Math.asin(direction.y)), azimuth: toDegrees(Math.atan2(direction.x, direction.z))};
  const basis = getCameraBasis(camera);
  const bounds = geometries
    .map(geometry => measureProjectedBounds(getProjectionMatrix(camera), selectReceivers(layout, geometry.attributes.position.array as Float32Array)))
    .reduce((union, part) => union.union(part), new Box2());
  const {x, y} = bounds.getCenter(new Vector2());
  const {width, height} = bounds.expandByScalar(BORDER_WIDTH).getSize(new Vector2());
  const layer = passes.createLayer({area: {x, y, width, height}, resolution: {width: size, height: size}, format: 'r8', hasDepth: true});
  for (const geometry of geometries) {
    const visible = passes.trackResource(cullGeometry(geometry, getProjectionMatrix(camera), layer, isDoubleSided));
    passes.drawMeshDepth(layer, visible, {uProjectionBasis: basis}, {isDoubleSided});
  }
  // The GPU process draws this map while this thread culls for the next pass.
  passes.gpu.flushCommands();
  return {texture: layer.target.depthTexture!, basis, area: toAreaUniform(layer.area)};
}

/** Draws the shadow map and shares it with all later passes, which read it through include/shadow.glsl. */
export function drawShadowMap(context: SceneContext, geometries: BufferGeometry[]): void {
  const {passes, layout, lighting} = context;
  const size = Math.min(MAX_SHADOW_MAP_SIZE, Math.round(passes.pixelsPerUnit * SHADOW_MAP_DENSITY[layout.camera.lens ? 'perspective' : 'orthographic']));
  // The builder drops faces that the camera cannot see, so the remaining ones cast from both sides.
  const {texture, basis, area} = renderDepthMap(context, geometries, {direction: lighting.sunDirection, size, isDoubleSided: true});
  passes.shareUniforms({uShadowMap: texture, uSunToScene: basis, uShadowArea: area, uShadowTexelSize: Math.max(...area.slice(2)) / size});
}
