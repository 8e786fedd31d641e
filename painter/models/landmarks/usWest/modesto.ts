import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';
import {addLettering, LAMP_GLASS} from '@veduta/painter/models/parts';

export const arch = createBuilding({
  yaws: [0],
  palette: {wall: 0xe8e0cc, accent: 0x48545c},
  volumes: {
    piers: [
      {x: 14, repeat: 'x', size: 3.6, height: 2},
      {size: 2.8, height: 8, pattern: 'rusticated'},
      {size: 3.4, height: 0.8},
      {part: 'sphere', height: 1.6, color: 'white'},
    ],
    lowerRib: [{path: listPoints([-13, 7, 0], [-7, 11.6, 0], [0, 13, 0], [7, 11.6, 0], [13, 7, 0]), isSmooth: true, thickness: 0.6, color: 'accent'}],
    upperRib: [{path: listPoints([-13, 10.4, 0], [-7, 14.8, 0], [0, 16.2, 0], [7, 14.8, 0], [13, 10.4, 0]), isSmooth: true, thickness: 0.6, color: 'accent'}],
    bracing: [{repeat: 'x', path: listPoints([13, 7, 0], [11, 12.2, 0], [9, 10.4, 0], [7, 14.8, 0], [5, 12.3, 0], [2.6, 16, 0], [0, 13, 0]), thickness: 0.4, color: 'white'}],
    crest: [{y: 16, size: [12, 0.6], height: 2.6, color: 'accent', flag: 'US'}],
    name: [{y: 16.5, z: 0.45, build: builder => builder.addFeature(() => addLettering(builder, LAMP_GLASS, {text: 'MODESTO', height: 1.4, maxWidth: 10.6}))}],
  },
});
