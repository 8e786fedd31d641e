import type {CivicDesign} from '@veduta/painter/models/houses/parts/civicDesign';
import {addCivicDoor, addCivicWalls} from '@veduta/painter/models/houses/parts/halls';
import {createMass} from '@veduta/painter/models/houses/parts/mass';
import {addTowerCrown} from '@veduta/painter/models/houses/parts/towerCrowns';
import type {Builder, Pose, Surface} from '@veduta/painter/models/kit';
import {addBand, addDome, addDrum, addSpire, addWindow, addWindowGrid, DARK_OPENING, type FinialShape, LIT_GLASS} from '@veduta/painter/models/parts';

export interface TowerOptions extends Pose {
  width: number;
  /** To the foot of the crown. */
  height: number;
  /** What the top stage shows on each side. */
  topStage: 'clock' | 'belfry';
  /** The default is a plain spike. */
  finial?: FinialShape;
}

const DOOR_CLEARANCE = 5;

/** A square tower with a door at its foot and the design's crown on top. */
export function addTower(builder: Builder, design: CivicDesign, options: TowerOptions): void {
  const {width, height, topStage, finial = 'spike'} = options;
  const {trim, arch, crown} = design;
  const tower = createMass(design, {width, depth: width, height});
  const stageBottom = height - width - 0.5;
  const shaftHeight = stageBottom - DOOR_CLEARANCE;
  const louvre = {width: width * 0.22, height: width * 0.64, shape: arch, glass: DARK_OPENING, frame: trim, x: width * 0.17, y: stageBottom + 0.7};
  builder.addAtPose(options, () => {
    addCivicWalls(builder, tower, ({index}) => {
      if (topStage === 'clock') builder.addClock({radius: width * 0.29, y: stageBottom + width * 0.5});
      else builder.mirrorX(() => addWindow(builder, louvre));
      if (shaftHeight < 2) return;
      addWindowGrid(builder, {width: 2, height: shaftHeight, spacing: 2, storeyHeight: 4, fill: [0.45, 0.48], shape: arch, frame: trim, y: DOOR_CLEARANCE});
      if (index === 0) addCivicDoor(builder, design);
    });
    addBand(builder, trim, {plan: tower.plan, projection: 0.22, y: stageBottom - 0.2});
    addTowerCrown(builder, tower, crown, finial);
  });
}

/** The design's dome on a windowed drum. A design without a dome gets a low, tiled cone. */
export function addDomedDrum(builder: Builder, design: CivicDesign, options: Pose & {radius: number; height: number; finial: FinialShape; ribs?: Surface}): void {
  const {radius, height, finial, ribs} = options;
  const {wall, roof, accent, dome} = design;
  const isSwelling = dome === 'onion' || dome === 'bulbous';
  builder.addAtPose(options, () => {
    addDrum(builder, wall, {radius, height, sides: radius > 2 ? 12 : 8, glass: LIT_GLASS});
    if (dome) addDome(builder, accent, {radius: radius * (isSwelling ? 1.14 : 0.98), shape: dome, finial, ribs, y: height});
    else addSpire(builder, roof, {radius: radius * 1.3, height: radius * 1.1, sides: 12, finial, y: height});
  });
}
