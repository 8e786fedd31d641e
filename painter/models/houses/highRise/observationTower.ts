import {officeTower} from '@veduta/painter/models/houses/highRise/officeTower';
import {addLobby, addMast, LOBBY_HEIGHT} from '@veduta/painter/models/houses/highRise/towerParts';
import {createGardenCentrepiece, createMass, listSurfaces} from '@veduta/painter/models/houses/parts';
import {listPoints} from '@veduta/painter/models/kit';
import {LIT_GLASS} from '@veduta/painter/models/parts';

/** A concrete television tower with one or two glazed decks. */
export const observationTower = createGardenCentrepiece({...officeTower.palette, accent: listSurfaces('gloss', 0xd84840, 0x3880c8, 0xe8b030)}, (builder, finishes) => {
  const {random} = builder;
  const {trim, accent} = finishes;
  const height = random.nextBetween(28, 38);
  const deckRadii = [random.nextBetween(4.4, 5.8), 3.2].slice(0, random.nextInteger(1, 2));
  addLobby(builder, createMass(finishes, {width: 12, depth: 12, height: LOBBY_HEIGHT}));
  builder.addLathe(trim, {profile: listPoints([3.6, LOBBY_HEIGHT], [2, height * 0.3], [1.3, height + 7])});
  deckRadii.forEach((radius, index) =>
    builder.addAtPose({y: height - 3 + index * 6}, () => {
      builder.addCylinder(trim, {radius: 1.5, topRadius: radius, height: 2});
      builder.addCylinder(LIT_GLASS, {radius: radius - 0.2, height: 1.7, y: 2});
      builder.addCylinder(accent, {radius: radius + 0.2, topRadius: 1.4, height: 1.2, y: 3.7});
    }),
  );
  addMast(builder, {height: 9, y: height + 7});
});
