import {getSurface, isMasonry, overrideRole, type Palette} from '@veduta/painter/models/archetypes/palette';
import {addRooftopFlag} from '@veduta/painter/models/archetypes/roofs/flags';
import {addCorners, addParapet, addTopFinial} from '@veduta/painter/models/archetypes/roofs/ornaments';
import {addRoof} from '@veduta/painter/models/archetypes/roofs/roofs';
import {getTopOffset, type Walls} from '@veduta/painter/models/archetypes/volumes/resolveStages';
import {contractPlan, getMinSpan, type Section} from '@veduta/painter/models/archetypes/volumes/sections';
import {getStructure} from '@veduta/painter/models/archetypes/walls/structures';
import {type Builder, type Color, mixColors, shadeSurface} from '@veduta/painter/models/kit';
import {addCornice} from '@veduta/painter/models/parts';

const ROOF_DECK_GRAY: Color = 0x8c94a0;
const MIN_SPAN_FOR_ROOF_DECK = 4;
const MIN_CORNICE_HEIGHT_FOR_DENTILS = 0.4;

/** Builds with y = 0 at the top of the walls. */
function addStageCornice(builder: Builder, {wall, trim}: Palette, {stage, top}: Walls): void {
  const height = Math.min(0.6, stage.height * 0.14, getMinSpan(top) * 0.14);
  const projection = height * (stage.facade === 'pairedColumns' ? 1.3 : 0.65);
  // A cornice also covers the top, which on a terrace or a plinth should keep the stage's color.
  const isPlainBlock = !stage.facade && !stage.roof && stage.color !== undefined;
  addCornice(builder, isPlainBlock ? shadeSurface(wall, 1.06) : trim, {plan: top.plan, height, projection, y: 0.03 - height});
  if (height < MIN_CORNICE_HEIGHT_FOR_DENTILS || !(stage.facade ?? stage.roof ?? stage.parapet)) return;
  const addDentil = (): void => builder.addBox(trim, {width: 0.22, height: height * 0.6, depth: projection * 1.6, y: -height});
  builder.addMolding(() => builder.forEachFacade(top.plan, ({width}) => builder.repeatAlong({length: width, spacing: 0.6}, addDentil)));
}

/** Builds a stage's walls with all that crowns them. `above` is the base of the next stage. */
export function addWallStage(builder: Builder, buildingPalette: Palette, walls: Walls, above?: Section): void {
  const {stage, top} = walls;
  const {height, slope, parapet, corners, roof, finial, flag} = stage;
  const palette = overrideRole(buildingPalette, 'wall', stage.color);
  const structure = getStructure(stage.facade);
  const {hasCornice = structure.hasCornice && isMasonry(buildingPalette.wall) && isMasonry(palette.wall)} = stage;
  const span = getMinSpan(top);
  const hasLevelTop = height > 0 && span > 0 && !slope;
  if (height > 0) structure.add(builder, palette, walls);
  builder.addAtPose(getTopOffset(stage), () => {
    if (hasLevelTop && hasCornice) addStageCornice(builder, palette, walls);
    if (hasLevelTop && (structure.hasRoofDeck || parapet) && span > MIN_SPAN_FOR_ROOF_DECK) {
      builder.addPrism({color: mixColors(palette.wall.color, ROOF_DECK_GRAY, 0.6), material: 'roof'}, {plan: contractPlan(top, 1 - 0.8 / span), height: 0.08});
    }
    if (parapet) addParapet(builder, palette, parapet, top);
    if (corners) addCorners(builder, palette, corners, top, height);
    if (roof) addRoof(builder, {...palette, roof: getSurface(buildingPalette, roof.color, 'roof')}, roof, top, above);
    builder.addAtPose({y: roof?.height}, () => {
      if (finial) addTopFinial(builder, palette, finial, span);
      if (flag) addRooftopFlag(builder, flag);
    });
  });
}
