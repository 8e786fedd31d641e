import {type Builder, createRectangle, insetPolygon, type Landmark, type Surface} from '@veduta/painter/models/kit';
import {getProp} from '@veduta/painter/models/life/registry';
import {addArcade, addGlassTower, addUplights, GRANITE, RED_BRICK, STEEL} from '@veduta/painter/models/parts';

const HOTEL_GLASS: Surface = {color: 0x86b8cc, material: 'curtainWall'};
const APARTMENT_GLASS: Surface = {color: 0x5e92b0, material: 'curtainWall'};
const PALE_PANEL: Surface = {color: 0xdce8ec, material: 'gloss'};
const SKY_BAR: Surface = {color: 0x44508c, material: 'neon', emission: 0.9};
const BLADE: Surface = {color: 0xc4e0ea, material: 'gloss', floodlight: 0x9cc8ff};

const WIDTH = 15;
const HOTEL = {depth: 6, height: 27};
const APARTMENTS = {depth: 9.6, height: 29};
/** The apartments overhang the hotel on one side only. */
const CANTILEVER = APARTMENTS.depth - HOTEL.depth;
const SKY_BAR_HEIGHT = 1.8;
const BLADE_HEIGHT = 6;
const VIADUCT = {length: 24, height: 7, depth: 3.8};

function addApartments(builder: Builder): void {
  const plan = createRectangle(WIDTH, APARTMENTS.depth);
  builder.addPrism(SKY_BAR, {plan, height: SKY_BAR_HEIGHT});
  builder.addAtPose({y: SKY_BAR_HEIGHT}, () => {
    addGlassTower(builder, APARTMENT_GLASS, {plan, height: APARTMENTS.height, storeyHeight: 1.4, spacing: 1.25});
    builder.addPrism(GRANITE, {plan: insetPolygon(plan, 0.4), height: 0.2, y: APARTMENTS.height});
    builder.forEachFacade(plan, ({width}) =>
      builder.repeatAlong({length: width, spacing: 2.5}, ({index}) => {
        const height = APARTMENTS.height * (index % 2 === 0 ? 1 : 0.62);
        builder.addFeature(() => builder.addBox(PALE_PANEL, {width: 0.5, height, depth: 0.2, y: APARTMENTS.height - height}));
      }),
    );
  });
}

/** The louvred glass fin that continues the flush face above the roof. */
function addBlade(builder: Builder): void {
  builder.repeatAlong({length: WIDTH - 0.3, count: 8, includesEnds: true}, () => builder.addBox(STEEL, {width: 0.22, height: BLADE_HEIGHT, depth: 0.5}));
  for (let y = 0.6; y < BLADE_HEIGHT; y += 1) builder.addBox(BLADE, {width: WIDTH, height: 0.6, depth: 0.2, y});
  builder.mirrorX(() => builder.addBeacon({x: WIDTH / 2, y: BLADE_HEIGHT + 0.4}));
}

/** The brick railway arches of Castlefield, which carry the trams past the tower. */
function addViaduct(builder: Builder): void {
  const {length, height, depth} = VIADUCT;
  addArcade(builder, RED_BRICK, {length, height, depth, count: 5});
  builder.addBox(GRANITE, {width: length + 0.3, height: 0.4, depth: depth + 0.4, y: height});
  builder.addAtPose({y: height + 0.4, scale: 1.6}, () => getProp('yellowTram').build(builder));
  addUplights(builder, {plan: createRectangle(length, depth)});
}

export const beethamTower: Landmark = {
  site: 'ground',
  floodlight: 0x485870,
  maxHiddenFraction: 0.04,
  yaws: [0],
  build(builder) {
    // The narrow side faces the front, where the overhang shows in profile.
    builder.addAtPose({yaw: -90, x: 1.5, z: -2.5}, () => {
      addGlassTower(builder, HOTEL_GLASS, {plan: createRectangle(WIDTH, HOTEL.depth), height: HOTEL.height, storeyHeight: 1.4, spacing: 1.25, mullions: PALE_PANEL});
      builder.addAtPose({y: HOTEL.height, z: CANTILEVER / 2}, () => addApartments(builder));
      builder.addAtPose({y: HOTEL.height + SKY_BAR_HEIGHT + APARTMENTS.height, z: 0.2 - HOTEL.depth / 2}, () => addBlade(builder));
    });
    builder.addAtPose({z: 8}, () => addViaduct(builder));
  },
};
