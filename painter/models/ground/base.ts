import {LAND, PLINTH} from '@veduta/painter/models/ground/dimensions';
import type {Ground} from '@veduta/painter/models/ground/groundSchema';
import {addIsland} from '@veduta/painter/models/ground/island';
import {type Builder, type Color, createRoundedRectangle, listPoints, type Surface} from '@veduta/painter/models/kit';
import type {Base} from '@veduta/painter/models/scene/layout';

const OUTLINE = createRoundedRectangle(LAND.size, LAND.size, LAND.cornerRadius, 14);

const GILDING: Surface = {color: 0xf0bd45, material: 'plinth'};

function addPlinth(builder: Builder, color: Color): void {
  const rings = listPoints([PLINTH.bottom, -0.6], [PLINTH.faceBottom, -PLINTH.overhang], [PLINTH.faceTop, -PLINTH.overhang], [LAND.bottom - 0.1, -0.9]);
  builder.addLoft({color, material: 'plinth'}, {plan: OUTLINE, rings});
  builder.addLoft(GILDING, {plan: OUTLINE, rings: listPoints([LAND.bottom - 0.1, -0.55], [LAND.bottom + 0.3, -0.5])});
}

/** Adds what the land stands on. */
export function addBase(builder: Builder, base: Base, ground: Ground): void {
  if (base === 'plinth') builder.addModel({build: () => addPlinth(builder, ground.plinthColor)}, {kind: 'ground', seed: 0});
  if (base === 'island') builder.addModel({build: () => addIsland(builder, OUTLINE, ground)}, {kind: 'ground', seed: 0});
}
