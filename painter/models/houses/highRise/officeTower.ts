import {addLobby, addMast, LOBBY_HEIGHT, TOWER_GLASSES} from '@veduta/painter/models/houses/highRise/towerParts';
import {addFlatRoof, addVentilationUnit, createMass, FELT_DECKS, type HouseType, listSurfaces, STOREY_HEIGHT} from '@veduta/painter/models/houses/parts';
import {createRectangle} from '@veduta/painter/models/kit';
import {addGlassTower, STEEL} from '@veduta/painter/models/parts';

const MIN_STOREYS_FOR_MAST = 10;

/** A curtain-walled office tower, square or chamfered, with a slanted top or a plant room. */
export const officeTower: HouseType = {
  palette: {wall: TOWER_GLASSES, roof: FELT_DECKS, trim: listSurfaces('concrete', 0xe8ecf0, 0xd0dce4), accent: [STEEL]},
  build(builder, house) {
    const {random} = builder;
    const {wall, trim, width, depth, height, storeys} = house;
    const plan = createRectangle(width - 0.4, depth - 0.4, random.pickItem([0, 0, 1.3]));
    const isSlanted = random.nextBoolean(0.3);
    const framing = random.pickItem([{spandrels: trim}, {mullions: trim}]);
    addLobby(builder, house);
    addGlassTower(builder, wall, {...framing, plan, height: height - LOBBY_HEIGHT, storeyHeight: STOREY_HEIGHT, roofSlope: isSlanted ? -0.4 : 0, y: LOBBY_HEIGHT});
    if (isSlanted) {
      builder.addBox(trim, {width: width * 0.4, height: 2.2, depth: depth * 0.5, x: width * 0.1, y: height - 1.2});
      return;
    }
    const plantRoom = createMass({...house, wall: trim}, {width: width * 0.62, depth: depth * 0.62, height: 1});
    builder.addAtPose({y: height}, () => {
      builder.addPrism(trim, {plan: plantRoom.plan, height: plantRoom.height});
      addFlatRoof(builder, plantRoom, {items: [addVentilationUnit]});
      if (storeys >= MIN_STOREYS_FOR_MAST) addMast(builder, {height: 3.6, x: -1, y: 1, z: -1});
    });
  },
};
