import {type Builder, createRectangle, type FlagPattern, insetPolygon, type Landmark, listPoints, shadeSurface, smoothCurve, type Surface} from '@veduta/painter/models/kit';
import {addBlock, addFlagpole, addPodium, addUplights, addWindowGrid, GOLD, GRANITE, LAWN, LIT_GLASS, MARBLE, PALE_STONE} from '@veduta/painter/models/parts';

const OBELISK_MARBLE: Surface = {...MARBLE, floodlight: 0xf0f0ff};
/** After dark the cup is red under the white obelisk, in the national colours. */
const CUP_MARBLE: Surface = {...MARBLE, floodlight: 0xff6058};
const FLAME_GOLD: Surface = {color: 0xffbc28, material: 'neon', emission: 0.9};
const FLOWER_BED: Surface = {color: 0xe04848, material: 'foliage'};
const INDONESIAN_FLAG: FlagPattern = [[0xe02830], [0xffffff]];

const TERRACE = {width: 23, height: 1.4};
const CUP = {width: 22, top: 12};
const OBELISK = {width: 5.4, taper: 1.15, top: 58};

/** The cup is a rice mortar, and the obelisk is its pestle. */
function addCup(builder: Builder): void {
  const plan = createRectangle(CUP.width, CUP.width);
  const flare = smoothCurve(listPoints([TERRACE.height, 5.4], [5, 6], [8.4, 4], [CUP.top - 1.4, 0]), 3);
  builder.addLoft(CUP_MARBLE, {plan, rings: [...flare, [CUP.top, 0]]});
  builder.addPrism(CUP_MARBLE, {plan, holes: [insetPolygon(plan, 0.6)], height: 0.6, y: CUP.top});
  builder.addFeature(() => {
    for (const inset of [1.4, 4.4]) builder.addPrism(GRANITE, {plan: insetPolygon(plan, inset), holes: [insetPolygon(plan, inset + 2)], height: 0.06, y: CUP.top});
  });
  builder.forEachFacade(plan, ({width}) => addWindowGrid(builder, {width, height: 1.6, spacing: 1.6, fill: [0.86, 0.66], glass: shadeSurface(CUP_MARBLE, 0.9), y: CUP.top - 1.2}));
  addUplights(builder, {plan: createRectangle(7, 7), color: 0xffffff, y: CUP.top});
}

function addViewingDeck(builder: Builder): void {
  const plan = createRectangle(6, 6);
  builder.addLoft(OBELISK_MARBLE, {plan, rings: listPoints([-1.6, 1.45], [0, 0], [0.7, 0])});
  addBlock(builder, OBELISK_MARBLE, {plan: insetPolygon(plan, 0.9), height: 1.8, windows: {spacing: 0.9, fill: [0.8, 0.9], glass: LIT_GLASS}, y: 0.7});
  builder.addLoft(OBELISK_MARBLE, {plan, rings: listPoints([2.2, 0.9], [2.6, 0.5], [2.9, 0.5])});
}

/** Gilded tongues that twist around a taller one. */
function addFlame(builder: Builder): void {
  const tongue = smoothCurve(listPoints([0, 0.6, 0.5], [0.4, 2, 1.3], [-0.3, 3.4, 1.1], [0.2, 5, 1]), 3);
  builder.addCylinder(GOLD, {radius: 1.2, topRadius: 1.9, height: 0.9});
  builder.addTube(FLAME_GOLD, {path: smoothCurve(listPoints([0, 0.6, 0], [0.2, 3, 0], [-0.3, 5.2, 0], [0.3, 7.6, 0]), 3), radii: [1, 1.4, 0.8, 0.04]});
  builder.repeatAround({count: 7}, index => builder.addTube(index % 2 === 0 ? GOLD : FLAME_GOLD, {path: tongue, radii: [0.5, 0.75, 0.5, 0.04]}));
}

export const nationalMonument: Landmark = {
  site: 'ground',
  apron: 'garden',
  maxHiddenFraction: 0.05,
  build(builder) {
    addPodium(builder, PALE_STONE, {plan: createRectangle(TERRACE.width, TERRACE.width), height: TERRACE.height});
    builder.repeatAround({count: 4, radius: 9.6, y: TERRACE.height}, () =>
      builder.mirrorX(() => {
        builder.addBox(LAWN, {width: 6, height: 0.2, depth: 2.8, x: 5});
        builder.addBox(FLOWER_BED, {width: 4.6, height: 0.4, depth: 1.2, x: 5});
      }),
    );
    builder.repeatAt(createRectangle(25, 25), () => addFlagpole(builder, {height: 7, pattern: INDONESIAN_FLAG}));
    addCup(builder);
    builder.addLoft(OBELISK_MARBLE, {plan: createRectangle(OBELISK.width, OBELISK.width), rings: listPoints([CUP.top, -0.8], [CUP.top + 2, 0], [OBELISK.top, OBELISK.taper])});
    builder.addAtPose({y: OBELISK.top}, () => addViewingDeck(builder));
    builder.addAtPose({y: OBELISK.top + 2.9, scale: 1.15}, () => addFlame(builder));
  },
};
