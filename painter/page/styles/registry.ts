import type {Style} from '@veduta/domain/sceneOptions';
import {ILLUSTRATION} from '@veduta/painter/page/styles/illustration/illustration';
import {MINIATURE} from '@veduta/painter/page/styles/miniature/miniature';
import {PAPERCUT} from '@veduta/painter/page/styles/papercut/papercut';
import {PIXEL} from '@veduta/painter/page/styles/pixel/pixel';
import type {StyleDefinition} from '@veduta/painter/page/styles/styleDefinition';

export const STYLE_DEFINITIONS: Record<Style, StyleDefinition> = {
  miniature: MINIATURE,
  illustration: ILLUSTRATION,
  watercolor: MINIATURE,
  pixel: PIXEL,
  papercut: PAPERCUT,
};
