import {createBuilding} from '@veduta/painter/models/archetypes';

export const powderTower = createBuilding({
  palette: {wall: 0x94836e, trim: 0xb8a484, roof: 0x586470, arch: 'pointed'},
  volumes: {
    tower: [
      {size: 11, height: 9, facade: 'gate'},
      {height: 15, pattern: 'ashlar', parapet: 'gallery'},
      {size: 10, height: 2.5, facade: 'belfry', corners: 'turrets', roof: {type: 'pavilion', height: 11}},
    ],
    ridgeSpikes: [{x: 1.2, y: 37, repeat: 'x', size: 0.4, height: 1, color: 'roof', finial: 'spike'}],
  },
  features: [
    {type: 'tracery', on: 'tower', size: [2.6, 4.4], y: [11, 18], faces: 'all'},
    {type: 'statue', on: 'tower', size: [1.4, 3.4], x: [-3.4, 3.4], y: 11, color: 'gold'},
    {type: 'coatOfArms', on: 'tower', size: [1.8, 2.4], x: [-3.4, 3.4], y: 18.5},
  ],
});
