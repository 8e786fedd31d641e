import {createGardenCentrepiece, createMass, GREY_TILES, LIMEWASHES, listSurfaces, type Mass, type Palette} from '@veduta/painter/models/houses/parts';
import {type Builder, insetPolygon, interpolate, listPoints, sampleRange} from '@veduta/painter/models/kit';
import {addBlock, addCurvedRoof, addFinial, addGabledCurvedRoof, addGableRoof, addUplights, GOLD} from '@veduta/painter/models/parts';

const KEEP_PALETTE: Palette = {
  wall: [...LIMEWASHES, ...listSurfaces('wood', 0x484450)],
  roof: [...GREY_TILES, ...listSurfaces('tile', 0x58a08c)],
  trim: LIMEWASHES,
  accent: listSurfaces('stone', 0xa8a49c, 0xb8ac98),
};
const STOREY_RISE = 5;
const EAVES_OVERHANG = 1.25;

function addKeepStorey(builder: Builder, storey: Mass, above: Mass | undefined, gableYaw: number): void {
  const {wall, roof, trim, plan, width, depth} = storey;
  const eaves = {width: width + EAVES_OVERHANG * 2, depth: depth + EAVES_OVERHANG * 2, fascia: trim, y: STOREY_RISE - 1.1};
  addBlock(builder, wall, {plan, height: STOREY_RISE - 0.9, windows: {spacing: 1.6, storeyHeight: 3, fill: [0.4, 0.32], frame: trim}});
  if (!above) {
    addGabledCurvedRoof(builder, roof, {...eaves, height: 3.6, gable: trim});
    builder.mirrorX(() => addFinial(builder, GOLD, {height: 1.4, x: (eaves.width - eaves.depth * 0.42) / 2, y: eaves.y + 4.2}));
    return;
  }
  addCurvedRoof(builder, roof, {...eaves, height: 1.4, topWidth: above.width, topDepth: above.depth});
  addGableRoof(builder, roof, {width: 4.6, depth: (gableYaw === 0 ? depth : width) + 0.8, height: 2, wall: trim, bargeboard: trim, yaw: gableYaw, y: eaves.y + 0.5});
}

/** A castle keep of three or four storeys with alternating gables, on a curving stone base. */
export const castleKeep = createGardenCentrepiece(KEEP_PALETTE, (builder, finishes) => {
  const {random} = builder;
  const width = random.nextBetween(12, 15);
  const baseHeight = random.nextBetween(3.5, 6);
  const storeys = sampleRange(random.nextInteger(3, 4), fraction =>
    createMass(finishes, {width: interpolate(width, 6.4, fraction), depth: interpolate(width - 2, 5.2, fraction), height: STOREY_RISE}),
  );
  const {plan} = storeys[0];
  builder.addLoft({...finishes.accent, material: 'masonry'}, {plan, rings: listPoints([0, -2.6], [baseHeight * 0.45, -1.1], [baseHeight, -0.3])});
  storeys.forEach((storey, index) => builder.addAtPose({y: baseHeight + index * STOREY_RISE}, () => addKeepStorey(builder, storey, storeys.at(index + 1), (index % 2) * 90)));
  addUplights(builder, {plan: insetPolygon(plan, -1.5)});
});
