import {listSurfaces, type Mass} from '@veduta/painter/models/houses/parts';
import type {Builder, Pose} from '@veduta/painter/models/kit';
import {addBand, addWindowGrid, LIT_GLASS, STEEL} from '@veduta/painter/models/parts';
import {addNearShopfront} from '@veduta/painter/models/parts/shopfronts/nearShopfront';

export const TOWER_GLASSES = listSurfaces('curtainWall', 0x4890b4, 0x4478ac, 0x58a8ac, 0x78acd0);
export const LOBBY_HEIGHT = 2.5;

/** A tower's glazed ground floor, under a canopy. */
export function addLobby(builder: Builder, {trim, plan}: Mass): void {
  builder.addPrism(trim, {plan, height: LOBBY_HEIGHT});
  addBand(builder, trim, {plan, height: 0.22, projection: 0.4, y: LOBBY_HEIGHT - 0.2});
  builder.forEachFacade(plan, ({width}) => {
    builder.addByDetail('fine', {
      detailed: () => addNearShopfront(builder, width - 0.4),
      simple: () => addWindowGrid(builder, {width: width - 0.4, height: LOBBY_HEIGHT - 0.3, fill: [0.82, 0.85], glass: LIT_GLASS}),
    });
    builder.addLight({radius: 6, intensity: 1.6, y: 1.4, z: 1.6});
  });
}

/** An aerial with a warning light. */
export function addMast(builder: Builder, options: Pose & {height: number}): void {
  builder.addAtPose(options, () => {
    builder.addCylinder(STEEL, {radius: options.height * 0.05, topRadius: 0.05, height: options.height, sides: 6});
    builder.addBeacon({radius: 0.2, y: options.height});
  });
}
