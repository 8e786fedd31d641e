import {interpolate, type Material, MATERIAL_IDS, MATERIALS, type Mesh, type Point3} from '@veduta/painter/models/kit';

/** sRGB bytes. Slightly blue, because the sun and the bounced light are warm. */
const CLAY: Point3 = [232, 233, 238];
const WATER: Point3 = [168, 190, 214];
const GLASS: Point3 = [172, 180, 198];
const CLAY_COLORS: Partial<Record<Material, Point3>> = {water: WATER, pool: WATER, window: GLASS, curtainWall: GLASS, road: [196, 198, 206]};
/** The brightness of what was black, against 1 for what was white. A trace of the original tones keeps the details legible. */
const DARKEST_TONE = 0.88;
/** These still shine after dark. */
const LUMINOUS_MATERIALS: readonly Material[] = ['window', 'curtainWall', 'lamp'];

/** Turns everything but the plinth into matte white clay, in place. */
export function recolorAsClay(mesh: Mesh): void {
  const {colors, tags} = mesh;
  for (let offset = 0; offset < colors.length; offset += 4) {
    const material = MATERIALS[tags[offset] - 1];
    if (material === 'plinth') continue;
    // Green stands for the luminance.
    const tone = interpolate(DARKEST_TONE, 1, colors[offset + 1] / 255);
    const color = CLAY_COLORS[material] ?? CLAY;
    for (let channel = 0; channel < 3; channel++) colors[offset + channel] = color[channel] * tone;
    if (!LUMINOUS_MATERIALS.includes(material)) tags[offset] = MATERIAL_IDS.plaster;
  }
  // A flag's cloth is built later, in its own colors.
  mesh.flags = [];
  for (const part of mesh.movingParts) recolorAsClay(part.mesh);
}
