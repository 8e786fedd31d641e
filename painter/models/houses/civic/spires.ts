import {addCornerOrnaments} from '@veduta/painter/models/houses/civic/blocks';
import type {CivicScheme} from '@veduta/painter/models/houses/civic/scheme';
import {addEntablature, addOpenStage, addStorey, ENTABLATURE_HEIGHT} from '@veduta/painter/models/houses/civic/storeys';
import {addCivicDoor, addCivicWalls, addTowerCrown, createMass, type TowerCrown} from '@veduta/painter/models/houses/parts';
import {type Builder, createArch, createCircle, createRectangle, createTriangle, insetPolygon, liftOutline, listPoints, type Pose} from '@veduta/painter/models/kit';
import {addBalcony, addBalustrade, addBand, addCornice, addCupola, addCurvedRoof, addDome, addDormer, addFinial, addPeristyle, addWindow, GOLD} from '@veduta/painter/models/parts';

/** Clock towers and lanterns are modeled at these widths, and scaled by their pose. */
const TOWER_WIDTH = 4.8;
const LANTERN_WIDTH = 8;
const TOWER_BASE_HEIGHT = 5.4;
const CLOCK_STAGE = {width: 5.4, height: 4.6};
const BELFRY = {width: 3.7, height: 3.8};
const SHAFT_STAGE_HEIGHT = 4.4;
/** Where towers end in one of these, a lantern is a dome. */
const DOMED_CROWNS: readonly TowerCrown[] = ['domed', 'pyramid', 'turreted'];

/** Tall, sunken channels between ribs. */
function addFlutedShaft(builder: Builder, scheme: CivicScheme, height: number): void {
  const plan = createRectangle(TOWER_WIDTH, TOWER_WIDTH);
  const arcadeHeight = 3.2;
  addStorey(builder, scheme, {plan, height: height - arcadeHeight, spacing: 1.35, finish: 'louvered'});
  addStorey(builder, scheme, {plan, height: arcadeHeight, spacing: 1.35, y: height - arcadeHeight});
}

/** Stages whose openings multiply upward, as on a campanile. */
function addStagedShaft(builder: Builder, scheme: CivicScheme, height: number): void {
  const plan = createRectangle(TOWER_WIDTH, TOWER_WIDTH);
  const stageCount = Math.max(2, Math.round(height / SHAFT_STAGE_HEIGHT));
  const stageHeight = height / stageCount;
  for (let stage = 0; stage < stageCount; stage++) {
    const bayCount = Math.max(1, 3 + stage + 1 - stageCount);
    addStorey(builder, scheme, {plan, height: stageHeight, spacing: (TOWER_WIDTH - 0.7) / bayCount, y: stage * stageHeight});
  }
}

/** Bands of trim, with a balcony and a slit window on each side. */
function addBandedShaft(builder: Builder, scheme: CivicScheme, height: number): void {
  const {wall, trim, recess, arch} = scheme;
  const plan = createRectangle(TOWER_WIDTH, TOWER_WIDTH);
  const galleryBottom = height - SHAFT_STAGE_HEIGHT;
  builder.addPrism(wall, {plan, height: galleryBottom});
  for (let y = 0.9; y < galleryBottom - 0.5; y += 1.5) addBand(builder, trim, {plan, height: 0.4, projection: 0.02, y});
  builder.forEachFacade(plan, () => {
    addWindow(builder, {width: 1.1, height: Math.min(3.4, galleryBottom - 2), shape: arch, glass: recess, frame: trim, y: Math.max(1, galleryBottom - 4.4), z: 0.04});
    builder.addFeature(() => addBalcony(builder, trim, {width: 3.4, depth: 0.8, railing: trim, y: galleryBottom + 0.2}));
  });
  addStorey(builder, scheme, {plan, height: SHAFT_STAGE_HEIGHT, spacing: 2, y: galleryBottom});
}

function addClockHood(builder: Builder, {roofline, wall, trim}: CivicScheme): void {
  const outline = roofline === 'steep' ? createTriangle(3.8, 2.6) : createArch({width: 3.4, height: 1.2, shape: 'segmental'});
  builder.addExtrusion(wall, {outline, depth: 0.5, z: 0.1});
  builder.addWire(trim, {path: liftOutline(outline, 0.2), thickness: 0.24, depth: 0.6});
}

function addClockStage(builder: Builder, scheme: CivicScheme): void {
  const {wall, trim, inlay, roof, roofline} = scheme;
  const {width, height} = CLOCK_STAGE;
  const plan = createRectangle(width, width);
  builder.addPrism(wall, {plan, height});
  builder.addFeature(() => builder.repeatAt(insetPolygon(plan, 0.15), () => builder.addCylinder(trim, {radius: 0.42, height, sides: 8})));
  builder.forEachFacade(plan, () => {
    builder.addFeature(() => builder.addPanel(inlay, {width: width - 1.3, height: height - 0.8, y: 0.25}));
    builder.addClock({radius: 1.6, y: height / 2 - 0.1, z: 0.1});
    if (roofline === 'steep' || roofline === 'balustraded') builder.addFeature(() => builder.addAtPose({y: height + 0.1}, () => addClockHood(builder, scheme)));
  });
  addCornice(builder, trim, {plan, projection: roofline === 'terraced' ? 0.9 : 0.45, y: height - 0.4});
  if (roofline === 'tiered')
    addCurvedRoof(builder, roof, {width: width + 2.6, depth: width + 2.6, height: 1.2, topWidth: BELFRY.width, topDepth: BELFRY.width, fascia: trim, y: height});
  else addCornerOrnaments(builder, scheme, {plan: insetPolygon(plan, 0.1), y: height});
}

/** A large clock on a stage that overhangs the shaft, under an open belfry. */
function addCorbelledHead(builder: Builder, scheme: CivicScheme): void {
  const isTiered = scheme.roofline === 'tiered';
  const belfry = createMass(scheme, {...BELFRY, depth: BELFRY.width});
  addClockStage(builder, scheme);
  builder.addAtPose({y: CLOCK_STAGE.height + (isTiered ? 0.8 : 0)}, () => {
    addOpenStage(builder, scheme, {plan: belfry.plan, height: belfry.height, archCount: 2});
    if (isTiered) builder.addAtPose({y: belfry.height}, () => addTieredSpire(builder, scheme, BELFRY.width, 2));
    else addTowerCrown(builder, belfry, scheme.crown, 'spike');
  });
}

/** A balustraded gallery around a tall, octagonal belfry, under an octagonal clock stage. */
function addOctagonalHead(builder: Builder, scheme: CivicScheme): void {
  const {trim, inlay, crown} = scheme;
  const gallery = createRectangle(TOWER_WIDTH + 0.8, TOWER_WIDTH + 0.8);
  const belfryHeight = 4.8;
  const clockStage = createMass(scheme, {width: 3.5, depth: 3.5, height: 3.2});
  const plan = createRectangle(4, 4, 0.7);
  addBalustrade(builder, trim, {plan: gallery});
  addCornerOrnaments(builder, scheme, {plan: insetPolygon(gallery, 0.2)});
  addOpenStage(builder, scheme, {plan: createCircle(2.4, 8), height: belfryHeight, archCount: 1});
  builder.addAtPose({y: belfryHeight}, () => {
    builder.addPrism(inlay, {plan, height: clockStage.height});
    builder.repeatAround({count: 4, radius: 2}, () => builder.addClock({radius: 1.05, y: 1.5, z: 0.1}));
    addCornice(builder, trim, {plan, y: clockStage.height - 0.45});
    addTowerCrown(builder, clockStage, crown, 'spike');
  });
}

/** A wide bell chamber, and a narrower clock stage behind its balustrade. */
function addSetbackHead(builder: Builder, scheme: CivicScheme): void {
  const {trim, crown} = scheme;
  const chamber = createMass(scheme, {width: TOWER_WIDTH + 0.2, depth: TOWER_WIDTH + 0.2, height: 4.2});
  const clockStage = createMass(scheme, {width: 3.6, depth: 3.6, height: 4.4});
  addOpenStage(builder, scheme, {plan: chamber.plan, height: chamber.height, archCount: 3});
  builder.addAtPose({y: chamber.height + 0.2}, () => {
    addBalustrade(builder, trim, {plan: insetPolygon(chamber.plan, -0.2)});
    addCornerOrnaments(builder, scheme, {plan: chamber.plan, scale: 0.95});
    addCivicWalls(builder, clockStage, () => builder.addClock({radius: 1.1, y: 2.4, z: 0.1}));
    addTowerCrown(builder, clockStage, crown, 'spike');
  });
}

/** A base, one of three shafts, one of three heads and the region's crown. `shaftTop` is the height of the frieze under the head. */
export function addClockTower(builder: Builder, scheme: CivicScheme, options: Pose & {shaftTop: number}): void {
  const {shaftTop} = options;
  const {base, trim} = scheme;
  const basePlan = createRectangle(TOWER_WIDTH + 0.7, TOWER_WIDTH + 0.7);
  const addShaft = builder.random.pickItem([addFlutedShaft, addStagedShaft, addBandedShaft]);
  const addHead = scheme.roofline === 'tiered' ? addCorbelledHead : builder.random.pickItem([addCorbelledHead, addOctagonalHead, addSetbackHead]);

  builder.addAtPose(options, () => {
    builder.addLoft(base, {plan: basePlan, rings: listPoints([0, -0.3], [0.8, -0.3], [1, 0], [TOWER_BASE_HEIGHT, 0])});
    addCornice(builder, trim, {plan: basePlan, y: TOWER_BASE_HEIGHT - 0.4});
    builder.forEachFacade(basePlan, () => addCivicDoor(builder, scheme, {z: 0.3}));
    builder.addAtPose({y: TOWER_BASE_HEIGHT}, () => addShaft(builder, scheme, shaftTop - TOWER_BASE_HEIGHT));
    addEntablature(builder, scheme, {plan: createRectangle(TOWER_WIDTH + 0.2, TOWER_WIDTH + 0.2), y: shaftTop});
    builder.addAtPose({y: shaftTop + ENTABLATURE_HEIGHT}, () => addHead(builder, scheme));
    builder.addLight({radius: 14, intensity: 1, x: -4, y: shaftTop - 4, z: 6});
  });
}

/** Curved roofs that diminish to a gilt spire, over a stage of this `width`. */
function addTieredSpire(builder: Builder, scheme: CivicScheme, width: number, tierCount: number): void {
  const {roof, trim} = scheme;
  const eaves = {width: width * 1.25 + 1.4, depth: width * 1.25 + 1.4, fascia: trim};
  if (tierCount === 1) {
    addCurvedRoof(builder, roof, {...eaves, height: width * 0.9});
    addFinial(builder, GOLD, {height: 4, y: width * 0.75});
    return;
  }
  const upperWidth = width * 0.7;
  const rise = width * 0.22;
  const height = 1 + upperWidth * 0.36;
  addCurvedRoof(builder, roof, {...eaves, height: rise, topWidth: upperWidth, topDepth: upperWidth});
  builder.addAtPose({y: rise - 0.1}, () => {
    addOpenStage(builder, scheme, {plan: createRectangle(upperWidth, upperWidth), height, archCount: upperWidth > 3 ? 3 : 2});
    builder.addAtPose({y: height}, () => addTieredSpire(builder, scheme, upperWidth, tierCount - 1));
  });
}

/** Open octagonal galleries under wide eaves. A large dome would pass for a mosque. */
function addBelvedere(builder: Builder, scheme: CivicScheme): void {
  const {trim, accent, dome = 'pointed'} = scheme;
  const tierHeight = 4.3;
  const radii = [3.6, 2.8, 2];
  radii.forEach((radius, tier) =>
    builder.addAtPose({y: tier * tierHeight}, () => {
      const plan = createCircle(radius, 8);
      addOpenStage(builder, scheme, {plan, height: tierHeight - 0.5, archCount: 1});
      builder.addLoft(accent, {plan, rings: listPoints([tierHeight - 0.7, -1], [tierHeight - 0.55, -1], [tierHeight, 0])});
      if (tier < radii.length - 1) addBalustrade(builder, trim, {plan, y: tierHeight});
    }),
  );
  addDome(builder, accent, {radius: 2, shape: dome, ribs: trim, finial: 'spike', y: radii.length * tierHeight});
}

/** A ribbed dome with dormers and a lantern, on a colonnaded drum. */
function addCrowningDome(builder: Builder, scheme: CivicScheme): void {
  const {trim, accent, roofline} = scheme;
  const radius = 3.2;
  const drumHeight = 4.8;
  const domeBottom = drumHeight + ENTABLATURE_HEIGHT + 0.6;
  const domeHeight = builder.random.nextBetween(4.4, 5.6);
  const isColonnaded = builder.random.nextBoolean(roofline === 'steep' ? 0.3 : 0.7);
  const plan = createCircle(isColonnaded ? radius - 0.2 : radius + 0.3, 8);

  addStorey(builder, scheme, {plan, height: drumHeight + 0.6});
  if (isColonnaded) {
    addPeristyle(builder, trim, {plan: createCircle(radius + 0.45, 16), height: drumHeight - 0.2, columnRadius: 0.22, spacing: 2});
    addBalustrade(builder, trim, {plan: createCircle(radius + 0.6, 16), y: drumHeight - 0.2});
  }
  addEntablature(builder, scheme, {plan, y: drumHeight + 0.6});
  addDome(builder, accent, {radius, height: domeHeight, shape: 'pointed', sides: isColonnaded ? 16 : 8, ribs: trim, ribCount: 8, y: domeBottom});
  builder.repeatAround({count: 8, radius: radius * 0.96, y: domeBottom + 0.2}, () => addDormer(builder, trim, {scale: 1.1}));
  addCupola(builder, trim, {radius: 0.95, height: 2.6, roof: accent, shape: 'bell', glass: scheme.recess, y: domeBottom + domeHeight - 0.7});
}

/** A stage of paired windows and an open one, under the crown of the region's towers. */
function addCrownedLantern(builder: Builder, scheme: CivicScheme): void {
  const stage = createMass(scheme, {width: 5.8, depth: 5.8, height: 4.8});
  const belfry = createMass(scheme, {width: 4, depth: 4, height: 3.6});
  addStorey(builder, scheme, {plan: stage.plan, height: stage.height});
  addEntablature(builder, scheme, {plan: stage.plan, y: stage.height});
  builder.addAtPose({y: stage.height + ENTABLATURE_HEIGHT}, () => {
    addCornerOrnaments(builder, scheme, {plan: stage.plan});
    addOpenStage(builder, scheme, {plan: belfry.plan, height: belfry.height, archCount: 2});
    addTowerCrown(builder, belfry, scheme.crown, 'spike');
  });
}

/** A square stage that rises through the roofs to `stageTop`, under the region's dome, crown, belvedere or tiered spire. */
export function addLanternTower(builder: Builder, scheme: CivicScheme, options: Pose & {stageTop: number}): void {
  const {stageTop} = options;
  const {wall, trim, roofline, crown} = scheme;
  const plan = createRectangle(LANTERN_WIDTH, LANTERN_WIDTH);
  const atticHeight = 3.2;
  const atticBottom = stageTop - ENTABLATURE_HEIGHT - atticHeight;
  builder.addAtPose(options, () => {
    builder.addPrism(wall, {plan, height: atticBottom});
    addStorey(builder, scheme, {plan, height: atticHeight, spacing: 1.5, y: atticBottom});
    addEntablature(builder, scheme, {plan, y: stageTop - ENTABLATURE_HEIGHT});
    builder.addAtPose({y: stageTop}, () => {
      builder.addLight({radius: 14, intensity: 1, x: -5, y: 1, z: 7});
      if (roofline === 'tiered') {
        addTieredSpire(builder, scheme, LANTERN_WIDTH, 3);
        return;
      }
      addBalustrade(builder, trim, {plan: insetPolygon(plan, -0.2)});
      addCornerOrnaments(builder, scheme, {plan: insetPolygon(plan, 0.1)});
      if (crown === 'kiosk' || (roofline === 'terraced' && crown !== 'lantern')) addBelvedere(builder, scheme);
      else if (DOMED_CROWNS.includes(crown)) addCrowningDome(builder, scheme);
      else addCrownedLantern(builder, scheme);
    });
  });
}
