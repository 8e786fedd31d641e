import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';
import {type Builder} from '@veduta/painter/models/kit';
import {addLettering, GRANITE, WHITE_PAINT} from '@veduta/painter/models/parts';

const INSCRIPTION = ['PROLETARIER', 'ALLER LAENDER', 'VEREINIGT EUCH', 'WORKING MEN', 'OF ALL COUNTRIES', 'UNITE'];

function addInscriptionWall(builder: Builder): void {
  builder.addBox(GRANITE, {width: 17, height: 15, depth: 0.5});
  builder.addFeature(() => INSCRIPTION.forEach((text, line) => addLettering(builder, WHITE_PAINT, {text, height: 1.4, maxWidth: 15, y: 12.8 - line * 2.3, z: 0.25})));
}

export const karlMarxMonument = createBuilding({
  yaws: [0],
  palette: {wall: 0xd4d0c4, accent: 0xa89468, material: 'concrete'},
  volumes: {
    offices: [{z: -9, size: [32, 6], height: 19, facade: 'ribbons'}],
    head: [
      {x: -7, z: 4, size: 12, height: 0.8, taper: 0.85, facade: 'steps'},
      {size: 7, height: 5.4, color: 0xa88070, pattern: 'ashlar'},
      {statue: 'head', height: 11, color: 'accent'},
    ],
    axis: [{x: -7, size: 1, height: 0}],
    beard: [
      {
        on: 'axis',
        x: 0.5,
        y: 6.4,
        z: 7.6,
        repeat: 'x',
        row: {count: 4, step: [0.95, 0.45, -0.55]},
        path: listPoints([0, 2.4, 0], [0.2, 0.8, 0.9], [0, -0.8, 0.6]),
        isSmooth: true,
        thickness: [1.4, 2.2, 0.8],
        color: 'accent',
      },
    ],
    hair: [{on: 'axis', x: 1.8, y: 9, z: 2.4, repeat: 'x', part: 'sphere', size: 6.4, height: 7.4, color: 'accent'}],
    inscription: [{x: 7.4, y: 3, z: -5.7, build: addInscriptionWall}],
    mustache: [
      {on: 'axis', y: 9.4, z: 9, repeat: 'x', path: listPoints([0, 0, 0], [1.2, -0.3, -0.1], [2.2, -1.2, -0.6]), isSmooth: true, thickness: [0.9, 1.1, 0.5], color: 'accent'},
    ],
  },
});
