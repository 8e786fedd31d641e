import {type Raster, rasterizeMesh, sampleAttribute} from '@veduta/painter/host/modelSheet/rasterizer';
import {
  addFlagCloth,
  Builder,
  createCircle,
  DETAIL_LEVELS,
  getDotProduct,
  type LevelOfDetail,
  MATERIALS,
  type Mesh,
  type Model,
  normalizeVector,
  type Point3,
  scaleVector,
} from '@veduta/painter/models/kit';
import {type Camera, CAMERAS, getCameraAxes} from '@veduta/painter/models/scene/camera';

interface PreviewView {
  camera: Camera;
  detail: LevelOfDetail;
  yaw?: number;
  isNight?: boolean;
}

const SUN_CAMERA: Camera = {azimuth: -42, elevation: 42};
const SUN_DIRECTION = getCameraAxes(SUN_CAMERA).towardsCamera;

export const PREVIEW_VIEWS = {
  day: {camera: CAMERAS.diorama, detail: DETAIL_LEVELS.full},
  turned: {camera: CAMERAS.diorama, detail: DETAIL_LEVELS.full, yaw: 90},
  night: {camera: CAMERAS.diorama, detail: DETAIL_LEVELS.full, isNight: true},
  front: {camera: CAMERAS.frontal, detail: DETAIL_LEVELS.medium},
  low: {camera: CAMERAS.diorama, detail: DETAIL_LEVELS.low},
} satisfies Record<string, PreviewView>;

/** Linear light, and an sRGB background. */
const DAYLIGHT = {sun: [0.95, 0.82, 0.62], sky: [0.5, 0.56, 0.72], background: [176, 212, 232]};
const MOONLIGHT = {sun: [0.03, 0.04, 0.09], sky: [0.03, 0.05, 0.13], background: [22, 30, 66]};
const WINDOW_LIGHT: Point3 = [1.5, 0.85, 0.28];
const OCCLUSION_OFFSETS = [...createCircle(0.35, 3), ...createCircle(1, 5)];

function toLinear([red, green, blue]: Point3): Point3 {
  return [(red / 255) ** 2, (green / 255) ** 2, (blue / 255) ** 2];
}

function isSunlit(shadow: Raster, [column, row, depth]: Point3): boolean {
  return depth + 3 / shadow.pixelsPerUnit > shadow.depths[Math.round(row) * shadow.size + Math.round(column)];
}

/** Darkens a pixel that lies deeper than the mean of its neighbours on opposite sides. */
function getOpenness({size, depths, pixelsPerUnit}: Raster, pixel: number): number {
  const radius = Math.min(size / 50, pixelsPerUnit);
  let openness = 1;
  for (const [x, y] of OCCLUSION_OFFSETS) {
    const step = Math.round(y * radius) * size + Math.round(x * radius);
    const recess = (((depths[pixel + step] + depths[pixel - step]) / 2 - depths[pixel]) * pixelsPerUnit) / radius;
    if (recess > 0 && recess < 3) openness -= Math.min(recess, 0.4) * 0.19;
  }
  return openness;
}

function getEmittedLight({tags, colors}: Mesh, vertex: number, albedo: Point3): Point3 {
  const material = MATERIALS[tags[vertex * 4] - 1];
  const emission = colors[vertex * 4 + 3] / 255;
  return material === 'window' || material === 'curtainWall' ? scaleVector(WINDOW_LIGHT, emission) : scaleVector(albedo, emission * 2.5);
}

export interface Preview {
  /** RGB bytes. */
  pixels: Uint8ClampedArray;
  mesh: Mesh;
}

/** Draws a model with plain sunlight and no browser. It shows form and colour, not a style's finish or point lights. */
export function drawPreview(model: Model, seed: number, {camera, detail, yaw, isNight = false}: PreviewView, size: number): Preview {
  const builder = new Builder({detail, viewDirection: getCameraAxes(camera).towardsCamera, clockHour: 10.15});
  builder.addModel(model, {kind: 'landmark', seed, yaw});
  for (const flag of builder.toMesh().flags) addFlagCloth(builder, flag, {yaw: 0, strength: 0.6, phase: 0});
  const mesh = builder.toMesh();
  const raster = rasterizeMesh(mesh, camera, size);
  const shadow = rasterizeMesh(mesh, SUN_CAMERA, size);
  const {sun, sky, background} = isNight ? MOONLIGHT : DAYLIGHT;
  const pixels = new Uint8ClampedArray(size * size * 3);
  const sampleValues = (pixel: number, values: ArrayLike<number>, stride: number): Point3 => sampleAttribute(raster, mesh.indices, pixel, values, stride);

  function shadePixel(pixel: number): number[] {
    const normal = normalizeVector(sampleValues(pixel, mesh.normals, 4));
    const albedo = toLinear(sampleValues(pixel, mesh.colors, 4));
    const sunlight = isSunlit(shadow, sampleValues(pixel, shadow.projected, 3)) ? Math.max(0, getDotProduct(normal, SUN_DIRECTION)) : 0;
    const skylight = getOpenness(raster, pixel) * (0.85 + 0.15 * normal[1]);
    const reflected = albedo.map((value, channel) => value * (sun[channel] * sunlight + sky[channel] * skylight));
    if (!isNight) return reflected;
    const floodlight = scaleVector(toLinear(sampleValues(pixel, mesh.floodlights, 4)), skylight * (0.62 - 0.45 * normal[1] + 0.2 * normal[2]));
    const emitted = getEmittedLight(mesh, mesh.indices[raster.triangles[pixel]], albedo);
    return reflected.map((value, channel) => value + albedo[channel] * floodlight[channel] + emitted[channel]);
  }

  for (let pixel = 0; pixel < size * size; pixel++) {
    const light = raster.triangles[pixel] < 0 ? null : shadePixel(pixel);
    for (let channel = 0; channel < 3; channel++) pixels[pixel * 3 + channel] = light ? Math.sqrt(light[channel]) * 255 : background[channel];
  }
  return {pixels, mesh};
}
