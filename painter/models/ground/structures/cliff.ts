import {createPalette} from '@veduta/painter/models/archetypes/palette';
import {addVolumes} from '@veduta/painter/models/archetypes/volumes/volumes';
import type {BuildStructure} from '@veduta/painter/models/ground/structures/structure';

/** A buttress of rock under a cap of shrubs. A row of overlapping ones forms the wall of a gorge. */
export const buildCliff: BuildStructure = (builder, {width, height, depth, color}) => {
  const ledgeHeight = height * builder.random.nextBetween(0.25, 0.5);
  addVolumes(builder, createPalette({wall: color}), {
    face: [
      {size: [width, depth * 0.7], sides: 8, height: height - 0.5, taper: [0.9, 0.7], facade: 'cliff'},
      {height: 0.6, taper: 0.7, facade: 'woods'},
    ],
    ledge: [
      {x: width * builder.random.nextBetween(-0.2, 0.2), size: [width * 0.6, depth], sides: 7, height: ledgeHeight, taper: 0.84, facade: 'cliff'},
      {height: 1.4, taper: 0.5, facade: 'woods'},
    ],
  });
};
