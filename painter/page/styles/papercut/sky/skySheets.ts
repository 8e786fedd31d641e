import {CanvasTexture, LinearFilter, NearestFilter, type Texture} from 'three';

import {createRectangle, insetPolygon, type Polygon, type Range, sampleRange} from '@veduta/painter/models/kit';
import {SAFE_VIEW, VIEW} from '@veduta/painter/models/scene/camera';
import {getDesign, type PaperMotif} from '@veduta/painter/models/scene/design';
import {createCanvasContext} from '@veduta/painter/page/canvas';
import {getFlash} from '@veduta/painter/page/effects/lightning';
import {clipRegion, type Region, type ViewRect} from '@veduta/painter/page/gpu/layer';
import {createStrip} from '@veduta/painter/page/landscape/landscape';
import {getRows} from '@veduta/painter/page/landscape/rows';
import {FRAME_AREA} from '@veduta/painter/page/stage/projection';
import {findSkyRegion} from '@veduta/painter/page/stage/skyRegion';
import type {SceneContext, Stage} from '@veduta/painter/page/stage/stage';
import {toPath} from '@veduta/painter/page/styles/papercut/cutouts/cutouts';
import {cutAperture, cutSurround} from '@veduta/painter/page/styles/papercut/sky/motifs';
import skySheetsShader from '@veduta/painter/page/styles/papercut/sky/skySheets.glsl';
import surroundShader from '@veduta/painter/page/styles/papercut/sky/surround.glsl';
import swaySkyShader from '@veduta/painter/page/styles/papercut/sky/swaySky.glsl';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';

/** The outermost sheets, where they stand in front of the town and frame it. */
const SURROUND = {sheetCount: 2, top: 122};
/** The blur's standard deviation in view units, by day and at night. */
const SHADOW_SOFTNESS: Range = [2.8, 3.6];
/** `uRestLimits` of swaySky.glsl. */
const REST_LIMITS = {open: [VIEW.width, 132], surrounded: [54, 98]};
const CLOUD_MOTIFS: readonly PaperMotif[] = ['cloudArch', 'cloudDeck', 'cloudCleft'];
/** More banks would crowd each other's lobes. */
const MAX_CLOUD_SHEET_COUNT = 6;
const BLUR_PIXELS = 4;
const FOIL = {edgeWidth: 0.5, dotSize: 0.8, dotSpacing: 2.6, dotInset: 2.1};

interface SkySheet {
  aperture: Polygon;
  isInFront: boolean;
}

function listSheets({layout}: SceneContext): SkySheet[] {
  const {motif, motifSide: side, hasSurround} = getDesign(layout, 'papercut');
  const frontCount = hasSurround ? SURROUND.sheetCount : 0;
  const {skyRise: rise, focus} = getRows(layout);
  const sheetCount = Math.min(layout.profile.skySheetCount, CLOUD_MOTIFS.includes(motif) ? MAX_CLOUD_SHEET_COUNT : Infinity);
  return sampleRange(sheetCount, (fraction, index) => {
    const frontIndex = index - (sheetCount - frontCount);
    return {
      aperture: frontIndex < 0 ? cutAperture(motif, {fraction, index, disc: layout.sky.disc, focusX: focus?.x, rise, side, seed: layout.seed}) : cutSurround(frontIndex),
      isInFront: frontIndex >= 0,
    };
  });
}

/** Paints the stack of sheets as data: red is its height, green marks the sheets in front of the town, and blue is gold foil. */
function paintStack(sheets: readonly SkySheet[], pixelsPerUnit: number, hasFoil: boolean): HTMLCanvasElement {
  const [width, height] = [Math.round(VIEW.width * pixelsPerUnit), Math.round(VIEW.height * pixelsPerUnit)];
  const context = createCanvasContext({width, height}, {isOpaque: true});
  context.scale(width / VIEW.width, -height / VIEW.height);
  context.translate(-VIEW.left, -VIEW.bottom - VIEW.height);
  sheets.forEach(({aperture, isInFront}, index) => {
    const channels = `${Math.round((255 * (index + 1)) / sheets.length)} ${isInFront ? 255 : 0}`;
    context.fillStyle = `rgb(${channels} 0)`;
    context.fill(toPath([createRectangle(VIEW.height * 2, VIEW.height * 2), aperture]), 'evenodd');
    if (!hasFoil || (index % 2 === 1 && !isInFront)) return;
    Object.assign(context, {strokeStyle: `rgb(${channels} 255)`, lineWidth: FOIL.edgeWidth, lineCap: 'round', lineJoin: 'round'});
    context.setLineDash([]);
    context.stroke(toPath([aperture]));
    if (!isInFront) return;
    context.lineWidth = FOIL.dotSize;
    context.setLineDash([0, FOIL.dotSpacing]);
    context.stroke(toPath([insetPolygon(aperture, -FOIL.dotInset)]));
  });
  return context.canvas;
}

function blurCanvas(canvas: HTMLCanvasElement): HTMLCanvasElement {
  const context = createCanvasContext(canvas);
  context.filter = `blur(${BLUR_PIXELS}px)`;
  context.drawImage(canvas, 0, 0);
  return context.canvas;
}

/** Returns the part of the frame around the safe region, in which a surround can cover something. */
function getSurroundRegion(): Region {
  const sideWidth = VIEW.width / 2 - SAFE_VIEW.right + 4;
  const createSpan = (x: number, width: number, [bottom, top]: Range): ViewRect => ({x, width, y: (bottom + top) / 2, height: top - bottom});
  return [
    createSpan(0, VIEW.width, [VIEW.bottom, SAFE_VIEW.bottom]),
    createSpan(0, VIEW.width, [SAFE_VIEW.top, SURROUND.top]),
    ...[-1, 1].map(side => createSpan((side * (VIEW.width - sideWidth)) / 2, sideWidth, [SAFE_VIEW.bottom, SAFE_VIEW.top])),
  ];
}

/** The sky: a stack of sheets, each with a larger opening than the one behind it. */
export function prepareSkySheets(stage: Stage): {drawBackground: FrameDrawer; drawSurround: FrameDrawer | null} {
  const {passes, frame, layout} = stage;
  const sheets = listSheets(stage);
  const softness = SHADOW_SOFTNESS[Number(layout.light.time === 'night')];
  const toTexture = (canvas: HTMLCanvasElement, filter: typeof LinearFilter | typeof NearestFilter): Texture =>
    passes.trackResource(Object.assign(new CanvasTexture(canvas), {flipY: false, generateMipmaps: false, minFilter: filter, magFilter: filter}));
  const {motif} = getDesign(layout, 'papercut');
  const isCloudy = CLOUD_MOTIFS.includes(motif);
  // Gilded lobes would read as cracks.
  const hasFoil = layout.profile.hasOrnaments && !isCloudy;
  const stack = {
    uStack: toTexture(paintStack(sheets, passes.pixelsPerUnit, hasFoil), NearestFilter),
    uBlurredStack: toTexture(blurCanvas(paintStack(sheets, BLUR_PIXELS / softness, false)), LinearFilter),
  };
  const sky = passes.renderLayer(skySheetsShader, {area: FRAME_AREA, uniforms: {...stack, uSheetCount: sheets.length, uBillowing: Number(isCloudy)}});
  const hasSurround = sheets.some(sheet => sheet.isInFront);
  const restLimits = hasSurround ? REST_LIMITS.surrounded : REST_LIMITS.open;
  const swayRegion = clipRegion(findSkyRegion(stage), createStrip(SAFE_VIEW.bottom, restLimits[1]));
  function drawBackground(phase: number): void {
    passes.gpu.copyLayer(frame, sky);
    if (phase === 0 && stage.weather.lightning === 0) return;
    passes.fillLayer(frame, swaySkyShader, {
      region: swayRegion,
      uniforms: {uSky: sky, uFlash: getFlash(stage, phase), uRestLimits: restLimits},
    });
  }
  if (!hasSurround) return {drawBackground, drawSurround: null};

  const region = getSurroundRegion();
  const surround = passes.renderLayer(surroundShader, {area: FRAME_AREA, region, filter: 'nearest', uniforms: {...stack, uSky: sky}});
  return {drawBackground, drawSurround: () => passes.drawLayer(frame, surround, region)};
}
