import {
  addFloweringVine,
  addPicketFence,
  addRecessedBody,
  addWalls,
  DOOR_PAINTS,
  type HouseType,
  LIMEWASHES,
  listSurfaces,
  THATCHES,
  WARM_STONES,
} from '@veduta/painter/models/houses/parts';
import {createRoundedRectangle, createTriangle, liftPlan, listPoints, scalePolygon, shadeSurface} from '@veduta/painter/models/kit';
import {addChimney, RED_BRICK} from '@veduta/painter/models/parts';

const THATCH_RISE = 3;
/** The fractions of the eaves' width and depth, and the height, of each section through the thatch. */
const THATCH_SECTIONS = listPoints([0.97, 0.97, -0.25], [1, 1, 0.1], [0.88, 0.56, THATCH_RISE * 0.62], [0.76, 0.08, THATCH_RISE]);

/** A cottage of cob or honey-coloured stone under deep thatch, behind a picket fence. */
export const thatchedCottage: HouseType = {
  palette: {wall: [...LIMEWASHES, ...WARM_STONES, ...listSurfaces('plaster', 0xf6ccc0)], roof: THATCHES, trim: LIMEWASHES, accent: DOOR_PAINTS},
  maxStoreys: 2,
  build(builder, house) {
    addPicketFence(builder, house.trim, {length: house.width, z: house.depth / 2});
    addRecessedBody(builder, house, 1, body => {
      const {roof, width, depth, height} = body;
      const eaves = createRoundedRectangle(width + 0.7, depth + 0.9, 0.9, 3);
      const sections = THATCH_SECTIONS.map(([widthFraction, depthFraction, y]) => liftPlan(scalePolygon(eaves, widthFraction, depthFraction), y));
      addWalls(builder, body, {cladding: body.wall.material === 'stone' ? 'masonry' : undefined, windows: {width: 0.9, height: 0.95, hasBars: true}});
      builder.addSkin(roof, {sections, y: height});
      builder.addExtrusion(shadeSurface(roof, 0.8), {outline: createTriangle(1.7, 0.85), depth: width * 0.84, yaw: 90, y: height + THATCH_RISE - 0.6});
      addChimney(builder, RED_BRICK, {height: THATCH_RISE + 0.8, x: width * 0.24, y: height});
      addFloweringVine(builder, {height: 2, x: width / 2 - 0.3, z: depth / 2});
    });
  },
};
