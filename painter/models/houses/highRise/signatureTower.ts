import {officeTower} from '@veduta/painter/models/houses/highRise/officeTower';
import {addLobby, addMast, LOBBY_HEIGHT} from '@veduta/painter/models/houses/highRise/towerParts';
import {createGardenCentrepiece, createMass} from '@veduta/painter/models/houses/parts';
import {createCircle, createRectangle, createRoundedRectangle, listPoints} from '@veduta/painter/models/kit';
import {addGlassTower} from '@veduta/painter/models/parts';

/** A skyline's tallest building: a tapering, perhaps twisting, glass shaft on a podium. */
export const signatureTower = createGardenCentrepiece(officeTower.palette, (builder, finishes) => {
  const {random} = builder;
  const height = random.nextBetween(38, 48);
  const plan = random.pickItem([createRoundedRectangle(11, 11, 3, 3), createCircle(6.2, 12), createRectangle(11, 11, 2.4)]);
  const taper = listPoints([0, 1], [0.5, random.nextBetween(0.85, 1.05)], [1, random.nextBetween(0.45, 0.75)]);
  addLobby(builder, createMass(finishes, {width: 15, depth: 15, height: LOBBY_HEIGHT}));
  addGlassTower(builder, finishes.wall, {plan, height, taper, twist: random.pickItem([0, 0, 60]), spandrels: finishes.trim, y: LOBBY_HEIGHT});
  builder.addCylinder({color: 0x88d8f8, material: 'neon', emission: 0.7}, {radius: 2, height: 1.4, y: LOBBY_HEIGHT + height});
  addMast(builder, {height: 7, y: LOBBY_HEIGHT + height});
});
