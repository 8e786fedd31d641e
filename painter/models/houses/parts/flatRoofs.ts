import {addWalls, type FacadeStyle} from '@veduta/painter/models/houses/parts/facades';
import type {Finishes} from '@veduta/painter/models/houses/parts/finishes';
import {addWing, type House, type Mass, STOREY_HEIGHT} from '@veduta/painter/models/houses/parts/mass';
import {TERRACE_DECKS} from '@veduta/painter/models/houses/parts/swatches';
import {type Builder, createRectangle, insetPolygon, listPoints, type Point2, type Surface} from '@veduta/painter/models/kit';

const PARAPET_HEIGHT = 0.45;
const PARAPET_THICKNESS = 0.28;
/** The side of the square that a roof item needs. */
const ROOF_ITEM_SIZE = 2.1;

/** Something that stands on a flat roof, centred, within a square of `ROOF_ITEM_SIZE`. */
export type RoofItem = (builder: Builder, finishes: Finishes) => void;

function listSlotOffsets(length: number): number[] {
  return length < ROOF_ITEM_SIZE * 2 + PARAPET_THICKNESS ? [0] : [-length * 0.22, length * 0.22];
}

/** A terrace behind a parapet on top of `mass`, with a random choice of `items` on it. */
export function addFlatRoof(builder: Builder, mass: Mass, {coping, items = []}: {coping?: Surface; items?: readonly RoofItem[]} = {}): void {
  const {random} = builder;
  const {wall, roof, plan, width, depth} = mass;
  const deck = insetPolygon(plan, PARAPET_THICKNESS);
  const slots = random.shuffleItems(listSlotOffsets(width).flatMap(x => listSlotOffsets(depth).map((z): Point2 => [x, z])));
  const chosenItems = random.shuffleItems(items).slice(0, random.nextInteger(2, 3));
  builder.addAtPose({y: mass.height}, () => {
    builder.addPrism(wall, {plan, holes: [deck], height: PARAPET_HEIGHT});
    builder.addPrism(roof, {plan: deck, height: 0.1});
    if (coping) builder.addFeature(() => builder.addPrism(coping, {plan: insetPolygon(plan, -0.1), holes: [deck], height: 0.14, y: PARAPET_HEIGHT}));
    builder.addFeature(() => builder.repeatAt(slots.slice(0, chosenItems.length), index => builder.addAtPose({y: 0.1}, () => chosenItems[index](builder, mass))));
  });
}

/** Pointed merlons on the corners of a flat roof. */
export function addCornerMerlons(builder: Builder, {wall, plan, height}: Mass): void {
  const merlon = {plan: createRectangle(0.72, 0.72), rings: listPoints([0, 0], [0.75, 0], [1.25, 0.3]), y: height};
  builder.repeatAt(insetPolygon(plan, 0.33), () => builder.addLoft(wall, merlon));
}

export interface TerracedStyle {
  facade: FacadeStyle;
  coping?: Surface;
  /** One of these stands on the terrace. */
  terraceItems: readonly RoofItem[];
  /** Roofs the top storey. */
  addTopRoof: (top: House) => void;
}

/** A house whose top storey covers one side only, beside a roof terrace. A single storey has no terrace. */
export function addTerracedBody(builder: Builder, house: House, {facade, coping, terraceItems, addTopRoof}: TerracedStyle): void {
  const {width, depth, storeys} = house;
  if (storeys === 1) {
    addWalls(builder, house, facade);
    addTopRoof(house);
    return;
  }
  const side = builder.random.pickItem([-1, -1, 1]);
  const addTerraceItem = builder.random.pickItem(terraceItems);
  const deck = house.roof.material === 'tile' ? builder.random.pickItem(TERRACE_DECKS) : house.roof;
  addWing(builder, house, {storeys: storeys - 1, roof: deck}, lower => {
    addWalls(builder, lower, facade);
    addFlatRoof(builder, lower, {coping});
    builder.addFeature(() => builder.addAtPose({x: -side * width * 0.27, y: lower.height + 0.1, z: depth * 0.14}, () => addTerraceItem(builder, house)));
  });
  addWing(
    builder,
    house,
    {storeys: 1, width: width * 0.56, depth: depth * 0.8, x: side * (width * 0.22 - 0.12), y: (storeys - 1) * STOREY_HEIGHT + 0.3, z: 0.12 - depth * 0.1},
    top => {
      addWalls(builder, top, {...facade, base: undefined, hasEntrance: false});
      addTopRoof(top);
    },
  );
}
