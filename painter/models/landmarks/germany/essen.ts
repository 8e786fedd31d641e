import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';
import {createArc, liftOutline} from '@veduta/painter/models/kit';

const SHEAVE_RIM = liftOutline(createArc({radius: 2.5, startAngle: 0, endAngle: 360}), 0);

export const zollverein = createBuilding({
  floodlight: 0xff9070,
  palette: {wall: 0xa85c48, accent: 0xb44830, trim: 0x884030, roof: 0x787c80, material: 'concrete'},
  volumes: {
    shaftHall: [{z: 7, size: [9, 7], height: 14, facade: 'fins', roof: {type: 'slab', height: 0.3}}],
    halls: [{z: 7, size: [32, 6], height: 6, facade: 'ribbons', roof: {type: 'slab', height: 0.3}}],
    struts: [{z: 2.4, repeat: 'xz', path: listPoints([14, 0, 0], [5, 24, -0.6], [5, 34, -0.6]), thickness: 1.4, color: 'accent'}],
    guideFrame: [{size: [6, 3], height: 24, facade: 'lattice', rows: 6, color: 'accent'}],
    platforms: [{y: 23, row: {count: 3, step: [0, 5.6, 0]}, size: [14, 4.6], height: 0.8, color: 'accent'}],
    sheaves: [{x: 3, y: 26.4, z: 2.8, repeat: 'x', row: {count: 2, step: [0, 5.4, 0]}, path: SHEAVE_RIM, thickness: 0.5, color: 'dark'}],
    lawn: [{z: 15, size: [18, 7], height: 0.25, color: 'lawn'}],
  },
});
