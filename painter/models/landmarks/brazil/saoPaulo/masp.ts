import {type Builder, type Color, createRectangle, insetPolygon, type Landmark, type Surface} from '@veduta/painter/models/kit';
import {addArcade, addGlassTower, addPodium, addStairs, CONCRETE, DARK_IRON, GRANITE, POOL_WATER, TIMBER} from '@veduta/painter/models/parts';

const RED_CONCRETE: Surface = {color: 0xe02a28, material: 'plaster', floodlight: 0xffb0a0};
const GALLERY_GLASS: Surface = {color: 0x4c6c80, material: 'curtainWall'};
const CANOPY_COLORS: readonly Color[] = [0xf6f0e0, 0x3a8ad0, 0xf4c63c];

const GALLERY = {width: 31, depth: 13, height: 6.4, y: 7};
const FRAME = {thickness: 2, depth: 1.9, z: 4.6};
const PLAZA_HEIGHT = 0.8;
const ROOF_Y = GALLERY.y + GALLERY.height;

/** One of the two red portals from which the gallery hangs. */
function addPortalFrame(builder: Builder): void {
  const length = GALLERY.width + FRAME.thickness * 2;
  const height = ROOF_Y + FRAME.thickness;
  addArcade(builder, RED_CONCRETE, {length, height, depth: FRAME.depth, count: 1, shape: 'flat', fill: [GALLERY.width / length, ROOF_Y / height], z: FRAME.z});
}

function addGallery(builder: Builder): void {
  const plan = createRectangle(GALLERY.width - 0.2, GALLERY.depth);
  addGlassTower(builder, GALLERY_GLASS, {
    plan,
    height: GALLERY.height,
    storeyHeight: 3.2,
    spacing: 1,
    spandrelFraction: 0.07,
    mullions: DARK_IRON,
    litFraction: 0.85,
    y: GALLERY.y,
  });
  for (const y of [GALLERY.y - 0.5, ROOF_Y - 0.1]) builder.addPrism(CONCRETE, {plan: insetPolygon(plan, -0.15), height: 0.5, y});
}

function addBelvedere(builder: Builder): void {
  addPodium(builder, GRANITE, {plan: createRectangle(37, 17), height: PLAZA_HEIGHT});
  builder.addAtPose({y: PLAZA_HEIGHT}, () => {
    builder.mirrorX(() => builder.addBox(POOL_WATER, {width: 4.6, height: 0.15, depth: 15, x: 15.8}));
    addStairs(builder, CONCRETE, {width: 2, height: 5.7, depth: 6, x: 10, yaw: -90});
    builder.repeatAlong({length: 21, count: 6, x: -1, z: 6.8}, ({index}) => {
      builder.addBox(TIMBER, {width: 1.6, height: 1.6, depth: 1.2});
      builder.addCylinder({color: CANOPY_COLORS[index % CANOPY_COLORS.length], material: 'fabric'}, {radius: 1.7, topRadius: 0, height: 0.8, sides: 4, y: 1.6});
      builder.addLight({radius: 7, y: 3.6});
    });
  });
}

export const masp: Landmark = {
  site: 'ground',
  apron: 'plaza',
  maxHiddenFraction: 0.1,
  yaws: [0],
  build(builder) {
    addBelvedere(builder);
    addGallery(builder);
    builder.mirrorZ(() => addPortalFrame(builder));
  },
};
