import {createBuilding} from '@veduta/painter/models/archetypes';
import {type Builder} from '@veduta/painter/models/kit';
import {addLettering, WHITE_PAINT} from '@veduta/painter/models/parts';

const BUOY_RADIUS = 5.5;
const DEGREES_PER_LETTER = 9.6;

/** Centers `text` on the front of the buoy. */
function addCurvedText(builder: Builder, text: string, y: number): void {
  const layout = {count: text.length, radius: BUOY_RADIUS + 0.06, sweep: (text.length - 1) * DEGREES_PER_LETTER, y};
  builder.addFeature(() => builder.repeatAround(layout, index => addLettering(builder, WHITE_PAINT, {text: text[index], height: 1.1, maxWidth: 0.62})));
}

function addInscription(builder: Builder): void {
  addCurvedText(builder, 'SOUTHERNMOST', 8.6);
  addCurvedText(builder, 'POINT', 6.4);
  addCurvedText(builder, 'KEY WEST', 2.2);
}

export const southernmostPoint = createBuilding({
  site: 'waterfront',
  yaws: [0],
  palette: {wall: 0xd83830, material: 'concrete'},
  volumes: {
    pavement: [{size: [22, 16], height: 0.6, color: 'granite'}],
    buoy: [
      {y: 0.6, size: 11, plan: 'round', height: 4},
      {height: 0.5, color: 'white'},
      {height: 5.6, color: 0x34343c},
      {height: 1.4, taper: 0.96, color: 0xf8cc30},
      {height: 0.5, taper: 0.97, color: 'white'},
      {height: 4.4, taper: 0.56, bulge: 0.08},
      {height: 1.2, taper: 0.8, color: 0xf8cc30},
    ],
    palm: [{x: -9, z: -4, part: 'palm', height: 15, size: 9}],
    inscription: [{build: addInscription}],
  },
});

export const hemingwayHouse = createBuilding({
  apron: 'garden',
  palette: {wall: 0xf4ecd4, accent: 0xc0c838, trim: 0x404844, roof: 0xb8bcb8, material: 'wood'},
  volumes: {
    house: [{size: [18, 14], height: 10, facade: 'shuttered', rows: 2, bays: 4, roof: {type: 'hip', height: 1.2}}],
    veranda: [
      {size: [23, 19], height: 4.8, facade: 'stilts', color: 'trim'},
      {height: 0.3, color: 'roof', parapet: 'balustrade'},
      {height: 4.4, facade: 'stilts', color: 'trim'},
      {height: 0.3, color: 'roof'},
    ],
    palms: [{x: 14, z: 7, repeat: 'x', part: 'palm', height: 14, size: 8}],
  },
});
