import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';
import {type Palette} from '@veduta/painter/models/archetypes/palette';
import {type Builder} from '@veduta/painter/models/kit';
import {addLettering} from '@veduta/painter/models/parts';

function addSigns(builder: Builder, {neon, white}: Palette): void {
  builder.addBox(white, {width: 15.4, height: 5, depth: 1, y: 14.8});
  builder.addFeature(() => {
    addLettering(builder, neon, {text: 'RENO', height: 3.4, maxWidth: 13.4, y: 15.6, z: 0.55});
    addLettering(builder, neon, {text: 'BIGGEST LITTLE CITY', height: 1.1, maxWidth: 13.4, y: 12.9, z: 0.75});
  });
}

export const arch = createBuilding({
  floodlight: 0xffb0b8,
  yaws: [0],
  palette: {wall: 0xd8dce4, accent: 0xf03848, material: 'metal'},
  volumes: {
    pylons: [{x: 13.6, repeat: 'x', size: 2.8, plan: 'round', height: 13, pattern: 'flutes', roof: {type: 'dome', height: 1.4, color: 'gold'}}],
    band: [{y: 9, outline: listPoints([-13, 0], [-7, 2.4], [0, 3.2], [7, 2.4], [13, 0], [13, 3], [7, 5.6], [0, 6.4], [-7, 5.6], [-13, 3]), depth: 1.4, color: 0xf8d878}],
    neonTubes: [
      {
        y: 9,
        z: 0.8,
        row: {count: 2, step: [0, 3.1, 0]},
        path: listPoints([-13, 0, 0], [-7, 2.4, 0], [0, 3.2, 0], [7, 2.4, 0], [13, 0, 0]),
        isSmooth: true,
        thickness: 0.5,
        color: 'neon',
      },
    ],
    marquee: [{build: addSigns}],
    starburst: [
      {y: 22.4, outline: listPoints([0.1, -3.4], [0.5, -1.2], [1.8, -1.8], [1.2, -0.5], [3.4, 0], [1.2, 0.5], [1.8, 1.8], [0.5, 1.2], [0, 3.6]), depth: 0.6, color: 'white'},
    ],
  },
});
