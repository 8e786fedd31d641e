import type {Texture} from 'three';

import {LAND, PLINTH} from '@veduta/painter/models/ground/dimensions';
import type {Layout} from '@veduta/painter/models/scene/layout';
import {NAME_FONT_FAMILY} from '@veduta/painter/page/fonts';
import type {ViewRect} from '@veduta/painter/page/gpu/layer';
import type {PassRenderer} from '@veduta/painter/page/gpu/passRenderer';
import {createViewTexture, fillFittedText, type FittedText, measureFittedText} from '@veduta/painter/page/viewCanvas';

/** The straight part of the plinth's front face, in scene x and y. */
export const NAME_AREA: ViewRect = {x: 0, y: (PLINTH.faceTop + PLINTH.faceBottom) / 2, width: LAND.size - 2 * LAND.cornerRadius, height: PLINTH.faceTop - PLINTH.faceBottom};

/** In scene units. */
const FONT_SIZE = 4.5;
const MAX_FILL_FRACTION = 0.9;
const MAX_WIDELY_SPACED_LENGTH = 13;

function getNameBox(layout: Layout): FittedText {
  const letterSpacing = layout.caption.capitalName.length <= MAX_WIDELY_SPACED_LENGTH ? '0.3em' : '0.1em';
  return {
    x: 0,
    y: 0,
    width: NAME_AREA.width * MAX_FILL_FRACTION,
    height: NAME_AREA.height * MAX_FILL_FRACTION,
    fontFamily: NAME_FONT_FAMILY,
    fontSize: FONT_SIZE,
    letterSpacing,
  };
}

/** Returns the width of the letters in NAME_AREA, in scene units. */
export function measureNameWidth({layout}: {layout: Layout}): number {
  return measureFittedText(layout.caption.capitalName, getNameBox(layout));
}

/** Returns a texture for NAME_AREA whose alpha is the town's name in capitals, shrunk to fit with its accents. */
export function createNameTexture(passes: PassRenderer, layout: Layout, resolution: number): Texture {
  const {caption, profile} = layout;
  const box = getNameBox(layout);
  function drawName(context: CanvasRenderingContext2D): void {
    const nameWidth = fillFittedText(context, caption.capitalName, box);
    if (profile.hasOrnaments) drawOrnaments(context, nameWidth / 2, box.width / 2);
  }
  return createViewTexture(passes, {...NAME_AREA, y: 0}, drawName, resolution);
}

/** Flanks the name with a diamond and a tapering rule, where there is room. Distances are from the center. */
function drawOrnaments(context: CanvasRenderingContext2D, nameEnd: number, faceEnd: number): void {
  const diamondRadius = FONT_SIZE * 0.17;
  const diamondCenter = nameEnd + 4 * diamondRadius;
  const ruleStart = diamondCenter + 2 * diamondRadius;
  if (ruleStart + FONT_SIZE > faceEnd) return;
  const ornament = new Path2D(
    `M ${diamondCenter - diamondRadius} 0 L ${diamondCenter} ${diamondRadius} L ${diamondCenter + diamondRadius} 0 L ${diamondCenter} ${-diamondRadius} Z` +
      `M ${ruleStart} ${diamondRadius / 3} L ${faceEnd} 0 L ${ruleStart} ${-diamondRadius / 3} Z`,
  );
  context.fill(ornament);
  context.scale(-1, 1);
  context.fill(ornament);
}
