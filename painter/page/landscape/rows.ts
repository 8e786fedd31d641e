import {ROW_DEPTHS} from '@veduta/painter/models/paper/dimensions';
import type {Rows} from '@veduta/painter/models/paper/rowsSchema';
import type {Layout} from '@veduta/painter/models/scene/layout';
import type {Layer, Region} from '@veduta/painter/page/gpu/layer';
import type {TargetOptions} from '@veduta/painter/page/gpu/targetPool';
import mirrorRowsShader from '@veduta/painter/page/shaders/passes/mirrorRows.glsl';
import type {SceneContext} from '@veduta/painter/page/stage/stage';

/** Returns the rows of a layout that a style can draw only in rows. */
export function getRows({rows, staging}: Layout): Rows {
  if (!rows) throw new Error(`Expected a layout in rows, but its staging is "${staging}".`);
  return rows;
}

/** Returns what each pixel of `region` mirrors of `source`, which covers the town's area. */
export function renderRowReflections({passes, layout, townArea}: SceneContext, source: Layer, region: Region, filter: TargetOptions['filter']): Layer {
  const {mirrors, maxMirrorDepth} = getRows(layout);
  const reflections = passes.createLayer({area: townArea, filter});
  mirrors.forEach(({level, depth}, index) => {
    const backDepth = index === 0 ? ROW_DEPTHS.back : mirrors[index - 1].depth;
    passes.fillLayer(reflections, mirrorRowsShader, {region, uniforms: {uSource: source, uLevel: level, uDepths: [backDepth, depth, maxMirrorDepth]}});
  });
  return reflections;
}
