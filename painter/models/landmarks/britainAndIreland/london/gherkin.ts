import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';
import {type Palette} from '@veduta/painter/models/archetypes/palette';
import {type Builder, getCosine, getSine, type Point3, smoothCurve} from '@veduta/painter/models/kit';

const PROFILE = listPoints([6.5, 0], [7.4, 8], [7.7, 16], [7.2, 25], [5.8, 33], [3.4, 40]);
const HELIX_DEGREES_PER_UNIT = 5;

/** Two members of the diagrid, which wind up the tower in opposite directions. */
function addHelices(builder: Builder, {trim}: Palette): void {
  const path = smoothCurve(PROFILE).map(([radius, y]): Point3 => [radius * getSine(y * HELIX_DEGREES_PER_UNIT), y, radius * getCosine(y * HELIX_DEGREES_PER_UNIT)]);
  builder.addTrim(() => builder.mirrorX(() => builder.addWire(trim, {path, thickness: 0.2})));
}

export const gherkin = createBuilding({
  floodlight: 0,
  apron: 'round',
  palette: {wall: 0x8cb8d0, accent: 0x2c4c6c, glass: 0x5c8cac, trim: 0xe8eef0, material: 'gloss'},
  volumes: {
    tower: [
      {size: 13, sides: 18, height: 3, facade: 'diagrid', rows: 1},
      {profile: PROFILE, isSmooth: true, pattern: 'spiral', stripeCount: 6},
      {size: 6.8, plan: 'round', height: 0, roof: {type: 'pointedDome', height: 4, color: 'glass', ribs: 'trim'}},
    ],
    diagrid: [{y: 3, repeat: 18, build: addHelices}],
  },
});
