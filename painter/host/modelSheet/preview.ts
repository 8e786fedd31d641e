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
  near: {camera: {azimuth: 28, elevation: 10}, detail: {...DETAIL_LEVELS.near, magnification: 3}},
  low: {camera: CAMERAS.diorama, detail: DETAIL_LEVELS.low},
} satisfies Record<string, PreviewView>;

/** Linear light, and an sRGB background. */
const DAYLIGHT = {sun: [0.95, 0.82, 0.62], sky: [0.5, 0.56, 0.72], background: [176, 212, 232]};
const MOONLIGHT = {sun: [0.03, 0.04, 0.09], sky: [0.03, 0.05, 0.13], background: [22, 30, 66]};
const WINDOW_LIGHT: Point3 = [1.5, 0.85, 0.28];
const SHADOW_BIAS_PIXELS = 3;
const OCCLUSION_OFFSETS = [...createCircle(0.35, 3), ...createCircle(1, 5)];

function toLinear(byte: number): number {
  return (byte / 255) ** 2;
}

/** Darkens a pixel that lies deeper than the mean of its neighbours on opposite sides. */
function getOpenness({size, depths, pixelsPerUnit}: Raster, pixel: number): number {
  const radius = Math.min(size / 50, pixelsPerUnit);
  let openness = 1;
  for (const offset of OCCLUSION_OFFSETS) {
    const step = Math.round(offset[1] * radius) * size + Math.round(offset[0] * radius);
    const recess = (((depths[pixel + step] + depths[pixel - step]) / 2 - depths[pixel]) * pixelsPerUnit) / radius;
    if (recess > 0 && recess < 3) openness -= Math.min(recess, 0.4) * 0.19;
  }
  return openness;
}

/** Per vertex, the linear RGB that it gives off in full sunlight, under an open sky, and by itself. */
interface VertexLight {
  direct: Float32Array;
  ambient: Float32Array;
  emitted: Float32Array;
}

function lightVertices({positions, normals, colors, floodlights, tags}: Mesh, isNight: boolean): VertexLight {
  const {sun, sky} = isNight ? MOONLIGHT : DAYLIGHT;
  const light = {direct: new Float32Array(positions.length), ambient: new Float32Array(positions.length), emitted: new Float32Array(positions.length)};
  for (let vertex = 0; vertex < positions.length / 3; vertex++) {
    const offset = vertex * 4;
    const normal = normalizeVector([normals[offset], normals[offset + 1], normals[offset + 2]]);
    const material = MATERIALS[tags[offset] - 1];
    const isGlass = material === 'window' || material === 'curtainWall';
    const sunFactor = Math.max(0, getDotProduct(normal, SUN_DIRECTION));
    const skyFactor = 0.85 + 0.15 * normal[1];
    const floodlightFactor = isNight ? 0.62 - 0.45 * normal[1] + 0.2 * normal[2] : 0;
    const emission = isNight ? colors[offset + 3] / 255 : 0;
    for (let channel = 0; channel < 3; channel++) {
      const albedo = toLinear(colors[offset + channel]);
      light.direct[vertex * 3 + channel] = albedo * sun[channel] * sunFactor;
      light.ambient[vertex * 3 + channel] = albedo * skyFactor * (sky[channel] + toLinear(floodlights[offset + channel]) * floodlightFactor);
      light.emitted[vertex * 3 + channel] = emission * (isGlass ? WINDOW_LIGHT[channel] : albedo * 2.5);
    }
  }
  return light;
}

export interface Preview {
  /** RGB bytes. */
  pixels: Uint8ClampedArray;
  /** Per pixel: 255 on the model, and 0 on the background. */
  alpha: Uint8Array;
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
  const {direct, ambient, emitted} = lightVertices(mesh, isNight);
  const {background} = isNight ? MOONLIGHT : DAYLIGHT;
  const pixels = new Uint8ClampedArray(size * size * 3);
  const alpha = new Uint8Array(size * size);
  const sampleValue = (pixel: number, values: Float32Array, component: number): number => sampleAttribute(raster, mesh.indices, pixel, values, component);

  function shadePixel(pixel: number): void {
    const shadowPixel = Math.round(sampleValue(pixel, shadow.projected, 1)) * size + Math.round(sampleValue(pixel, shadow.projected, 0));
    const isSunlit = sampleValue(pixel, shadow.projected, 2) + SHADOW_BIAS_PIXELS / shadow.pixelsPerUnit > shadow.depths[shadowPixel];
    const openness = getOpenness(raster, pixel);
    for (let channel = 0; channel < 3; channel++) {
      const sunlight = isSunlit ? sampleValue(pixel, direct, channel) : 0;
      pixels[pixel * 3 + channel] = 255 * Math.sqrt(sunlight + openness * sampleValue(pixel, ambient, channel) + sampleValue(pixel, emitted, channel));
    }
  }

  Buffer.from(pixels.buffer).fill(Buffer.from(background));
  for (let pixel = 0; pixel < size * size; pixel++) {
    if (raster.triangles[pixel] < 0) continue;
    shadePixel(pixel);
    alpha[pixel] = 255;
  }
  return {pixels, alpha, mesh};
}
