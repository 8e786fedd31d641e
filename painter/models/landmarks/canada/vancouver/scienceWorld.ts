import {type Builder, createCircle, type Landmark, type Surface} from '@veduta/painter/models/kit';
import {addBalustrade, addGeodesicDome, addTowerPod, addUplights, CONCRETE, LAMP_GLASS, LIT_GLASS, type PodTier, WHITE_PAINT} from '@veduta/painter/models/parts';

const MIRROR_PANELS: Surface = {color: 0xa8bccc, material: 'metal', floodlight: 0x283070};
const WHITE_STRUTS: Surface = {color: 0xf8fafc, material: 'metal', floodlight: 0x7880d0};
const RED_STEEL: Surface = {color: 0xdc3c34, material: 'metal'};

const PIER_RADIUS = 12.4;
const SPHERE = {radius: 10, height: 17.4, y: 6.4};
const GALLERIES: PodTier[] = [
  {surface: CONCRETE, height: 0.7, radii: [PIER_RADIUS, PIER_RADIUS]},
  {surface: LIT_GLASS, height: 2.2, radii: [9.6, 9.6]},
  {surface: RED_STEEL, height: 1, radii: [10.8, 10.8]},
  {surface: WHITE_PAINT, height: 0.5, radii: [10.6, 8.6]},
  {surface: LIT_GLASS, height: 1.5, radii: [7.8, 7.8]},
  {surface: WHITE_PAINT, height: 0.7, radii: [8.4, 8]},
];

function addRedColumns(builder: Builder): void {
  builder.repeatAround({count: 14}, () => builder.mirrorX(() => builder.addBeam(RED_STEEL, {from: [0, 0.7, 11.4], to: [2.3, 3.4, 10.5], thickness: 0.32})));
}

export const scienceWorld: Landmark = {
  site: 'waterfront',
  build(builder) {
    addTowerPod(builder, WHITE_PAINT, {tiers: GALLERIES});
    addRedColumns(builder);
    addBalustrade(builder, WHITE_PAINT, {plan: createCircle(PIER_RADIUS - 0.2), thickness: 0.1, y: 0.7});
    addGeodesicDome(builder, MIRROR_PANELS, {...SPHERE, struts: WHITE_STRUTS, nodes: LAMP_GLASS});
    addUplights(builder, {plan: createCircle(PIER_RADIUS - 2, 6)});
  },
};
