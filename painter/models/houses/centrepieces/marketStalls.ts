import {addProduceCrates, BRIGHT_CLOTHS, type Mass} from '@veduta/painter/models/houses/parts';
import type {Builder} from '@veduta/painter/models/kit';
import {addAwning} from '@veduta/painter/models/parts';

/** Awnings over crates of produce, along the front of `hall`. */
export function addMarketStalls(builder: Builder, {width, depth}: Mass): void {
  builder.repeatAlong({length: width - 1, count: Math.round(width / 4.5), z: depth / 2}, bay => {
    addAwning(builder, {width: (bay.width - 0.8) / 1.5, color: builder.random.pickItem(BRIGHT_CLOTHS).color, scale: 1.5, y: 3.2});
    addProduceCrates(builder, {length: (bay.width - 1.2) / 1.4, scale: 1.4, z: 1.6});
  });
}
