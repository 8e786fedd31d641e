import type {DesignInput} from '@veduta/painter/compose/design/designInput';
import {designPoster} from '@veduta/painter/compose/design/illustration';
import {designPapercut} from '@veduta/painter/compose/design/papercut';
import {designPixel} from '@veduta/painter/compose/design/pixel';
import {chooseTint} from '@veduta/painter/compose/design/tint';
import {pickVariant} from '@veduta/painter/compose/variant';
import type {Design} from '@veduta/painter/models/scene/design';

export function chooseDesign(input: DesignInput): Design {
  const {brief, options, variantIndex} = input;
  switch (brief.style) {
    case 'miniature':
      return {style: brief.style, tint: chooseTint(input)};
    case 'illustration':
      return designPoster(input);
    case 'watercolor':
      return {style: brief.style, vignette: pickVariant(variantIndex, options.vignettes), skyMixture: pickVariant(variantIndex, options.skyMixtures)};
    case 'pixel':
      return designPixel(input);
    case 'papercut':
      return designPapercut(input);
  }
}
