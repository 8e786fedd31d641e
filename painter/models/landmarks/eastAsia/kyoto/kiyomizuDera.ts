import {
  addTerrain,
  type Builder,
  createRectangle,
  GROUND_COVERS,
  type GroundCover,
  insetPolygon,
  type Landmark,
  listPoints,
  shadeSurface,
  smoothStep,
  type Surface,
} from '@veduta/painter/models/kit';
import {
  addBalustrade,
  addCurvedRoof,
  addFinial,
  addGabledCurvedRoof,
  addPagoda,
  addTimberStorey,
  addUplights,
  GOLD,
  GRANITE,
  SHRINE_VERMILION,
  WHITE_PAINT,
} from '@veduta/painter/models/parts';

const CYPRESS_BARK: Surface = {color: 0x74604f, material: 'wood'};
const ZELKOVA: Surface = {color: 0x9c6c48, material: 'wood'};
const STAGE_BOARDS: Surface = {color: 0xdcc098, material: 'wood'};
const PAGODA_TILE: Surface = {color: 0x606c7c, material: 'roof'};
const COVER: GroundCover = {...GROUND_COVERS.forest, cliffAngle: 88};

const HILL = {width: 40, depth: 25, z: -4};
const STAGE = {width: 15, depth: 9, height: 13};
const HALL = {width: 17, depth: 9, height: 5};

function getHillHeight(x: number, z: number): number {
  return (STAGE.height - 1.5) * smoothStep(1, 0.6, Math.hypot((2 * x) / HILL.width, (2 * z) / HILL.depth));
}

/** The stage juts out from the hillside on a grid of pillars and tie beams. */
function addStage(builder: Builder): void {
  const plan = createRectangle(STAGE.width, STAGE.depth);
  builder.addPrism(shadeSurface(ZELKOVA, 0.4), {plan: insetPolygon(plan, 1.6), height: STAGE.height});
  builder.forEachEdge(plan, ({width}) => {
    builder.repeatAlong({length: width, spacing: 2.3}, bay => builder.addBox(ZELKOVA, {width: 0.65, height: STAGE.height, depth: 0.65, x: -bay.width / 2}));
    for (let y = 2; y < STAGE.height; y += 2.1) builder.addBox(shadeSurface(ZELKOVA, 1.3), {width: width + 1.6, height: 0.36, depth: 0.4, y});
  });
  builder.addPrism(STAGE_BOARDS, {plan: insetPolygon(plan, -0.9), height: 0.45, y: STAGE.height});
  addBalustrade(builder, ZELKOVA, {plan: insetPolygon(plan, -0.7), height: 1, y: STAGE.height + 0.45});
  addUplights(builder, {plan, y: 2});
}

/** One great hipped roof, with a gabled wing on either side of the stage. */
function addMainHall(builder: Builder): void {
  builder.addBox(ZELKOVA, {width: HALL.width, height: 6, depth: HALL.depth, y: -6});
  addTimberStorey(builder, ZELKOVA, {plan: createRectangle(HALL.width, HALL.depth), height: HALL.height});
  addCurvedRoof(builder, CYPRESS_BARK, {width: HALL.width + 5, depth: HALL.depth + 5, height: 7, topWidth: 10, fascia: STAGE_BOARDS, y: HALL.height});
  builder.mirrorX(() =>
    builder.addAtPose({x: 6.2, z: 6}, () => {
      builder.repeatAt(createRectangle(3, 4.4), () => builder.addBox(ZELKOVA, {width: 0.45, height: 4.4, depth: 0.45}));
      addGabledCurvedRoof(builder, CYPRESS_BARK, {width: 8, depth: 6, height: 3, gable: WHITE_PAINT, fascia: STAGE_BOARDS, y: 4.4, yaw: 90});
    }),
  );
}

function addThreeStoreyPagoda(builder: Builder): void {
  builder.addLoft(GRANITE, {plan: createRectangle(7, 7), rings: listPoints([-9, -1], [1, 0])});
  addPagoda(builder, SHRINE_VERMILION, {width: 5, topWidth: 4, storeys: 3, storeyHeight: 6, overhang: 2.1, roof: PAGODA_TILE, fascia: SHRINE_VERMILION, y: 1});
  addFinial(builder, GOLD, {shape: 'rings', height: 7.5, y: 20.6});
}

export const kiyomizuDera: Landmark = {
  site: 'ground',
  isSacred: true,
  maxHiddenFraction: 0.1,
  yaws: [0],
  build(builder) {
    addTerrain(builder, {...HILL, getHeight: getHillHeight, cover: COVER, clearingRadius: 6});
    builder.addAtPose({x: 4, z: 6.5}, () => addStage(builder));
    builder.addAtPose({x: 4, y: STAGE.height + 0.3, z: -3}, () => addMainHall(builder));
    builder.addAtPose({x: -11.5, y: STAGE.height - 1, z: -3}, () => addThreeStoreyPagoda(builder));
  },
};
