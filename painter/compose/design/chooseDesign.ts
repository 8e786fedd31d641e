import type {DesignInput} from '@veduta/painter/compose/design/designInput';
import {designPoster} from '@veduta/painter/compose/design/illustration';
import {designPapercut} from '@veduta/painter/compose/design/papercut';
import {chooseTint} from '@veduta/painter/compose/design/tint';
import {pickVariant} from '@veduta/painter/compose/variant';
import type {Design, Vignette} from '@veduta/painter/models/scene/design';

/** An oval is too low for the landmarks of any view but `town`. */
function listVignettes({brief, options}: DesignInput): Vignette[] {
  return options.vignettes.filter(({isOval}) => brief.view === 'town' || !isOval);
}

export function chooseDesign(input: DesignInput): Design {
  const {brief, options, variantIndex} = input;
  switch (brief.style) {
    case 'miniature':
    case 'pixel':
      return {style: brief.style, tint: chooseTint(input)};
    case 'illustration':
      return designPoster(input);
    case 'watercolor':
      return {style: brief.style, vignette: pickVariant(variantIndex, listVignettes(input)), skyMixture: pickVariant(variantIndex, options.skyMixtures)};
    case 'papercut':
      return designPapercut(input);
  }
}
