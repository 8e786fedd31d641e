import type {Style} from '@veduta/domain/sceneOptions';
import {ILLUSTRATION} from '@veduta/painter/page/styles/illustration/illustration';
import {MINIATURE} from '@veduta/painter/page/styles/miniature/miniature';
import {PAPERCUT} from '@veduta/painter/page/styles/papercut/papercut';
import {PIXEL} from '@veduta/painter/page/styles/pixel/pixel';
import type {StyleDefinition} from '@veduta/painter/page/styles/styleDefinition';
import {WATERCOLOR} from '@veduta/painter/page/styles/watercolor/watercolor';

export const STYLE_DEFINITIONS: Record<Style, StyleDefinition> = {
  miniature: MINIATURE,
  illustration: ILLUSTRATION,
  watercolor: WATERCOLOR,
  pixel: PIXEL,
  papercut: PAPERCUT,
};
