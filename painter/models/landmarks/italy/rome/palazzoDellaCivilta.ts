import {createBuilding} from '@veduta/painter/models/archetypes';

export const palazzoDellaCivilta = createBuilding({
  palette: {wall: 0xf4eee0, material: 'concrete'},
  volumes: {
    palace: [{size: 30, height: 2.6, taper: 0.82, facade: 'steps'}, {size: 20, height: 22, facade: 'loggia', rows: 6, bays: 9}, {height: 3.4}],
    horses: [{x: 11.4, y: 2.4, z: 11.4, repeat: 'xz', statue: 'horse', gait: 'rearing', height: 2.4, color: 'white'}],
  },
});
