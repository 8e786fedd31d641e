import {STOREY_HEIGHT} from '@veduta/painter/models/houses/parts/mass';
import {type Builder, shadeSurface, type Surface, toDegrees} from '@veduta/painter/models/kit';

/** Below window frames, which are on layer 1. */
const CLADDING_LAYER = 0.4;
const COURSE_HEIGHT = 0.55;
const TIMBER_WIDTH = 0.2;
const TIMBER_LAYER = 1.5;
const SILL_RAIL_HEIGHT = 0.75;

interface WallArea {
  width: number;
  height: number;
}

function addClapboards(builder: Builder, wall: Surface, {width, height}: WallArea): void {
  const joint = shadeSurface(wall, 0.84);
  for (let y = 0.4; y < height - 0.1; y += 0.42) builder.addPanel(joint, {width, height: 0.08, layer: CLADDING_LAYER, y});
}

function addBattens(builder: Builder, wall: Surface, {width, height}: WallArea): void {
  const joint = shadeSurface(wall, 0.84);
  builder.repeatAlong({length: width, spacing: 0.5}, () => builder.addPanel(joint, {width: 0.09, height, layer: CLADDING_LAYER}));
}

/** A few lighter and darker blocks in each course suggest the whole bond. */
function addMasonry(builder: Builder, wall: Surface, {width, height}: WallArea): void {
  const {random} = builder;
  const blockWidth = 0.7;
  for (let y = 0.2; y < height - COURSE_HEIGHT; y += COURSE_HEIGHT) {
    builder.repeatAlong({length: width, spacing: 2.6, y}, bay => {
      const x = random.nextBetween(-0.5, 0.5) * (bay.width - blockWidth);
      builder.addPanel(shadeSurface(wall, random.pickItem([0.86, 0.92, 1.08])), {width: blockWidth, height: 0.3, layer: CLADDING_LAYER, x});
    });
  }
}

const CLADDINGS = {clapboards: addClapboards, battens: addBattens, masonry: addMasonry};
export type Cladding = keyof typeof CLADDINGS;

/** The joints of a wall's boards or blocks, over a centred area of a facade. */
export function addCladding(builder: Builder, wall: Surface, options: WallArea & {cladding: Cladding}): void {
  builder.addTrim(() => CLADDINGS[options.cladding](builder, wall, options));
}

/** One storey of exposed framing: posts between the bays, and crossed braces under the windows. */
export function addTimberFrame(builder: Builder, timber: Surface, {length, spacing}: {length: number; spacing: number}): void {
  const member = {width: TIMBER_WIDTH, layer: TIMBER_LAYER};
  builder.addFeature(() => {
    for (const y of [0, SILL_RAIL_HEIGHT, STOREY_HEIGHT]) builder.addPanel(timber, {...member, width: length + 0.5, height: TIMBER_WIDTH, y});
    builder.repeatAlong({length, spacing, includesEnds: true}, () => builder.addPanel(timber, {...member, height: STOREY_HEIGHT}));
  });
  builder.addTrim(() =>
    builder.repeatAlong({length, spacing}, ({width}) => {
      const brace = {width: 0.14, height: Math.hypot(width, SILL_RAIL_HEIGHT), roll: toDegrees(Math.atan2(width, SILL_RAIL_HEIGHT)), x: width / 2, y: 0.1};
      builder.mirrorX(() => builder.addPanel(timber, {...member, ...brace}));
    }),
  );
}
