import {createBuilding} from '@veduta/painter/models/archetypes';

export const sunsphere = createBuilding({
  apron: 'round',
  palette: {wall: 0x487c68, accent: 0xd8a030, material: 'metal'},
  volumes: {
    tower: [
      {size: 10, sides: 6, height: 5, taper: 0.56, facade: 'lattice', rows: 1},
      {height: 23, facade: 'lattice', rows: 6},
    ],
    core: [{size: 2.6, sides: 6, height: 28}],
    globe: [{y: 26, part: 'geodesicDome', height: 15, color: 'gold'}],
  },
});
