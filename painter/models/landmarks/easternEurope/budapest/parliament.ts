import {type Builder, createCircle, createRectangle, type Facade, insetPolygon, type Landmark, listPoints, type Surface} from '@veduta/painter/models/kit';
import {
  addBalustrade,
  addBand,
  addDome,
  addGothicStage,
  addPinnacledButtress,
  addRange,
  addSpire,
  addTurret,
  addUplights,
  addWindow,
  DARK_OPENING,
  type GothicStyle,
  LIT_GLASS,
  MARBLE,
} from '@veduta/painter/models/parts';

const WHITE_LIMESTONE: Surface = {color: 0xf0e4cc, material: 'stone'};
const BURGUNDY_ROOF: Surface = {color: 0xa04c44, material: 'roof', floodlight: 0xa07850};
const GOTHIC: GothicStyle = {trim: MARBLE, glass: LIT_GLASS};

const RIVER_WING = {width: 43, depth: 8, height: 8.4, roofHeight: 3.2};
const CENTRAL_WING = {width: 10, depth: 14, height: 10.4, roofHeight: 3.6};
const END_PAVILION = {width: 4.6, depth: 10.4, height: 9.4, roofHeight: 4.6};
const END_PAVILION_X = 20;
const CHAMBER = {width: 7, depth: 6, height: 14, x: 12.2};
const DRUM = {radius: 4.9, sides: 16, top: 22};
const DOME_HEIGHT = 8.4;

/** A wing with an arcade below, lancets above and a pinnacle between every two bays. */
function addWing(builder: Builder, size: typeof RIVER_WING): void {
  const decorateFacade = ({width}: Facade): void => {
    const bays = {length: width, spacing: 1.6};
    builder.repeatAlong(bays, bay => {
      addWindow(builder, {width: bay.width * 0.58, height: 2.3, shape: 'pointed', glass: DARK_OPENING, y: 1});
      addWindow(builder, {width: bay.width * 0.5, height: size.height - 5.4, shape: 'pointed', glass: LIT_GLASS, y: 4.3});
    });
    builder.addFeature(() => builder.repeatAlong({...bays, includesEnds: true}, () => addPinnacledButtress(builder, MARBLE, {width: 0.48, height: size.height})));
  };
  addRange(builder, WHITE_LIMESTONE, {...size, roof: BURGUNDY_ROOF, cornice: MARBLE, isHipped: true, decorateFacade});
  addBand(builder, MARBLE, {plan: createRectangle(size.width, size.depth), y: 3.6});
}

/** Each of the two debating chambers rises above the roofs between four turrets. */
function addChamber(builder: Builder): void {
  const {width, depth, height} = CHAMBER;
  const plan = createRectangle(width, depth);
  addGothicStage(builder, WHITE_LIMESTONE, {...GOTHIC, plan, height: height - RIVER_WING.height, spacing: 1.4, buttressWidth: 1.25, y: RIVER_WING.height});
  builder.addLoft(BURGUNDY_ROOF, {plan, rings: listPoints([height, 0.2], [height + 4, 2.2])});
  addBalustrade(builder, BURGUNDY_ROOF, {plan: insetPolygon(plan, 2.2), thickness: 0.1, y: height + 4});
}

function addCentralDome(builder: Builder): void {
  const {radius, sides, top} = DRUM;
  const stage = {...GOTHIC, spacing: 3, buttressWidth: 0.6};
  addGothicStage(builder, WHITE_LIMESTONE, {...stage, plan: createCircle(radius + 1, sides), height: 6, y: top - 12});
  addGothicStage(builder, WHITE_LIMESTONE, {...stage, plan: createCircle(radius, sides), height: 6, hasGables: true, y: top - 6});
  addDome(builder, BURGUNDY_ROOF, {radius: radius - 0.1, height: DOME_HEIGHT, shape: 'pointed', sides, ribs: MARBLE, y: top});
  addTurret(builder, MARBLE, {radius: 0.8, height: 2.8, capHeight: 5.6, roof: BURGUNDY_ROOF, finial: 'spike', y: top + DOME_HEIGHT - 0.8});
}

function addRiverSpire(builder: Builder): void {
  const stage = {...GOTHIC, plan: createRectangle(2, 2), spacing: 2, buttressWidth: 0.55};
  addGothicStage(builder, WHITE_LIMESTONE, {...stage, height: 11});
  addGothicStage(builder, WHITE_LIMESTONE, {...stage, height: 6, hasGables: true, y: 11});
  addSpire(builder, MARBLE, {radius: 1.2, height: 7.5, finial: 'spike', y: 17});
}

export const parliament: Landmark = {
  site: 'waterfront',
  floodlight: 0xe0a048,
  maxHiddenFraction: 0.1,
  build(builder) {
    addWing(builder, RIVER_WING);
    addWing(builder, CENTRAL_WING);
    addCentralDome(builder);
    builder.mirrorX(() => {
      builder.addAtPose({x: END_PAVILION_X}, () => addWing(builder, END_PAVILION));
      builder.addAtPose({x: CHAMBER.x}, () => addChamber(builder));
      builder.addAtPose({x: CENTRAL_WING.width / 2 + 0.8, z: CENTRAL_WING.depth / 2 - 0.8}, () => addRiverSpire(builder));
    });
    addUplights(builder, {plan: createRectangle(RIVER_WING.width, CENTRAL_WING.depth - 2)});
  },
};
