import {type Finishes, listSurfaces} from '@veduta/painter/models/houses/parts/finishes';
import {BRIGHT_CLOTHS} from '@veduta/painter/models/houses/parts/swatches';
import {addBeamEnds, addClothLine, GARDEN_LEAVES} from '@veduta/painter/models/houses/parts/wallFittings';
import {type Builder, createRectangle, createStar, listPoints, type Polygon, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {addFoliageMass} from '@veduta/painter/models/nature/foliage';
import {addCornice, addDome, addWindow, CONCRETE, DARK_IRON, DARK_OPENING, LIT_GLASS, STEEL, TERRACOTTA, TIMBER, WHITE_PAINT} from '@veduta/painter/models/parts';

const TANK_PLASTICS = listSurfaces('gloss', 0x343844, 0x2c78c8, 0xf0ece0, 0x2c78c8);
const SOLAR_GLASS: Surface = {color: 0x2c4880, material: 'gloss'};
const CANOPY_PLAN = createRectangle(1.7, 1.7);
const CANOPY_HEIGHT = 1.6;

function addPosts(builder: Builder, surface: Surface, plan: Polygon, height: number): void {
  builder.repeatAt(plan, () => builder.addBox(surface, {width: 0.11, height, depth: 0.11}));
}

/** The posts of a sitting place, and its lamp. */
function addCanopyFrame(builder: Builder): void {
  addPosts(builder, TIMBER, CANOPY_PLAN, CANOPY_HEIGHT);
  builder.addLight({radius: 3.2, intensity: 1.8, y: 1.1});
}

export function addWaterTank(builder: Builder): void {
  builder.addBox(CONCRETE, {width: 1.2, height: 0.45, depth: 1.2});
  builder.addLathe(builder.random.pickItem(TANK_PLASTICS), {profile: listPoints([0.56, 0.45], [0.56, 1.35], [0.2, 1.62])});
}

/** A staved tank with a conical lid, on a steel stand. */
export function addTimberTank(builder: Builder): void {
  addPosts(builder, DARK_IRON, createRectangle(1.1, 1.1), 1);
  builder.addCylinder(TIMBER, {radius: 0.85, height: 1.45, y: 1});
  builder.addCylinder(shadeSurface(TIMBER, 0.7), {radius: 1, topRadius: 0, height: 0.65, y: 2.45});
  builder.addTrim(() => [1.3, 1.9].forEach(y => builder.addCylinder(DARK_IRON, {radius: 0.88, height: 0.07, y})));
}

export function addSolarHeater(builder: Builder): void {
  builder.addBox(SOLAR_GLASS, {width: 1.4, height: 0.1, depth: 1.4, pitch: 32, y: 0.45});
  builder.addCylinder(STEEL, {radius: 0.28, height: 1.5, roll: 90, x: 0.75, y: 0.95, z: -0.65});
}

export function addSatelliteDish(builder: Builder): void {
  builder.addTrim(() => {
    builder.addBox(DARK_IRON, {width: 0.1, height: 0.8, depth: 0.1});
    builder.addLathe(WHITE_PAINT, {profile: listPoints([0.1, 0], [0.5, 0.18]), pitch: 50, y: 0.8});
  });
}

export function addVentilationUnit(builder: Builder): void {
  builder.addBox(STEEL, {width: 1.5, height: 0.75, depth: 1});
  builder.addTrim(() => builder.mirrorX(() => builder.addCylinder(DARK_IRON, {radius: 0.28, height: 0.05, sides: 8, x: 0.36, y: 0.75})));
}

export function addSkylight(builder: Builder): void {
  builder.addBox(WHITE_PAINT, {width: 1.6, height: 0.25, depth: 1.2});
  builder.addLoft({...LIT_GLASS, color: 0x80b4d0}, {plan: createRectangle(1.4, 1), rings: listPoints([0.25, 0], [0.65, 0.45])});
}

export function addStairHead(builder: Builder, {wall, trim, accent}: Finishes): void {
  builder.addBox(wall, {width: 1.6, height: 1.6, depth: 1.7});
  builder.addBox(trim, {width: 1.9, height: 0.14, depth: 2, y: 1.6});
  builder.addPanel(accent, {width: 0.7, height: 1.3, z: 0.85});
}

export function addRoofLaundry(builder: Builder): void {
  addPosts(builder, DARK_IRON, listPoints([-1, 0], [1, 0]), 1.35);
  addClothLine(builder, {length: 2, y: 1.3});
}

export function addPottedPlants(builder: Builder): void {
  builder.repeatAt(listPoints([-0.5, 0.4], [0.45, -0.3]), index => {
    builder.addCylinder(TERRACOTTA, {radius: 0.22, topRadius: 0.32, height: 0.45, sides: 6});
    addFoliageMass(builder, GARDEN_LEAVES.color, {radius: 0.38 + index * 0.12, y: 0.8});
  });
}

/** A slatted frame with a vine on it. */
export function addPergola(builder: Builder): void {
  addCanopyFrame(builder);
  builder.repeatAlong({length: 1.7, count: 4, includesEnds: true, y: CANOPY_HEIGHT}, () => builder.addBox(TIMBER, {width: 0.14, height: 0.1, depth: 2.1}));
  builder.repeatAt(listPoints([-0.35, -0.4], [0.45, 0.2]), () => addFoliageMass(builder, GARDEN_LEAVES.color, {radius: 0.45, scale: [1.3, 0.5, 1.3], y: CANOPY_HEIGHT + 0.15}));
}

export function addShadeCanopy(builder: Builder): void {
  addCanopyFrame(builder);
  builder.addLoft(builder.random.pickItem([...BRIGHT_CLOTHS.slice(0, 3), WHITE_PAINT]), {
    plan: CANOPY_PLAN,
    rings: listPoints([0, -0.15], [0.15, -0.15], [0.55, 0.8]),
    y: CANOPY_HEIGHT - 0.1,
  });
}

/** A carpet that lies out to air. */
export function addCarpet(builder: Builder): void {
  const [field, border] = builder.random.shuffleItems(listSurfaces('fabric', 0xc03038, 0xe8a838, 0x28589c));
  builder.addAtPose({pitch: -90}, () => {
    builder.addShape(border, {outline: createRectangle(1.5, 2)});
    builder.addShape(field, {outline: createRectangle(1.15, 1.65), layer: 2});
    builder.addShape(WHITE_PAINT, {outline: createStar(0.55, 0.35, 2), layer: 3});
  });
}

/** A wind catcher with slotted sides. */
export function addWindCatcher(builder: Builder, {wall, trim}: Finishes): void {
  const plan = createRectangle(1.6, 1.6);
  builder.addPrism(wall, {plan, height: 2.8});
  addCornice(builder, trim, {plan, height: 0.25, projection: 0.12, y: 2.8});
  builder.forEachFacade(plan, () => {
    builder.repeatAlong({length: 1.35, count: 3, y: 1.35}, () => addWindow(builder, {width: 0.26, height: 1.25, shape: 'pointed', glass: DARK_OPENING}));
    addBeamEnds(builder, TIMBER, {length: 1.6, projection: 0.3, y: 1});
  });
}

/** An open kiosk under a dome with wide eaves. */
export function addRoofKiosk(builder: Builder, {wall, trim}: Finishes): void {
  const plan = createRectangle(1.3, 1.3);
  builder.repeatAt(plan, () => builder.addBox(wall, {width: 0.22, height: 1.45, depth: 0.22}));
  builder.addLoft(wall, {plan, rings: listPoints([1.35, -0.42], [1.6, -0.08], [1.75, -0.08])});
  addDome(builder, trim, {radius: 0.78, height: 1.05, shape: 'bulbous', sides: 8, y: 1.75});
}
