import {
  addPeak,
  type Builder,
  type Color,
  createArc,
  createCircle,
  type GroundCover,
  type Landmark,
  liftOutline,
  listPoints,
  type Pose,
  scalePolygon,
  type Surface,
} from '@veduta/painter/models/kit';
import {addTree} from '@veduta/painter/models/nature/trees';
import {addBalustrade, addCupola, addPodium, addWindow, DARK_IRON, LIT_GLASS, PALE_STONE, WHITE_PAINT} from '@veduta/painter/models/parts';

const NAVY_IRON: Surface = {color: 0x2c3448, material: 'gloss'};
const CLIFF_COVER: GroundCover = {vegetation: [0x5c9c48, 0x88b458], rock: 0xb09878, cliffAngle: 66, treeDensity: 0, isStratified: true};

const CLIFF_HEIGHT = 9;
const CLIFF_PROFILE = listPoints([0, CLIFF_HEIGHT], [9.6, CLIFF_HEIGHT], [11.6, 3.4], [14, 0]);
/** `[radius, y]` at the edges of the dark and white bands. */
const TOWER_PROFILE = listPoints([2.7, 0], [2.45, 5], [2.3, 8], [2.1, 12], [1.95, 15], [1.8, 18]);
const GALLERY_Y = 18;

function addTower(builder: Builder): void {
  addPodium(builder, PALE_STONE, {plan: createCircle(3.4, 16), height: 0.7});
  builder.addLathe(row => (row % 2 === 0 ? NAVY_IRON : WHITE_PAINT), {profile: TOWER_PROFILE});
  addWindow(builder, {width: 1.1, height: 2.2, shape: 'round', glass: LIT_GLASS, frame: WHITE_PAINT, y: 0.7, z: 2.66});
  builder.addAtPose({y: GALLERY_Y}, () => {
    builder.addCylinder(NAVY_IRON, {radius: 1.8, topRadius: 2.8, height: 0.7, y: -0.5});
    addBalustrade(builder, WHITE_PAINT, {plan: createCircle(2.6, 10), thickness: 0.1, y: 0.2});
    addCupola(builder, WHITE_PAINT, {radius: 1.6, height: 3.4, roof: NAVY_IRON});
    builder.addBeacon({color: 0xfff0c0, hasBeam: true, y: 2});
  });
  builder.addLight({radius: 14, y: 3, z: 6});
}

function addParaglider(builder: Builder, color: Color, pose: Pose): void {
  const arc = createArc({radius: 4.4, startAngle: 40, endAngle: 140, pointCount: 8});
  builder.addAtPose(pose, () => {
    builder.addSkin((_row, cell) => ({color: cell % 3 === 0 ? 0xfff8ec : color, material: 'fabric'}), {
      sections: [liftOutline(arc, -1), liftOutline(scalePolygon(arc, 1.08)), liftOutline(arc, 1)],
      isOpen: true,
    });
    builder.addSphere(NAVY_IRON, {radius: 0.45, scale: [1, 1.5, 1]});
    for (const [x, y] of [arc[0], arc[arc.length - 1]]) builder.addBeam(DARK_IRON, {from: [0, 0, 0], to: [x, y, 0], thickness: 0.07});
  });
}

export const laMarinaLighthouse: Landmark = {
  site: 'waterfront',
  yaws: [0],
  build(builder) {
    addPeak(builder, {profile: CLIFF_PROFILE, depth: 20, cover: CLIFF_COVER, roughness: 1.8});
    builder.addAtPose({y: CLIFF_HEIGHT}, () => {
      addTower(builder);
      builder.repeatAt(listPoints([-6.4, 0], [6, -2], [-3.6, -4]), () => addTree(builder, {species: 'datePalm', radius: 1.9}));
    });
    addParaglider(builder, 0xe5483c, {x: -9, y: 22, z: 6, yaw: 25, roll: 10});
    addParaglider(builder, 0xf8b820, {x: 10, y: 24, z: -1, yaw: 30, roll: -12, scale: 0.85});
  },
};
