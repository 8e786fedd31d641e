import {type Builder, createCircle, createRectangle, type Facade, type Landmark, type Surface} from '@veduta/painter/models/kit';
import {
  addBalustrade,
  addBlock,
  addCrenellations,
  addDrum,
  addPinnacle,
  addPodium,
  addSpire,
  addUplights,
  addWindow,
  DARK_OPENING,
  GRANITE,
  LIT_GLASS,
  WHITE_PAINT,
} from '@veduta/painter/models/parts';

const HARBOUR_RED: Surface = {color: 0xcc3c30, material: 'plaster'};
const GREY_TRIM: Surface = {color: 0xe4e2dc, material: 'plaster'};
const LEAD: Surface = {color: 0x687480, material: 'roof'};

/** The three octagonal storeys, from the quay up. */
const STOREYS = [
  {radius: 4, y: 0.7, height: 5.4},
  {radius: 3.7, y: 6.1, height: 5.2},
  {radius: 3, y: 11.3, height: 5.4},
];
const ROOF_BASE = 16.7;

function addStorey(builder: Builder, {radius, y, height}: (typeof STOREYS)[number], hasClocks: boolean): void {
  const plan = createCircle(radius, 8);
  function decorateFacade({index}: Facade): void {
    if (hasClocks && index % 2 === 0) builder.addClock({radius: 1, rim: GREY_TRIM, y: 3.2});
    else addWindow(builder, {width: radius * 0.33, height: 3.1, shape: 'pointed', glass: LIT_GLASS, frame: WHITE_PAINT, hasBars: true, y: 1.1});
  }
  addBlock(builder, HARBOUR_RED, {plan, height, cornice: GREY_TRIM, decorateFacade, y});
  builder.addFeature(() => builder.repeatAt(plan, () => builder.addCylinder(GREY_TRIM, {radius: 0.17, height, y})));
}

function addRoof(builder: Builder): void {
  const plan = createCircle(3.3, 8);
  addCrenellations(builder, GREY_TRIM, {plan, height: 0.55, spacing: 0.85});
  builder.repeatAt(plan, () => addPinnacle(builder, GREY_TRIM, {height: 1.7, radius: 0.24}));
  builder.addCylinder(LEAD, {radius: 2.9, topRadius: 0.9, height: 1.8, sides: 8});
  addDrum(builder, WHITE_PAINT, {radius: 0.95, height: 1.9, sides: 8, glass: DARK_OPENING, y: 1.7});
  addSpire(builder, LEAD, {radius: 1.25, height: 2.8, finial: 'spike', y: 3.6});
}

/** The Victorian Gothic port captain's office on the Waterfront. */
export const clockTower: Landmark = {
  site: 'waterfront',
  apron: 'plaza',
  build(builder) {
    const gallery = createCircle(4.4, 8);
    addPodium(builder, GRANITE, {plan: createCircle(4.8, 8), height: 0.7});
    STOREYS.forEach((storey, index) => addStorey(builder, storey, index === STOREYS.length - 1));
    builder.addPrism(LEAD, {plan: gallery, height: 0.2, y: STOREYS[2].y});
    addBalustrade(builder, WHITE_PAINT, {plan: gallery, height: 0.9, thickness: 0.09, y: STOREYS[2].y + 0.2});
    builder.addAtPose({y: ROOF_BASE}, () => addRoof(builder));
    addUplights(builder, {plan: createRectangle(8, 8)});
  },
};
