import type {Finishes} from '@veduta/painter/models/houses/parts/finishes';
import type {Mass} from '@veduta/painter/models/houses/parts/mass';
import {addRoofKiosk, addWindCatcher} from '@veduta/painter/models/houses/parts/roofItems';
import {addTieredRoof} from '@veduta/painter/models/houses/parts/tieredRoof';
import {type Builder, createRectangle, insetPolygon, listPoints, type Surface} from '@veduta/painter/models/kit';
import {
  addBalustrade,
  addBand,
  addBlock,
  addCrenellations,
  addCupola,
  addDome,
  addDrum,
  addFinial,
  addHipRoof,
  addPinnacle,
  addSpire,
  addWindow,
  DARK_OPENING,
  type FinialShape,
  GOLD,
  LIT_GLASS,
  TIMBER,
} from '@veduta/painter/models/parts';

/** The width of the tower that crowns are drawn for. `addTowerCrown` scales them to any other. */
const TOWER_WIDTH = 4;
const TOWER_PLAN = createRectangle(TOWER_WIDTH, TOWER_WIDTH);

type CrownFinishes = Finishes & {finial: FinialShape};

function addCornerPinnacles(builder: Builder, surface: Surface, height: number): void {
  builder.repeatAt(insetPolygon(TOWER_PLAN, 0.2), () => addPinnacle(builder, surface, {height, radius: 0.4}));
}

/** A square stage with an open arch in each side. */
function addBellStage(builder: Builder, surface: Surface, {width, height, y = 0}: {width: number; height: number; y?: number}): void {
  const decorateFacade = (): void => addWindow(builder, {width: width * 0.42, height: height * 0.6, shape: 'round', glass: DARK_OPENING, y: height * 0.2});
  addBlock(builder, surface, {plan: createRectangle(width, width), height, cornice: surface, decorateFacade, y});
}

function addNeedleCrown(builder: Builder, {accent, finial}: CrownFinishes): void {
  builder.addLoft(accent, {plan: TOWER_PLAN, rings: listPoints([0, -0.45], [1.3, 0.7])});
  addSpire(builder, accent, {radius: 2.1, height: builder.random.nextBetween(7.5, 11), finial, y: 0.4});
}

function addStoneSpireCrown(builder: Builder, {wall, trim, finial}: CrownFinishes): void {
  addSpire(builder, wall, {radius: 2.2, height: builder.random.nextBetween(8, 11), ribs: trim, finial});
  addCornerPinnacles(builder, trim, 2.8);
}

function addPyramidCrown(builder: Builder, {roof, finial}: CrownFinishes): void {
  const height = builder.random.nextBetween(2, 4.4);
  addHipRoof(builder, roof, {width: TOWER_WIDTH, depth: TOWER_WIDTH, height, overhang: 0.6});
  addFinial(builder, GOLD, {shape: finial, height: 1.7, y: height - 0.2});
}

function addTurretedCrown(builder: Builder, {wall, accent, finial}: CrownFinishes): void {
  addSpire(builder, accent, {radius: 3, height: 7.5, sides: 4, finial});
  builder.repeatAt(TOWER_PLAN, () => {
    builder.addLathe(wall, {profile: listPoints([0.2, -1.2], [0.65, -0.4], [0.65, 1.2])});
    builder.addCylinder(accent, {radius: 0.82, topRadius: 0, height: 2.6, y: 1.2});
  });
}

function addOnionCrown(builder: Builder, {wall, accent, finial}: CrownFinishes): void {
  addCupola(builder, wall, {radius: 1.85, height: 2.2, roof: accent, shape: 'onion', finial});
}

function addBaroqueCrown(builder: Builder, {trim, accent, finial}: CrownFinishes): void {
  addDome(builder, accent, {radius: 2.6, height: 3.2, shape: 'bell', sides: 8});
  addCupola(builder, trim, {radius: 0.95, height: 2, roof: accent, shape: 'onion', finial, y: 2.4});
}

function addDomedCrown(builder: Builder, {wall, trim, accent, finial}: CrownFinishes): void {
  addCupola(builder, wall, {radius: 1.8, height: 2.4, roof: accent, shape: 'pointed', finial});
  addCornerPinnacles(builder, trim, 1.6);
}

function addStagedCrown(builder: Builder, {trim, accent, finial}: CrownFinishes): void {
  addBalustrade(builder, trim, {plan: TOWER_PLAN});
  addBellStage(builder, trim, {width: 2.8, height: 2.8});
  addDrum(builder, trim, {radius: 1.15, height: 2.1, sides: 8, glass: LIT_GLASS, y: 2.8});
  addSpire(builder, accent, {radius: 1.3, height: builder.random.nextBetween(2.5, 6), finial, y: 4.9});
}

function addBattlementCrown(builder: Builder, {wall, roof, trim}: CrownFinishes): void {
  addCrenellations(builder, wall, {plan: insetPolygon(TOWER_PLAN, -0.2), spacing: 1});
  builder.addLoft(roof, {plan: TOWER_PLAN, rings: listPoints([0, 0.3], [0.8, 1.9])});
  addCornerPinnacles(builder, trim, 2.8);
}

/** A corbelled fighting platform around a small belfry, as in Tuscany. */
function addCorbelledCrown(builder: Builder, {wall, roof, trim}: CrownFinishes): void {
  builder.addLoft(wall, {plan: TOWER_PLAN, rings: listPoints([-0.5, 0], [0.3, -0.6], [1.2, -0.6])});
  addCrenellations(builder, wall, {plan: insetPolygon(TOWER_PLAN, -0.6), y: 1.2});
  addBellStage(builder, trim, {width: 2.4, height: 3.2, y: 1.2});
  addHipRoof(builder, roof, {width: 2.4, depth: 2.4, height: 1.5, y: 4.4});
}

/** Merlons around a slim lantern, as in the Maghreb. */
function addLanternCrown(builder: Builder, {wall, accent, finial}: CrownFinishes): void {
  addBand(builder, accent, {plan: TOWER_PLAN, height: 0.7, projection: 0.05, y: -1.1});
  addCrenellations(builder, wall, {plan: insetPolygon(TOWER_PLAN, -0.15), spacing: 0.9});
  addBellStage(builder, wall, {width: 1.8, height: 3.2});
  addDome(builder, accent, {radius: 0.95, finial, y: 3.25});
}

/** A glazed timber room under wide eaves, as on Ottoman clock towers. */
function addLookoutCrown(builder: Builder, finishes: CrownFinishes): void {
  addBlock(builder, TIMBER, {plan: createRectangle(3.6, 3.6), height: 2.8, windows: {spacing: 1, shape: 'round', glass: LIT_GLASS}});
  builder.addAtPose({y: 2.8}, () => addPyramidCrown(builder, finishes));
}

function addTieredCrown(builder: Builder, finishes: CrownFinishes): void {
  const height = addTieredRoof(builder, finishes, {width: TOWER_WIDTH + 1, topWidth: 1.8, tierCount: 3, tierHeight: 1.5});
  addFinial(builder, GOLD, {shape: finishes.finial, height: 1.8, y: height - 0.2});
}

function addKioskCrown(builder: Builder, finishes: CrownFinishes): void {
  builder.addAtPose({scale: 2.3}, () => addRoofKiosk(builder, finishes));
  addFinial(builder, GOLD, {shape: finishes.finial, height: 1.6, y: 6.2});
}

function addWindCatcherCrown(builder: Builder, finishes: CrownFinishes): void {
  builder.addAtPose({scale: 2.1, y: -1.5}, () => addWindCatcher(builder, finishes));
}

const TOWER_CROWNS = {
  needle: addNeedleCrown,
  stoneSpire: addStoneSpireCrown,
  pyramid: addPyramidCrown,
  turreted: addTurretedCrown,
  onion: addOnionCrown,
  baroque: addBaroqueCrown,
  domed: addDomedCrown,
  staged: addStagedCrown,
  battlements: addBattlementCrown,
  corbelled: addCorbelledCrown,
  lantern: addLanternCrown,
  lookout: addLookoutCrown,
  tiered: addTieredCrown,
  kiosk: addKioskCrown,
  windCatcher: addWindCatcherCrown,
};

export type TowerCrown = keyof typeof TOWER_CROWNS;

/** The spire, dome or parapet on top of a square `tower`. */
export function addTowerCrown(builder: Builder, tower: Mass, crown: TowerCrown, finial: FinialShape): void {
  builder.addAtPose({scale: tower.width / TOWER_WIDTH, y: tower.height}, () => TOWER_CROWNS[crown](builder, {...tower, finial}));
}
