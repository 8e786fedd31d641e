import {Box2, type BufferGeometry, type Matrix3, type Texture, Vector2, type Vector3} from 'three';

import {toDegrees} from '@veduta/painter/models/kit';
import {toAreaUniform} from '@veduta/painter/page/gpu/layer';
import type {PassRenderer} from '@veduta/painter/page/gpu/passRenderer';
import {getCameraBasis, measureProjectedBounds} from '@veduta/painter/page/stage/projection';

/** In scene units. An empty border makes samples beyond the map find no caster. */
const BORDER_WIDTH = 2;
/** Texels along each side of the shadow map, per frame pixel in one scene unit. */
const SHADOW_MAP_DENSITY = 200;

export interface DepthMap {
  texture: Texture;
  basis: Matrix3;
  /** The centre and size of what it covers, in its own projection. */
  area: number[];
}

/** Draws the depth of `geometries` as seen from the unit vector `direction`, into a square of `size` texels. */
export function renderDepthMap(
  passes: PassRenderer,
  geometries: BufferGeometry[],
  {direction, size, isDoubleSided}: {direction: Vector3; size: number; isDoubleSided: boolean},
): DepthMap {
  const basis = getCameraBasis({elevation: toDegrees(Math.asin(direction.y)), azimuth: toDegrees(Math.atan2(direction.x, direction.z))});
  const bounds = geometries.reduce((union, geometry) => union.union(measureProjectedBounds(basis, geometry.attributes.position.array as Float32Array)), new Box2());
  const {x, y} = bounds.getCenter(new Vector2());
  const {width, height} = bounds.expandByScalar(BORDER_WIDTH).getSize(new Vector2());
  const layer = passes.createLayer({area: {x, y, width, height}, resolution: {width: size, height: size}, format: 'r8', hasDepth: true});
  for (const geometry of geometries) passes.drawMeshDepth(layer, geometry, {uProjectionBasis: basis}, {isDoubleSided});
  return {texture: layer.target.depthTexture!, basis, area: toAreaUniform(layer.area)};
}

/** Draws the shadow map and shares it with all later passes, which read it through include/shadow.glsl. */
export function drawShadowMap(passes: PassRenderer, geometries: BufferGeometry[], sunDirection: Vector3): void {
  const size = Math.round(passes.pixelsPerUnit * SHADOW_MAP_DENSITY);
  // The builder drops faces that the camera cannot see, so the remaining ones cast from both sides.
  const {texture, basis, area} = renderDepthMap(passes, geometries, {direction: sunDirection, size, isDoubleSided: true});
  passes.shareUniforms({uShadowMap: texture, uSunToScene: basis, uShadowArea: area, uShadowTexelSize: Math.max(...area.slice(2)) / size});
}
