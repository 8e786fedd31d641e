import {addLobby, LOBBY_HEIGHT} from '@veduta/painter/models/houses/highRise/towerParts';
import {
  addCornerMerlons,
  addFlatRoof,
  addStairHead,
  addWaterTank,
  createMass,
  FELT_DECKS,
  type House,
  type HouseType,
  LIMEWASHES,
  listSurfaces,
  STOREY_HEIGHT,
} from '@veduta/painter/models/houses/parts';
import {type Builder, type Color, createArch, type Facade} from '@veduta/painter/models/kit';
import {addBlock, addHipRoof, type WindowGridStyle} from '@veduta/painter/models/parts';

interface MasonryTower {
  walls: readonly Color[];
  accents: readonly Color[];
  windows: WindowGridStyle;
  /** Runs on each visible wall of the shaft. */
  decorateFacade: (builder: Builder, house: House, facade: Facade) => void;
  /** Runs with y = 0 at the top of the shaft. */
  addCrown: (builder: Builder, house: House) => void;
}

function createMasonryTower({walls, accents, windows, decorateFacade, addCrown}: MasonryTower): HouseType {
  return {
    palette: {wall: listSurfaces('plaster', ...walls), roof: FELT_DECKS, trim: LIMEWASHES, accent: listSurfaces('plaster', ...accents)},
    build(builder, house) {
      const shaft = createMass(house, {width: house.width - 0.4, depth: house.depth - 1.4, height: house.height - LOBBY_HEIGHT});
      addLobby(builder, house);
      builder.addAtPose({y: LOBBY_HEIGHT}, () => {
        addBlock(builder, house.wall, {plan: shaft.plan, height: shaft.height, windows});
        builder.addFeature(() => builder.forEachFacade(shaft.plan, facade => decorateFacade(builder, shaft, facade)));
      });
      builder.addAtPose({y: house.height}, () => addCrown(builder, createMass(shaft, {...shaft, height: 0})));
    },
  };
}

function addStairStripe(builder: Builder, {accent, height}: House): void {
  builder.addBox(accent, {width: 1.3, height: height + 0.9, depth: 0.5});
}

function addBalconyBands(builder: Builder, {accent, height}: House, {width}: Facade): void {
  for (let y = 0; y < height - 1; y += height / builder.countBays(height, STOREY_HEIGHT)) builder.addBox(accent, {width: width * 0.7, height: 0.6, depth: 0.6, y, z: 0.3});
}

function addPlantRoof(builder: Builder, house: House): void {
  addFlatRoof(builder, house, {coping: house.accent, items: [addStairHead, addWaterTank]});
}

/** The white slabs of Korean and Japanese estates, with a colored stair core. */
export const estateSlab = createMasonryTower({
  walls: [0xf8f4ec, 0xece8e0, 0xf0e4d4],
  accents: [0x3c8c84, 0xd88858, 0x5880b8, 0x98887c],
  windows: {spacing: 1.5, fill: [0.8, 0.5]},
  decorateFacade: addStairStripe,
  addCrown: addPlantRoof,
});

/** A Chinese tower of flats with a tiled hat. */
export const hattedTower = createMasonryTower({
  walls: [0xecd0b0, 0xe4b4a0, 0xf0e4cc],
  accents: [0xa85844, 0x8c6850, 0x5c6c84],
  windows: {spacing: 1.6, fill: [0.6, 0.55]},
  decorateFacade: addStairStripe,
  addCrown(builder, {wall, accent, width, depth}) {
    builder.addBox(wall, {width: width * 0.6, height: 1.2, depth: depth * 0.6});
    addHipRoof(builder, {...accent, material: 'tile'}, {width: width * 0.75, depth: depth * 0.75, height: 1.4, y: 1.2});
  },
});

/** A pale tower ringed by balconies, as in Latin America and the tropics. */
export const balconyTower = createMasonryTower({
  walls: [0xfaf4e8, 0xf4e0c0, 0xf0d0c0],
  accents: [0xd87850, 0x58a8a0, 0xe8b858, 0xffffff, 0x6898c8],
  windows: {spacing: 1.8, fill: [0.7, 0.6]},
  decorateFacade: addBalconyBands,
  addCrown: addPlantRoof,
});

/** A tower of prefabricated panels, with a painted stripe. */
export const panelTower = createMasonryTower({
  walls: [0xdcd8d0, 0xe8dcc4, 0xc8ccd0],
  accents: [0xc86848, 0x68a0b8, 0xe0b050, 0x88a878],
  windows: {spacing: 1.5, fill: [0.5, 0.48]},
  decorateFacade: (builder, {accent, height}, {width}) => builder.mirrorX(() => builder.addPanel(accent, {width: 1.5, height, x: width / 2 - 0.75, layer: 0.5})),
  addCrown: addPlantRoof,
});

/** A sand-colored tower with a tall arch of tinted glass, and merlons. */
export const desertTower = createMasonryTower({
  walls: [0xf0dcb4, 0xe4c498, 0xf8ecd8],
  accents: [0x3c9c94, 0xb08c48, 0x3c78a8],
  windows: {spacing: 1.5, fill: [0.4, 0.55]},
  decorateFacade: (builder, {accent, height}, {width}) =>
    builder.addShape({...accent, material: 'curtainWall'}, {outline: createArch({width: width * 0.42, height: height * 0.96, shape: 'ogee'}), layer: 4}),
  addCrown(builder, house) {
    addFlatRoof(builder, house, {items: [addStairHead]});
    addCornerMerlons(builder, house);
  },
});
