import {type Builder, createArch, createRectangle, insetPolygon, type Pose, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {addColonnade} from '@veduta/painter/models/parts/classical';
import {addDome} from '@veduta/painter/models/parts/domes';
import {addCoatOfArms} from '@veduta/painter/models/parts/heraldry';
import {addPortal, addWindow, type WindowGridStyle} from '@veduta/painter/models/parts/openings';
import {addBarrelRoof} from '@veduta/painter/models/parts/roofs';
import {addFinial} from '@veduta/painter/models/parts/spires';
import {DARK_OPENING, GOLD, LIT_GLASS} from '@veduta/painter/models/parts/surfaces';
import {addBalustrade, addBlock, addCornice, addUplights} from '@veduta/painter/models/parts/walls';

export interface BellStageOptions extends Pose {
  width: number;
  height: number;
  /** The pilasters, cornice and urns. */
  trim: Surface;
  /** The arches in each wall. The default is 1. */
  archCount?: number;
}

/** A square storey of a bell tower: bells in arches between pilasters, under a cornice with an urn at each corner. */
export function addBellStage(builder: Builder, surface: Surface, options: BellStageOptions): void {
  const {width, height, trim, archCount = 1} = options;
  const plan = createRectangle(width, width);
  builder.addAtPose(options, () => {
    builder.addPrism(surface, {plan, height});
    addCornice(builder, trim, {plan, projection: 0.45, y: height - 0.4});
    builder.addFeature(() => {
      builder.repeatAt(plan, () => addFinial(builder, trim, {height: 1.8, y: height}));
      builder.forEachFacade(plan, () => {
        builder.repeatAlong({length: width - 0.7, count: archCount, includesEnds: true}, () => builder.addBox(trim, {width: 0.45, height: height - 0.3, depth: 0.4}));
        builder.repeatAlong({length: width - 0.7, count: archCount}, bay => {
          addWindow(builder, {width: bay.width * 0.48, height: height * 0.62, shape: 'round', glass: DARK_OPENING, frame: trim, y: height * 0.14});
          addDome(builder, GOLD, {radius: bay.width * 0.16, shape: 'bell', y: height * 0.36});
        });
        builder.addLight({radius: width * 1.5, intensity: 1.2, y: 0.5, z: 2});
      });
    });
  });
}

/** A Spanish Baroque entrance on a wall: two tiers of paired columns around a door and a window, under a curved pediment. */
export function addFrontispiece(builder: Builder, surface: Surface, options: Pose & {width: number; height: number}): void {
  const {width, height} = options;
  const lowerTier = {width, height: height * 0.48, y: 0};
  const upperTier = {width: width * 0.78, height: height * 0.36, y: lowerTier.height};
  const crest = createArch({width: upperTier.width, height: height * 0.16, shape: 'segmental'});
  builder.addAtPose(options, () => {
    for (const tier of [lowerTier, upperTier]) {
      builder.addBox(shadeSurface(surface, 0.86), {...tier, depth: 0.7});
      builder.addBox(surface, {width: tier.width + 0.4, height: 0.45, depth: 1.9, y: tier.y + tier.height - 0.4});
      const columns = {length: width * 0.12, count: 2, height: tier.height - 0.4, columnRadius: width * 0.038, x: tier.width * 0.39, y: tier.y, z: 0.6};
      builder.addFeature(() => builder.mirrorX(() => addColonnade(builder, surface, columns)));
    }
    addPortal(builder, surface, {width: width * 0.56, height: lowerTier.height * 0.86, z: 0.35});
    addWindow(builder, {width: width * 0.24, height: upperTier.height * 0.66, shape: 'round', glass: LIT_GLASS, frame: surface, y: upperTier.y + 0.4, z: 0.35});
    builder.addExtrusion(surface, {outline: crest, depth: 1, y: height * 0.84});
    builder.addFeature(() => addCoatOfArms(builder, surface, {height: height * 0.17, y: height * 0.85, z: 0.55}));
  });
}

/** A buttressed nave along z, with a tiled vault behind a balustrade. */
export function addVaultedNave(builder: Builder, surface: Surface, options: Pose & {width: number; length: number; height: number; trim: Surface; roof: Surface}): void {
  const {width, length, height, trim, roof} = options;
  const plan = createRectangle(width, length);
  const clerestory = {width: width * 0.42, depth: length - 1};
  const windows: WindowGridStyle = {spacing: 3.4, storeyHeight: height / 2, fill: [0.32, 0.55], shape: 'round', frame: trim};
  builder.addAtPose(options, () => {
    addBlock(builder, surface, {plan, height, cornice: trim, piers: trim, windows});
    builder.addPrism(roof, {plan: insetPolygon(plan, 0.3), height: 0.2, y: height});
    addBalustrade(builder, trim, {plan, y: height});
    addBlock(builder, surface, {plan: createRectangle(clerestory.width, clerestory.depth), height: 2.2, cornice: trim, windows, y: height});
    addBarrelRoof(builder, roof, {...clerestory, height: 1.7, ribs: trim, y: height + 2.2});
    addUplights(builder, {plan});
  });
}
