import {type Builder, createCircle, createRectangle, type Pose, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {addPeristyle} from '@veduta/painter/models/parts/classical';
import {addDrum} from '@veduta/painter/models/parts/domes';
import type {WindowGridStyle} from '@veduta/painter/models/parts/openings';
import {addHipRoof} from '@veduta/painter/models/parts/roofs';
import {LIT_GLASS} from '@veduta/painter/models/parts/surfaces';
import {addBalustrade, addBand, addBlock} from '@veduta/painter/models/parts/walls';

export interface CapitolWingOptions extends Pose {
  width: number;
  depth: number;
  height: number;
  roof: Surface;
  /** The cornice, balustrade, pilasters and window frames. The default is the wall's surface. */
  trim?: Surface;
}

const WING_WINDOWS: WindowGridStyle = {spacing: 1.8, storeyHeight: 2.9, fill: [0.4, 0.56], hasBars: true};

/** A neoclassical block with pilasters between its windows and a low roof behind a balustrade. */
export function addCapitolWing(builder: Builder, surface: Surface, options: CapitolWingOptions): void {
  const {width, depth, height, roof, trim = surface} = options;
  const plan = createRectangle(width, depth);
  builder.addAtPose(options, () => {
    addBlock(builder, surface, {plan, height, cornice: trim, piers: trim, windows: {...WING_WINDOWS, frame: trim}});
    addBand(builder, shadeSurface(surface, 0.9), {plan, height: 0.6, projection: 0.3});
    addBalustrade(builder, trim, {plan, y: height});
    addHipRoof(builder, roof, {width: width - 1.6, depth: depth - 1.6, height: 1.3, y: height});
  });
}

/** The base of a dome: a plinth, a ring of columns under a balustrade, and an attic. The dome's radius is about 0.8 of `radius`. */
export function addCapitolDrum(builder: Builder, surface: Surface, options: Pose & {radius: number; height: number; columnCount: number}): void {
  const {radius, height, columnCount} = options;
  const plan = createCircle(radius, columnCount);
  const plinthTop = height * 0.16;
  const colonnadeTop = height * 0.68;
  const wall = {radius: radius * 0.82, sides: columnCount, glass: LIT_GLASS};
  builder.addAtPose(options, () => {
    builder.addCylinder(surface, {radius: radius + 0.5, height: plinthTop});
    addDrum(builder, shadeSurface(surface, 0.88), {...wall, height: colonnadeTop - plinthTop - 0.1, y: plinthTop});
    addPeristyle(builder, surface, {plan, height: colonnadeTop - plinthTop, columnRadius: radius / columnCount, spacing: radius, y: plinthTop});
    addBalustrade(builder, surface, {plan, height: 0.55, y: colonnadeTop});
    addDrum(builder, surface, {...wall, height: height - colonnadeTop, y: colonnadeTop});
    builder.repeatAround({count: 3, radius: radius + 3, sweep: 180}, () => builder.addLight({radius: radius * 2.6, intensity: 1.2, y: colonnadeTop}));
  });
}
