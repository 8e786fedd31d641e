import {
  addFlatRoof,
  addPottedPlants,
  addSolarHeater,
  addStairHead,
  addWalls,
  type House,
  type HouseType,
  LIMEWASHES,
  listSurfaces,
  STOREY_HEIGHT,
  TERRACE_DECKS,
  addWing,
} from '@veduta/painter/models/houses/parts';
import {type Builder, insetPolygon} from '@veduta/painter/models/kit';

const BALCONY_DEPTH = 0.7;
const AWNING_PROBABILITY = 0.55;

/** A balcony around one whole storey, with canvas awnings lowered over some of its bays. */
function addWraparoundBalcony(builder: Builder, {trim, accent, plan}: House): void {
  const outerEdge = insetPolygon(plan, -BALCONY_DEPTH);
  builder.addPrism(trim, {plan: outerEdge, height: 0.18});
  builder.addPrism(trim, {plan: outerEdge, holes: [insetPolygon(outerEdge, 0.1)], height: 0.45, y: 0.18});
  builder.forEachFacade(plan, facade =>
    builder.repeatAlong({length: facade.width, spacing: 2.8, y: STOREY_HEIGHT - 0.35, z: BALCONY_DEPTH}, ({width}) => {
      if (builder.random.nextBoolean(AWNING_PROBABILITY)) builder.addBox(accent, {width: width - 0.2, height: 0.06, depth: 0.85, pitch: 45});
    }),
  );
}

/** A pale concrete block of flats, with solar water heaters on its roof terrace. */
export const polykatoikia: HouseType = {
  palette: {
    wall: listSurfaces('plaster', 0xf4ecdc, 0xecdcc0, 0xe8e4dc, 0xf0d8b8),
    roof: TERRACE_DECKS,
    trim: LIMEWASHES,
    accent: listSurfaces('fabric', 0x488c64, 0xe89048, 0xe8c060, 0x4880b0),
  },
  build(builder, house) {
    addWing(builder, house, {width: house.width - BALCONY_DEPTH * 2, depth: house.depth - BALCONY_DEPTH * 2}, body => {
      addWalls(builder, body, {windows: {spacing: 1.9, width: 1.25, height: 1.5}});
      for (let storey = 1; storey < body.storeys; storey++) builder.addAtPose({y: storey * STOREY_HEIGHT}, () => addWraparoundBalcony(builder, body));
      addFlatRoof(builder, body, {coping: body.trim, items: [addSolarHeater, addSolarHeater, addStairHead, addPottedPlants]});
    });
  },
};
