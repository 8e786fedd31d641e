import {
  addAirConditioner,
  addClothLine,
  addOpenShop,
  addPitchedRoof,
  addRecessedBody,
  addSolidBalcony,
  addWalls,
  DARK_WOODS,
  GARDEN_LEAVES,
  type HouseType,
  listSurfaces,
  STOREY_HEIGHT,
} from '@veduta/painter/models/houses/parts';
import {shadeSurface} from '@veduta/painter/models/kit';

/** A modern detached house with pale siding, a glazed-tile roof, a balcony for washing and a clipped hedge. */
export const suburbanHouse: HouseType = {
  palette: {
    wall: listSurfaces('plaster', 0xfaf3e2, 0xecdcc0, 0xdce4e4, 0xf0d4c0),
    roof: listSurfaces('tile', 0x3c6ca8, 0x5c6678, 0xa85c48, 0x488480),
    trim: listSurfaces('metal', 0x6c6460),
    accent: DARK_WOODS,
  },
  maxStoreys: 2,
  build(builder, house) {
    addRecessedBody(builder, house, 0.8, body => {
      const {wall, width, depth, storeys} = body;
      addWalls(builder, body, {windows: {spacing: 2, width: 1.25, height: 1.05}, base: shadeSurface(wall, 0.8), baseHeight: STOREY_HEIGHT, addShop: addOpenShop});
      addPitchedRoof(builder, body, {form: builder.random.pickItem(['hip', 'frontGable']), rise: 1.6, overhang: 0.45});
      addAirConditioner(builder, {yaw: 90, x: width / 2, y: 0.1});
      if (!body.hasShop) builder.addFeature(() => builder.addBox(GARDEN_LEAVES, {width: width * 0.34, height: 0.8, depth: 0.55, x: -width * 0.32, z: depth / 2 + 0.5}));
      if (storeys === 1) return;
      builder.addAtPose({x: -width * 0.15, y: (storeys - 1) * STOREY_HEIGHT + 0.1, z: depth / 2}, () => {
        addSolidBalcony(builder, body.accent, {width: width * 0.6});
        addClothLine(builder, {length: width * 0.4, y: 1.6, z: 0.6});
      });
    });
  },
};
