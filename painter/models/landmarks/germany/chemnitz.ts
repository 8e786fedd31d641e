import {createBuilding} from '@veduta/painter/models/archetypes';
import {type Builder} from '@veduta/painter/models/kit';
import {addLettering, GRANITE, WHITE_PAINT} from '@veduta/painter/models/parts';

const INSCRIPTION = ['PROLETARIER', 'ALLER LAENDER', 'VEREINIGT EUCH', 'WORKING MEN', 'OF ALL COUNTRIES', 'UNITE'];

function addInscriptionWall(builder: Builder): void {
  builder.addBox(GRANITE, {width: 17, height: 15, depth: 0.5});
  builder.addFeature(() => INSCRIPTION.forEach((text, line) => addLettering(builder, WHITE_PAINT, {text, height: 1.4, maxWidth: 15, y: 12.8 - line * 2.3, z: 0.25})));
}

export const karlMarxMonument = createBuilding({
  yaws: [0],
  palette: {wall: 0xe0dccc, accent: 0xb4a484, material: 'concrete'},
  volumes: {
    offices: [{z: -5, size: [31, 4], height: 19, facade: 'ribbons'}],
    head: [
      {x: -8, z: 2.4, size: [13, 10.6], height: 0.8, taper: 0.85, facade: 'steps'},
      {size: 7.6, height: 7, color: 0xb88878, pattern: 'ashlar'},
      {size: 6.6, sides: 7, height: 2.4, color: 'accent'},
      {y: -0.6, statue: 'portrait', height: 11.4, hairStyle: 'mane', beardStyle: 'full', hasMustache: true, color: 'accent'},
    ],
    inscription: [{x: 8.4, y: 5, z: -2.7, scale: 0.78, build: addInscriptionWall}],
  },
});
