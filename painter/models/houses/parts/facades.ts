import {addCladding, addTimberFrame, type Cladding} from '@veduta/painter/models/houses/parts/cladding';
import type {Finishes} from '@veduta/painter/models/houses/parts/finishes';
import {addWing, type House, STOREY_HEIGHT} from '@veduta/painter/models/houses/parts/mass';
import {addAwningShop} from '@veduta/painter/models/houses/parts/shops';
import {addDoorFurniture, addStreetWallFittings} from '@veduta/painter/models/houses/parts/streetLevel';
import type {ArchShape, Bay, Builder, Facade, Pose, Surface} from '@veduta/painter/models/kit';
import {addWindow, type WindowStyle} from '@veduta/painter/models/parts';

const WINDOW_HEAD_HEIGHT = 1.9;
/** The blank wall at both ends of a row of windows, together. */
const CORNER_MARGIN = 0.5;
/** Side walls have fewer windows, which lets the wall's colour show. */
const SIDE_SPACING_FACTOR = 1.4;
const DEFAULT_WINDOWS = {spacing: 1.75, width: 0.78, height: 1.15};

export interface WindowBay extends Bay {
  /** 0 is the ground floor. */
  storey: number;
  isFront: boolean;
}

export interface FacadeStyle {
  /** Frames default to the house's trim. The door takes the windows' shape. */
  windows?: WindowStyle & Partial<typeof DEFAULT_WINDOWS>;
  cladding?: Cladding;
  timberFrame?: Surface;
  /** The foot of the wall, up to `baseHeight`. */
  base?: Surface;
  baseHeight?: number;
  /** Corner boards or pilasters. */
  corners?: Surface;
  /** String courses between the storeys. */
  bands?: Surface;
  /** False for an upper or a side wing, which has neither door nor shop. */
  hasEntrance?: boolean;
  addShop?: (builder: Builder, width: number) => void;
  /** Runs at each window, with y = 0 at its storey's floor. */
  decorateWindow?: (bay: WindowBay) => void;
  /** Runs on each visible wall. The front has index 0. */
  decorateFacade?: (facade: Facade) => void;
}

/** A painted door with a light over it. */
export function addDoor(builder: Builder, {accent, trim}: Finishes, options: Pose & {shape?: ArchShape}): void {
  builder.addAtPose(options, () => {
    addWindow(builder, {width: 0.95, height: WINDOW_HEAD_HEIGHT, shape: options.shape, glass: accent, frame: trim});
    builder.addFineDetail(() => addDoorFurniture(builder, accent));
    builder.addLight({radius: 5.5, intensity: 1.9, y: 1.7, z: 1.7});
  });
}

function addWallFinish(builder: Builder, {wall, height, storeys}: House, {cladding, base, baseHeight = 0.6, corners, bands}: FacadeStyle, width: number): void {
  if (cladding) addCladding(builder, wall, {cladding, width, height});
  builder.addFeature(() => {
    if (base) builder.addPanel(base, {width, height: baseHeight, layer: 0.7});
    if (corners) builder.mirrorX(() => builder.addPanel(corners, {width: 0.28, height, layer: 1.3, x: width / 2 - 0.12}));
  });
  if (!bands) return;
  builder.addTrim(() => {
    for (let storey = 1; storey < storeys; storey++) builder.addBox(bands, {width: width + 0.2, height: 0.16, depth: 0.2, y: storey * STOREY_HEIGHT + 0.08});
  });
}

function addStoreyOpenings(builder: Builder, house: House, style: FacadeStyle, facade: Facade, storey: number): void {
  const {hasEntrance = true, addShop = addAwningShop, timberFrame, decorateWindow} = style;
  const windows = {...DEFAULT_WINDOWS, frame: house.trim, ...style.windows};
  const isFront = facade.index === 0;
  const row = {length: facade.width - CORNER_MARGIN, spacing: windows.spacing * (isFront ? 1 : SIDE_SPACING_FACTOR)};
  const isStreetLevel = hasEntrance && storey === 0;
  if (isStreetLevel && house.hasShop && (isFront || house.isCorner)) {
    addShop(builder, row.length);
    return;
  }
  if (timberFrame) addTimberFrame(builder, timberFrame, row);
  builder.repeatAlong(row, bay => {
    if (isStreetLevel && isFront && bay.index === Math.floor(bay.count / 2)) {
      addDoor(builder, house, {shape: windows.shape});
      return;
    }
    addWindow(builder, {...windows, width: Math.min(windows.width, bay.width * 0.8), y: WINDOW_HEAD_HEIGHT - windows.height});
    decorateWindow?.({...bay, storey, isFront});
  });
}

/** A house's walls, with windows on every storey, and a door or a shop on the street. */
export function addWalls(builder: Builder, house: House, style: FacadeStyle = {}): void {
  const {wall, plan, height, storeys} = house;
  builder.addPrism(wall, {plan, height});
  builder.forEachFacade(plan, facade => {
    addWallFinish(builder, house, style, facade.width);
    for (let storey = 0; storey < storeys; storey++) {
      builder.addAtPose({y: storey * STOREY_HEIGHT}, () => addStoreyOpenings(builder, house, style, facade, storey));
    }
    style.decorateFacade?.(facade);
    if (style.hasEntrance ?? true) addStreetWallFittings(builder, house, facade);
  });
}

/** Walls whose ground floor is of `groundWall` and stands `overhang` behind the storeys above. A single storey takes the `upper` style. */
export function addJettiedWalls(builder: Builder, house: House, options: {groundWall: Surface; overhang: number; ground: FacadeStyle; upper: FacadeStyle}): void {
  const {groundWall, overhang, ground, upper} = options;
  if (house.storeys === 1) {
    addWalls(builder, house, upper);
    return;
  }
  addWing(builder, house, {wall: groundWall, width: house.width - overhang * 2, depth: house.depth - overhang * 2, storeys: 1}, wing => addWalls(builder, wing, ground));
  addWing(builder, house, {storeys: house.storeys - 1, y: STOREY_HEIGHT}, wing => addWalls(builder, wing, {...upper, hasEntrance: false}));
}
