import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';
import {type Builder, createCircle, getCosine, getSine, type Surface} from '@veduta/painter/models/kit';
import {addFoliageMass} from '@veduta/painter/models/nature/foliage';
import {addLettering, WHITE_PAINT} from '@veduta/painter/models/parts';

const DIAL_RADIUS = 7.4;
const DIAL_TURF: Surface = {color: 0x3c8448, material: 'foliage'};
const FLOWER_RINGS = [
  {radius: DIAL_RADIUS + 0.7, count: 40, color: 0xf8d048},
  {radius: DIAL_RADIUS + 1.9, count: 44, color: 0xe84868},
  {radius: 2.2, count: 14, color: 0xb078d8},
];

/** Centered on its pose, and facing +z. */
function addDial(builder: Builder): void {
  builder.addClock({radius: DIAL_RADIUS, dial: DIAL_TURF, rim: DIAL_TURF, hands: WHITE_PAINT, z: 0.3});
  for (const {radius, count, color} of FLOWER_RINGS) {
    for (const [x, y] of createCircle(radius, count)) addFoliageMass(builder, color, {radius: Math.min(0.75, radius * 0.2), x, y, z: radius < DIAL_RADIUS ? 0.1 : 0.4});
  }
  for (const hour of [3, 6, 9, 12]) {
    const position = {x: 4.3 * getSine(hour * 30), y: 4.3 * getCosine(hour * 30) - 0.8, z: 0.45};
    builder.addFeature(() => addLettering(builder, WHITE_PAINT, {...position, text: String(hour), height: 1.6, maxWidth: 2.4}));
  }
}

export const flowerClock = createBuilding({
  apron: 'garden',
  yaws: [0],
  maxHiddenFraction: 0.08,
  palette: {wall: 0xfaf8f0, material: 'concrete'},
  volumes: {
    bank: [{yaw: 90, outline: listPoints([-8.4, 0], [12, 0], [9, 18], [7.4, 18]), depth: 19, facade: 'woods'}],
    dial: [{y: 9.2, z: 0.7, pitch: -41, build: addDial}],
    border: [{z: 10, part: 'flowerBed', size: [20, 2.2], height: 0.9, color: 0xf0a0c0}],
    trees: [{x: 13, z: -8, repeat: 'x', part: 'tree', height: 21}],
  },
});
