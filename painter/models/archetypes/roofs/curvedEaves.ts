import type {Palette} from '@veduta/painter/models/archetypes/palette';
import type {Roof} from '@veduta/painter/models/archetypes/roofs/roofs';
import type {Section} from '@veduta/painter/models/archetypes/volumes/sections';
import {type Builder, createStar, liftOutline, listPoints, mirrorPolygon, movePolygon, scalePolygon} from '@veduta/painter/models/kit';
import {addCurvedRoof, addGabledCurvedRoof, GOLD} from '@veduta/painter/models/parts';

const EAVES_OVERHANG = 1.5;

function addCurvedGable(builder: Builder, {wall, roof}: Palette, width: number): void {
  const outline = mirrorPolygon(listPoints([width / 2, 0], [width * 0.22, width * 0.2], [0, width * 0.42]));
  builder.addExtrusion(wall, {outline, depth: 3.4, z: -1.7});
  builder.addExtrusion(roof, {outline: [...outline, ...movePolygon(scalePolygon(outline, 1.12, 1), 0, 0.5).reverse()], depth: 3.8, z: -1.55});
  builder.addFeature(() => {
    builder.addWire(wall, {path: liftOutline(outline, 0.3), thickness: 0.24});
    builder.addShape(GOLD, {outline: createStar(width * 0.07, width * 0.04, 4), y: width * 0.25});
  });
}

/** An East Asian roof. Under another stage it is a skirt around that stage. */
export function addCurvedEaves(builder: Builder, palette: Palette, {type, height, gables = [0, 0]}: Roof, {width, depth, plan, form}: Section, above?: Section): void {
  const eaves = {width: width + EAVES_OVERHANG * 2, depth: depth + EAVES_OVERHANG * 2, height, fascia: palette.trim};
  const sides = form === 'radial' ? plan.length : undefined;
  if (above) addCurvedRoof(builder, palette.roof, {...eaves, sides, topWidth: above.width, topDepth: above.depth});
  else if (sides || type === 'curvedHip') addCurvedRoof(builder, palette.roof, {...eaves, sides, topWidth: width > depth ? width - depth : undefined});
  else addGabledCurvedRoof(builder, palette.roof, {...eaves, gable: palette.wall});
  builder.forEachEdge(plan, edge => {
    const layout = {length: edge.width * 0.9, count: gables[edge.index % 2], y: 0.25, z: 0.7};
    builder.repeatAlong(layout, bay => addCurvedGable(builder, palette, Math.min(9, bay.width * 0.74)));
  });
}
