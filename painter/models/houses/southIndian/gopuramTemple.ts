import {createGardenCentrepiece, createMass, type Finishes, LIMEWASHES, listSurfaces, type Mass, type Palette, WARM_STONES} from '@veduta/painter/models/houses/parts';
import {type Builder, createArch, createRectangle, insetPolygon, interpolate, sampleRange} from '@veduta/painter/models/kit';
import {addBarrelRoof, addBlock, addCornice, addCupola, addFinial, addPortal, addUplights, addWindow, GOLD, LIT_GLASS} from '@veduta/painter/models/parts';

const TEMPLE_PALETTE: Palette = {wall: WARM_STONES, roof: [GOLD], trim: LIMEWASHES, accent: listSurfaces('plaster', 0xd04838)};
const TIER_SCHEMES = [
  listSurfaces('plaster', 0x58b4d0, 0xf098a0, 0xf6c850, 0x70c098),
  listSurfaces('plaster', 0xf6d078, 0xf0b858),
  listSurfaces('plaster', 0xfaf0dc, 0xf4c0a8, 0x98cce0),
];
const GATE_HEIGHT = 5.4;
const TIER_HEIGHT = 2.6;
const ENCLOSURE_HEIGHT = 3;

/** One storey of a temple tower, lined with miniature shrines. */
function addShrineTier(builder: Builder, {wall, trim, accent, plan, height}: Mass): void {
  builder.addPrism(wall, {plan, height});
  addCornice(builder, trim, {plan, height: 0.4, y: height - 0.4});
  builder.forEachFacade(plan, ({width}) => {
    builder.addFeature(() => builder.repeatAlong({length: width, spacing: 1.3}, () => builder.addExtrusion(accent, {outline: createArch({width: 0.8, height: 1.5}), depth: 0.8})));
    addWindow(builder, {width: 1, height: 1.7, glass: LIT_GLASS, frame: trim, z: 0.42});
  });
}

function addGopuram(builder: Builder, finishes: Finishes): void {
  const {random} = builder;
  const scheme = random.pickItem(TIER_SCHEMES);
  const tierCount = random.nextInteger(5, 8);
  const top = GATE_HEIGHT + tierCount * TIER_HEIGHT;
  addBlock(builder, finishes.wall, {plan: createRectangle(12, 8), height: GATE_HEIGHT, cornice: finishes.trim, piers: finishes.wall});
  addPortal(builder, finishes.trim, {width: 3.4, height: 4.6, shape: 'flat', z: 4.15});
  sampleRange(tierCount, fraction => ({width: interpolate(10.8, 5.4, fraction), depth: interpolate(6.8, 2.8, fraction), height: TIER_HEIGHT})).forEach((size, tier) => {
    const colors = {...finishes, wall: scheme[tier % scheme.length], accent: scheme[(tier + 1) % scheme.length]};
    builder.addAtPose({y: GATE_HEIGHT + tier * TIER_HEIGHT}, () => addShrineTier(builder, createMass(colors, size)));
  });
  addBarrelRoof(builder, finishes.accent, {width: 3.2, depth: 6.2, height: 2.1, ribs: GOLD, yaw: 90, y: top});
  builder.repeatAlong({length: 5.6, count: 5, y: top + 2}, () => addFinial(builder, GOLD, {height: 1.6}));
}

function buildGopuramTemple(builder: Builder, finishes: Finishes): void {
  const plan = createRectangle(builder.random.nextBetween(19, 24), 14);
  builder.addPrism(finishes.trim, {plan, holes: [insetPolygon(plan, 0.6)], height: ENCLOSURE_HEIGHT});
  builder.forEachFacade(plan, ({width}) =>
    builder.addFeature(() => builder.repeatAlong({length: width, spacing: 1.4}, bay => builder.addPanel(finishes.accent, {width: bay.width / 2, height: ENCLOSURE_HEIGHT}))),
  );
  builder.addAtPose({z: 5}, () => addGopuram(builder, finishes));
  builder.mirrorX(() => addCupola(builder, finishes.wall, {radius: 2, height: 5, roof: finishes.roof, shape: 'bulbous', x: 6.4, z: -3.4}));
  addUplights(builder, {plan});
}

/** A South Indian temple: a painted, tiered gate tower in a red-and-white striped enclosure. */
export const gopuramTemple = createGardenCentrepiece(TEMPLE_PALETTE, buildGopuramTemple, 'hindu');
