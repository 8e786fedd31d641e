import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';
import {type Builder, type Color, type Pose, shadeSurface, smoothCurve, type Surface} from '@veduta/painter/models/kit';
import {DARK_IRON} from '@veduta/painter/models/parts';

interface Plumage {
  breast: Color;
  back: Color;
  face: Color;
  /** The rows of a wing's feathers, from its shoulder to its tip. */
  wing: readonly Color[];
}

const SCARLET: Plumage = {breast: 0xe83830, back: 0xe83830, face: 0xfcf4ec, wing: [0xe83830, 0xf8c830, 0x3078d8]};
const HYACINTH: Plumage = {breast: 0x3c70dc, back: 0x3c70dc, face: 0xf8d030, wing: [0x5890ec, 0x3c70dc, 0x2c54b4]};
const BLUE_AND_YELLOW: Plumage = {breast: 0xf8c428, back: 0x30a0dc, face: 0xfcf4ec, wing: [0x48b8e4, 0x30a0dc, 0x2874c0]};
const SPINE = listPoints([0, 0.6, -1.4], [0, 2.4, -0.2], [0, 4.6, 0.5], [0, 6.6, 0.8], [0, 7.8, 1]);

function createPaint(color: Color): Surface {
  return {color, material: 'plaster'};
}

/** Hangs from its pose. */
function addFeather(builder: Builder, color: Color, length: number, pose: Pose): void {
  const surface = shadeSurface(createPaint(color), builder.random.nextBetween(0.86, 1.08));
  builder.addAtPose(pose, () => builder.addSphere(surface, {radius: 0.5, subdivision: 1, y: -length / 2, scale: [0.4, length, 1.1]}));
}

/** `spread` is the wing's angle from hanging folded. */
function addWing(builder: Builder, {wing}: Plumage, spread: number): void {
  builder.addAtPose({x: 1.4, y: 5.9, z: 0.2, roll: spread}, () =>
    builder.addAtPose(spread > 45 ? {yaw: -80} : {pitch: 22}, () =>
      wing.forEach((color, row) => {
        for (let index = -2; index <= 2; index++) {
          addFeather(builder, color, 2.6 + row * 1.5, {x: 0.5 - row * 0.2, y: -row * 1.3, z: index * 0.42, pitch: -index * (spread > 45 ? 12 : 2)});
        }
      }),
    ),
  );
}

function addMacaw(builder: Builder, plumage: Plumage, wingSpread: number): void {
  const {breast, back, face, wing} = plumage;
  builder.addTube(createPaint(breast), {path: smoothCurve(SPINE, 2), radii: [0.7, 1.7, 1.9, 1.3, 1.2]});
  builder.addSphere(createPaint(back), {radius: 1.4, y: 7.9, z: 1});
  builder.addTube(DARK_IRON, {path: smoothCurve(listPoints([0, 8, 1.9], [0, 7.9, 3], [0, 6.6, 3.2]), 3), radii: [0.8, 0.62, 0.05]});
  for (const index of [-2, -1, 0, 1, 2])
    addFeather(builder, index % 2 === 0 ? back : wing[2], 9 - Math.abs(index) * 1.4, {x: index * 0.3, y: 1.6, z: -1.3, pitch: 24, roll: index * 4});
  builder.mirrorX(() => {
    addWing(builder, plumage, wingSpread);
    builder.addBeam(DARK_IRON, {from: [0.6, 0, 0.3], to: [0.7, 1.6, -0.2], thickness: 0.45});
    builder.addFeature(() => {
      builder.addSphere(createPaint(face), {radius: 0.7, x: 0.72, y: 7.95, z: 1.55});
      builder.addSphere(DARK_IRON, {radius: 0.18, x: 1.24, y: 8.2, z: 1.8});
    });
  });
}

export const macawSquare = createBuilding({
  apron: 'garden',
  yaws: [0],
  floodlight: 0xf0f0ff,
  palette: {wall: 0xd8c8a8},
  volumes: {
    bed: [
      {size: [27, 15], plan: 'round', height: 0.8},
      {size: [25, 13], height: 0.2, color: 'lawn'},
    ],
    perches: [{x: -8, z: 1.6, row: {count: 2, step: [16, 0, 0]}, size: 3.6, sides: 7, height: 8, taper: 0.6, facade: 'cliff', color: 0xa87850}],
    highPerch: [{z: -2, size: 4.4, sides: 7, height: 13, taper: 0.5, facade: 'cliff', color: 0xa87850}],
    scarletMacaw: [{x: -8, y: 8, z: 1.6, yaw: 50, build: builder => addMacaw(builder, SCARLET, 12)}],
    hyacinthMacaw: [{y: 13, z: -2, yaw: 10, scale: 1.1, build: builder => addMacaw(builder, HYACINTH, 108)}],
    blueAndYellowMacaw: [{x: 8, y: 8, z: 1.6, yaw: -50, build: builder => addMacaw(builder, BLUE_AND_YELLOW, 12)}],
    flowers: [{y: 1, z: 5, part: 'flowerBed', size: [11, 2.2], height: 0.9, color: 0xf088b0}],
  },
});
