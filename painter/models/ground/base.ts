import {getEdgeDistance, LAND, PLINTH, WATER_LEVEL} from '@veduta/painter/models/ground/dimensions';
import type {Ground} from '@veduta/painter/models/ground/groundSchema';
import {sampleLandGrid} from '@veduta/painter/models/ground/landGrid';
import {type Builder, type Color, createRoundedRectangle, listPoints, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import type {Base} from '@veduta/painter/models/scene/layout';

const OUTLINE = createRoundedRectangle(LAND.size, LAND.size, LAND.cornerRadius, 14);

const GILDING: Surface = {color: 0xf0bd45, material: 'plinth'};
// The land would put the whole underside of an island in shadow, so it is `paper`.
const TOPSOIL: Surface = {color: 0xb87040, material: 'paper'};
const BEDROCK: Surface = {color: 0xb06a40, material: 'paper'};
const WATERFALL_COLORS = [0x70e0ff, 0x70e0ff, 0xc0f8ff];

const TOPSOIL_BOTTOM = -8;
const ROCK_COLUMN_WIDTH = 6;

function addPlinth(builder: Builder, color: Color): void {
  const rings = listPoints([PLINTH.bottom, -0.6], [PLINTH.faceBottom, -PLINTH.overhang], [PLINTH.faceTop, -PLINTH.overhang], [LAND.bottom - 0.1, -0.9]);
  builder.addLoft({color, material: 'plinth'}, {plan: OUTLINE, rings});
  builder.addLoft(GILDING, {plan: OUTLINE, rings: listPoints([LAND.bottom - 0.1, -0.55], [LAND.bottom + 0.3, -0.5])});
}

function addRockColumns(builder: Builder): void {
  const reach = 45;
  for (let x = -reach; x <= reach; x += ROCK_COLUMN_WIDTH) {
    for (let z = -reach; z <= reach; z += ROCK_COLUMN_WIDTH) {
      const edgeDistance = getEdgeDistance(x, z);
      if (edgeDistance < ROCK_COLUMN_WIDTH * 0.7) continue;
      const height = edgeDistance * 1.1 - 3 + 2 * builder.random.nextInteger(0, 2);
      const rock = shadeSurface(BEDROCK, builder.random.pickItem([0.88, 1, 1]));
      builder.addBox(rock, {x, y: TOPSOIL_BOTTOM - height, z, width: ROCK_COLUMN_WIDTH, height, depth: ROCK_COLUMN_WIDTH});
    }
  }
}

/** Water pours over the two edges that the camera sees. */
function addWaterfalls(builder: Builder, shoreDistances: readonly number[]): void {
  const edge = LAND.size / 2;
  const straightHalfSize = edge - LAND.cornerRadius;
  for (let along = -straightHalfSize; along <= straightHalfSize; along++) {
    for (const [x, z] of listPoints([edge, along], [along, edge])) {
      if (sampleLandGrid(shoreDistances, x, z) > -0.5) continue;
      const height = builder.random.nextBetween(9, 18);
      builder.addBox({color: builder.random.pickItem(WATERFALL_COLORS), material: 'paper'}, {x, y: WATER_LEVEL - height, z, width: 1, height, depth: 1});
    }
  }
}

function addIsland(builder: Builder, {shoreDistances, slabs}: Ground): void {
  builder.addLoft(TOPSOIL, {plan: OUTLINE, rings: listPoints([TOPSOIL_BOTTOM, 0.6], [LAND.bottom, 0.6])});
  addRockColumns(builder);
  if (shoreDistances && slabs.some(slab => slab.surface.material === 'water')) addWaterfalls(builder, shoreDistances);
}

/** Adds what the land stands on. */
export function addBase(builder: Builder, base: Base, ground: Ground): void {
  if (base === 'plinth') builder.addModel({build: () => addPlinth(builder, ground.plinthColor)}, {kind: 'ground', seed: 0});
  if (base === 'island') builder.addModel({build: () => addIsland(builder, ground)}, {kind: 'ground', seed: 0});
}
