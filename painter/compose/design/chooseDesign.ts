import type {DesignInput} from '@veduta/painter/compose/design/designInput';
import {designPoster} from '@veduta/painter/compose/design/illustration';
import {designPapercut} from '@veduta/painter/compose/design/papercut';
import {designPixel} from '@veduta/painter/compose/design/pixel';
import {chooseTint} from '@veduta/painter/compose/design/tint';
import {designWatercolor} from '@veduta/painter/compose/design/watercolor';
import type {Design} from '@veduta/painter/models/scene/design';

export function chooseDesign(input: DesignInput): Design {
  const {brief} = input;
  switch (brief.style) {
    case 'miniature':
      return {style: brief.style, tint: chooseTint(input)};
    case 'illustration':
      return designPoster(input);
    case 'watercolor':
      return designWatercolor(input);
    case 'pixel':
      return designPixel(input);
    case 'papercut':
      return designPapercut(input);
  }
}
