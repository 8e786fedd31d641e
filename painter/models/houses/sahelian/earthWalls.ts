import {addBeamEnds, DARK_WOODS, type Mass, STOREY_HEIGHT} from '@veduta/painter/models/houses/parts';
import {type Builder, createRectangle, listPoints} from '@veduta/painter/models/kit';

/** Tapering buttresses that end in pinnacles, and palm beams through the walls, around `mass`. */
export function addEarthButtresses(builder: Builder, {wall, plan, height}: Mass, spacing: number): void {
  const buttress = {plan: createRectangle(0.62, 0.62), rings: listPoints([0, -0.14], [height + 0.6, 0], [height + 1.4, 0.24])};
  builder.forEachEdge(plan, ({width}) => builder.repeatAlong({length: width, count: Math.ceil(width / spacing)}, bay => builder.addLoft(wall, {...buttress, x: -bay.width / 2})));
  builder.forEachFacade(plan, ({width}) => {
    for (let y = height - 0.3; y > 2; y -= STOREY_HEIGHT) addBeamEnds(builder, DARK_WOODS[0], {length: width - 0.6, projection: 0.65, y});
  });
}
