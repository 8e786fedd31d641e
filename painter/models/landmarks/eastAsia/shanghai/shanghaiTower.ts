import {
  type Builder,
  createArch,
  createRectangle,
  getCosine,
  getSine,
  type Landmark,
  liftOutline,
  listPoints,
  mirrorPolygon,
  type Point2,
  sampleRange,
  type Surface,
} from '@veduta/painter/models/kit';
import {addCornice, addGlassTower, addSpire, getTowerSection, type GlassTowerOptions} from '@veduta/painter/models/parts';

const TWISTED_GLASS: Surface = {color: 0x78b0cc, material: 'curtainWall'};
const FINANCIAL_CENTER_GLASS: Surface = {color: 0x5480b4, material: 'curtainWall'};
const JIN_MAO_GLASS: Surface = {color: 0x98a4a8, material: 'curtainWall'};
const JIN_MAO_STEEL: Surface = {color: 0xe4dcc8, material: 'metal', floodlight: 0xffd890};
const WHITE_NEON: Surface = {color: 0xe8f4ff, material: 'neon', emission: 0.7};
const BLUE_NEON: Surface = {color: 0x98c4ff, material: 'neon', emission: 0.8};

/** A rounded triangle with a notch at its first point. */
const TWISTED_PLAN = sampleRange(24, (_fraction, index): Point2 => {
  const angle = index * 15;
  const radius = index === 0 ? 4.4 : 6.2 + 0.65 * getCosine(angle * 3);
  return [radius * getSine(angle), radius * getCosine(angle)];
});
const TWISTED_TOWER: GlassTowerOptions = {plan: TWISTED_PLAN, height: 70, taper: listPoints([0, 1], [1, 0.56]), twist: 120, roofSlope: 0.5, spacing: 3, litFraction: 0.2};
/** Jin Mao's sections shorten towards the top, like the storeys of a pagoda. */
const JIN_MAO_LEVELS = [0, 9, 16.5, 22.5, 27.3, 31, 33.8, 36, 37.6];

function addTwistedTower(builder: Builder): void {
  const sections = sampleRange(19, fraction => getTowerSection(TWISTED_TOWER, fraction));
  addGlassTower(builder, TWISTED_GLASS, TWISTED_TOWER);
  builder.addFeature(() => {
    for (const corner of [1, TWISTED_PLAN.length - 1]) builder.addWire(WHITE_NEON, {path: sections.map(section => section[corner]), thickness: 0.4});
    for (let index = 2; index < sections.length; index += 2) builder.addWire(WHITE_NEON, {path: sections[index], thickness: 0.22, isClosed: true});
  });
  builder.addBeacon({y: TWISTED_TOWER.height + 0.6});
}

/** Two arcs pare a square prism down to a blade, which a trapezoid pierces. */
function addWorldFinancialCenter(builder: Builder): void {
  const halfWidth = 5.2;
  const height = 47;
  const aperture = mirrorPolygon(listPoints([2.5, 1], [3.5, 6]));
  function createPlan(fraction: number): Point2[] {
    const cut = 0.1 + 4.1 * fraction ** 1.8;
    return mirrorPolygon(listPoints([cut, halfWidth - cut], [halfWidth, 0], [cut, cut - halfWidth]));
  }
  addGlassTower(builder, FINANCIAL_CENTER_GLASS, {plan: createPlan, height, spacing: 2, litFraction: 0.15, cornerPosts: BLUE_NEON});
  builder.addExtrusion(FINANCIAL_CENTER_GLASS, {outline: createArch({width: halfWidth * 2, height: 7.6, shape: 'flat'}), holes: [aperture], depth: 1.3, y: height});
  builder.addWire(BLUE_NEON, {path: liftOutline(aperture, 0.65), thickness: 0.36, isClosed: true, y: height});
  builder.addWire(BLUE_NEON, {path: liftOutline(createArch({width: halfWidth * 2, height: 7.6, shape: 'flat'}), 0.5), thickness: 0.45, y: height});
}

function addJinMaoTower(builder: Builder): void {
  JIN_MAO_LEVELS.slice(1).forEach((top, index) => {
    const width = 7.4 - index * 0.2 - index ** 2 * 0.045;
    const plan = createRectangle(width, width, width * 0.16);
    const y = JIN_MAO_LEVELS[index];
    addGlassTower(builder, JIN_MAO_GLASS, {plan, height: top - y, mullions: JIN_MAO_STEEL, y});
    addCornice(builder, JIN_MAO_STEEL, {plan, height: 0.8, projection: 0.5, y: top - 0.7});
  });
  addSpire(builder, JIN_MAO_STEEL, {radius: 1.2, height: 8, pinnacles: JIN_MAO_STEEL, y: Math.max(...JIN_MAO_LEVELS)});
}

/** The tower with its two neighbours in Lujiazui, which are always pictured together. */
export const shanghaiTower: Landmark = {
  site: 'ground',
  apron: 'plaza',
  yaws: [0],
  build(builder) {
    builder.addAtPose({x: 9.5, z: -3, yaw: -25}, () => addTwistedTower(builder));
    builder.addAtPose({x: -2.6, z: -1, yaw: 22}, () => addWorldFinancialCenter(builder));
    builder.addAtPose({x: -12, z: 4}, () => addJinMaoTower(builder));
  },
};
