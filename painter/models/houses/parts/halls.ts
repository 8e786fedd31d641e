import type {CivicDesign, CivicMass} from '@veduta/painter/models/houses/parts/civicDesign';
import {addCladding} from '@veduta/painter/models/houses/parts/cladding';
import {addFlatRoof} from '@veduta/painter/models/houses/parts/flatRoofs';
import {addPitchedRoof, type RoofForm} from '@veduta/painter/models/houses/parts/pitchedRoofs';
import {type Builder, type Facade, insetPolygon, listPoints, type Pose, scaleColor, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {addArcade, addCornice, addCrenellations, addDome, addPortal, addWindow, addWindowGrid, LIT_GLASS, type WindowGridStyle} from '@veduta/painter/models/parts';

export const CIVIC_STOREY_HEIGHT = 3.3;
export const CIVIC_DOOR: Surface = {color: 0x7c4830, material: 'wood'};

/** The walls of a public building, with its cladding, a plinth, corner pilasters and a cornice. */
export function addCivicWalls(builder: Builder, mass: CivicMass, decorateFacade?: (facade: Facade) => void): void {
  const {wall, trim, plan, height, cladding} = mass;
  builder.addPrism(wall, {plan, height});
  addCornice(builder, trim, {plan, projection: 0.28, y: height - 0.52});
  builder.addFeature(() => builder.repeatAt(insetPolygon(plan, 0.2), () => builder.addBox(trim, {width: 0.6, height: height - 0.3, depth: 0.6})));
  builder.forEachFacade(plan, facade => {
    if (cladding) addCladding(builder, wall, {cladding, width: facade.width, height});
    builder.addFeature(() => builder.addPanel(shadeSurface(wall, 0.82), {width: facade.width, height: 0.8, layer: 0.7}));
    decorateFacade?.(facade);
  });
}

export function getRoofRise({width, depth, roofPitch}: CivicMass): number {
  return (Math.min(width, depth) / 2) * roofPitch;
}

/** A roof of the design's pitch, or where roofs are flat a crenellated terrace, with small domes in place of dormers. */
export function addCivicRoof(builder: Builder, mass: CivicMass, form: RoofForm, dormerCount = 0): void {
  if (mass.roofPitch > 0) {
    addPitchedRoof(builder, mass, {form, rise: getRoofRise(mass), overhang: 0.55, gable: mass.gable, bargeboard: mass.trim, dormerCount});
    return;
  }
  addFlatRoof(builder, mass);
  const addRoofLight = (): void => addDome(builder, mass.trim, {radius: 1.15, sides: 8});
  if (dormerCount > 0) builder.addFeature(() => builder.repeatAlong({length: mass.width - 2, count: dormerCount, y: mass.height}, addRoofLight));
  addCrenellations(builder, mass.wall, {plan: mass.plan, height: 0.5, y: mass.height + 0.45});
}

/** Roofs below this pitch are too low for dormers. */
const MIN_DORMER_PITCH = 0.8;

/** A roofed block with rows of tall windows. */
export function addHall(builder: Builder, mass: CivicMass, form: RoofForm): void {
  const hasDormers = mass.roofPitch === 0 ? form === 'sideGable' : mass.roofPitch >= MIN_DORMER_PITCH;
  const windows: WindowGridStyle = {spacing: 2.3, storeyHeight: CIVIC_STOREY_HEIGHT, fill: [0.48, 0.64], shape: mass.arch, frame: mass.trim, hasBars: true};
  addCivicWalls(builder, mass, ({width}) => addWindowGrid(builder, {...windows, width: width - 1, height: mass.height - 1, y: 0.4}));
  addCivicRoof(builder, mass, form, hasDormers ? 2 * Math.floor(mass.width / 8) : 0);
}

/** A single tall room with its gable to the front, and buttresses between the windows of its sides. */
export function addNave(builder: Builder, mass: CivicMass): void {
  const {wall, trim, arch, height} = mass;
  const buttress = listPoints([0, 0], [0.8, 0], [0.8, height * 0.55], [0, height * 0.85]);
  addCivicWalls(builder, mass, ({index, width}) => {
    const isSide = index % 2 === 1;
    const bays = {length: width - 1.2, count: isSide ? Math.round(width / 3.4) : 1};
    builder.repeatAlong(bays, () => addWindow(builder, {width: 1.3, height: height * 0.52, shape: arch, glass: LIT_GLASS, frame: trim, hasBars: true, y: height * 0.26}));
    if (isSide) builder.addFeature(() => builder.repeatAlong({...bays, includesEnds: true}, () => builder.addExtrusion(wall, {outline: buttress, depth: 0.5, yaw: -90})));
  });
  addCivicRoof(builder, mass, 'frontGable');
}

/** Open arches on every side of `mass`, around a core that is lit after dark. */
export function addLoggia(builder: Builder, {wall, trim, plan, height, arch}: CivicMass): void {
  builder.addPrism({color: scaleColor(wall.color, 0.45), material: 'window', emission: 0.9}, {plan: insetPolygon(plan, 0.9), height: height - 0.1});
  builder.forEachEdge(plan, ({width}) => addArcade(builder, wall, {length: width - 0.02, height, depth: 0.6, count: Math.max(1, Math.round(width / 2.9)), shape: arch, z: -0.3}));
  addCornice(builder, trim, {plan, height: 0.4, projection: 0.25, y: height - 0.36});
}

/** The main door of a public building, on a wall at its pose. */
export function addCivicDoor(builder: Builder, {trim, arch}: CivicDesign, pose: Pose = {}): void {
  addPortal(builder, trim, {...pose, width: 2.7, height: 4, shape: arch, door: CIVIC_DOOR});
}
