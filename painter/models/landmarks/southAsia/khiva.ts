import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';
import {type Builder, interpolate} from '@veduta/painter/models/kit';

const SHAFT = {radius: 6.3, topRadius: 4.8, height: 19};
const BAND_HEIGHT = 2.2;
const TILE_COUNT = 24;
/** The ground and the lozenges of each band, from the bottom up. */
const BAND_COLORS = [
  [0x2870b0, 0xf8f0dc],
  [0xe8cc90, 0x208c88],
  [0x208c68, 0xf8f0dc],
  [0xf8f0dc, 0x2870b0],
  [0x2870b0, 0xf0c858],
];
const LOZENGE = listPoints([0, 0.25], [0.55, 1.1], [0, 1.95], [-0.55, 1.1]);

function addTileBands(builder: Builder): void {
  const getRadius = (y: number): number => interpolate(SHAFT.radius, SHAFT.topRadius, y / SHAFT.height) + 0.12;
  BAND_COLORS.forEach(([ground, lozenge], index) => {
    const y = 0.9 + index * 3.7;
    builder.addCylinder({color: ground, material: 'plaster'}, {radius: getRadius(y), topRadius: getRadius(y + BAND_HEIGHT), height: BAND_HEIGHT, y});
    builder.addFeature(() =>
      builder.repeatAround({count: TILE_COUNT, radius: getRadius(y), y}, () => builder.addShape({color: lozenge, material: 'plaster'}, {outline: LOZENGE, pitch: -4})),
    );
  });
}

export const kaltaMinor = createBuilding({
  isSacred: true,
  palette: {wall: 0xdcbc8c, accent: 0x2870b0, roof: 0x38b8b8, arch: 'pointed'},
  volumes: {
    minaret: [
      {x: 9, z: 5, size: 13, plan: 'round', height: 2.4, taper: 0.97, pattern: 'ashlar'},
      {height: 19, taper: 0.76, color: 'roof', hasCornice: false},
      {size: 10, height: 2.6, facade: 'blindArches', bays: 16, color: 'white'},
      {size: 10.4, height: 0.6, color: 'accent'},
    ],
    tileBands: [{x: 9, y: 2.4, z: 5, build: addTileBands}],
    madrasa: [{x: -7, z: -5, size: [24, 9], height: 9, facade: 'loggia', rows: 2, corners: 'cupolas'}],
  },
  features: [{type: 'iwan', on: 'madrasa', size: [9, 15]}],
});
