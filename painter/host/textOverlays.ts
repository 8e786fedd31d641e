import {
  getLargeWidgetCrop,
  type Region,
  type SceneCrops,
  type SceneTextOverlays,
  type Size,
  TEXT_OVERLAY_COLORS,
  type TextOverlayStyle,
  type WidgetBackdrop,
} from '@veduta/domain/framing';

/** Three bytes per pixel, top row first. */
export interface RgbImage extends Size {
  pixels: Uint8Array;
}

/** Above WCAG's 4.5, as a margin for scaling and JPEG decoding on the phone. */
const MIN_CONTRAST_RATIO = 4.8;
const MAX_FAILING_PIXEL_FRACTION = 0.005;
const SCRIM_OPACITIES = Array.from({length: 21}, (_, step) => step / 20);
const MAX_WHITE_TEXT_SCRIM_OPACITY = 0.4;
/** A region whose mean byte value is lower is dark. */
const MAX_DARK_LEVEL = 120;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** The parts of a scene that lie behind text in each placement. */
const WEATHER_TEXT_REGION: Region = {left: 0.04, top: 0.02, width: 0.92, height: 0.255};
const STORY_TEXT_REGION: Region = {left: 0.08, top: 0.09, width: 0.84, height: 0.19};
const ON_THIS_DAY_TEXT_REGION: Region = {left: 0.06, top: 0.14, width: 0.88, height: 0.18};
/** The widget's text lies in the two upper corners of its crop. */
const WIDGET_TEXT = {lefts: [0.06, 0.56], topInset: 0.024, width: 0.38, height: 0.17};
const LARGE_WIDGET_TEXT = {left: 0.04, topInset: 0.02, width: 0.42, height: 0.2};
const WIDE_WIDGET_TEXT = {left: 0.03, width: 0.48};
/** Small text needs the detail behind it muted, even where the contrast would suffice. */
const MIN_WIDE_SCRIM_OPACITY = 0.65;
/** Each color is the median of a strip at the crop's left edge. The strips overlap, which smooths away single objects. */
const BACKDROP_STRIPS = {count: 12, width: 0.02, heightFraction: 0.3};

export function measureTextOverlays(image: RgbImage, crops: SceneCrops): SceneTextOverlays {
  const {lefts, topInset, width, height} = WIDGET_TEXT;
  const widgetTextRegions = lefts.map(left => ({left, top: crops.smallWidget.top + topInset, width, height}));
  const largeWidgetTextRegion = {...LARGE_WIDGET_TEXT, top: getLargeWidgetCrop(crops).top + LARGE_WIDGET_TEXT.topInset};
  const isWide = crops.mediumWidget.height < crops.thumbnail.height;
  return {
    weather: measureTextOverlay(image, [WEATHER_TEXT_REGION]),
    story: measureTextOverlay(image, [STORY_TEXT_REGION]),
    onThisDay: measureTextOverlay(image, [ON_THIS_DAY_TEXT_REGION]),
    smallWidget: measureWidgetOverlay(image, widgetTextRegions),
    mediumWidget: measureBackdrop(image, crops.mediumWidget),
    largeWidget: measureWidgetOverlay(image, [largeWidgetTextRegion]),
    ...(isWide && {wideWidget: measureWideOverlay(image, crops.mediumWidget)}),
  };
}

/** Returns white text if a light scrim makes it readable over `regions`, else navy text, with the lowest sufficient opacity. */
export function measureTextOverlay(image: RgbImage, regions: Region[]): TextOverlayStyle {
  const rows = regions.flatMap(region => listRows(image, region));
  const whiteOpacity = SCRIM_OPACITIES.find(opacity => opacity <= MAX_WHITE_TEXT_SCRIM_OPACITY && isReadable(rows, {color: 'white', scrimOpacity: opacity}));
  if (whiteOpacity !== undefined) return {color: 'white', scrimOpacity: whiteOpacity};
  return {color: 'navy', scrimOpacity: SCRIM_OPACITIES.find(opacity => isReadable(rows, {color: 'navy', scrimOpacity: opacity})) ?? 1};
}

/** Continues the left edge of `crop`, with the text color that needs the least change to it. */
export function measureBackdrop(image: RgbImage, crop: Region): WidgetBackdrop {
  const {count, width, heightFraction} = BACKDROP_STRIPS;
  const stripStep = (crop.height * (1 - heightFraction)) / (count - 1);
  const edgeColors = Array.from({length: count}, (_, index) =>
    getMedianColor(image, {left: crop.left, top: crop.top + index * stripStep, width, height: crop.height * heightFraction}),
  );

  const overlay = findLightestOverlay([Uint8Array.from(edgeColors.flat())]);
  return {textColor: overlay.color, colors: edgeColors.map(rgb => `#${Buffer.from(applyScrim(rgb, overlay)).toString('hex')}`)};
}

/** A widget's text can lie on lit windows at night, where a white scrim would wash the picture out. So a dark region always gets white text. */
function measureWidgetOverlay(image: RgbImage, regions: Region[]): TextOverlayStyle {
  const rows = regions.flatMap(region => listRows(image, region));
  const bytes = Buffer.concat(rows);
  const isDark = bytes.reduce((sum, value) => sum + value, 0) / bytes.length < MAX_DARK_LEVEL;
  return isDark ? {color: 'white', scrimOpacity: findScrimOpacity(rows, 'white')} : measureTextOverlay(image, regions);
}

function findScrimOpacity(rows: Uint8Array[], color: TextOverlayStyle['color']): number {
  return SCRIM_OPACITIES.find(scrimOpacity => isReadable(rows, {color, scrimOpacity})) ?? 1;
}

function measureWideOverlay(image: RgbImage, crop: Region): TextOverlayStyle {
  const {color, scrimOpacity} = measureWidgetOverlay(image, [{...crop, ...WIDE_WIDGET_TEXT}]);
  return {color, scrimOpacity: Math.max(scrimOpacity, MIN_WIDE_SCRIM_OPACITY)};
}

/** Returns the text color that is readable over `rows` with the lower scrim opacity. */
function findLightestOverlay(rows: Uint8Array[]): TextOverlayStyle {
  const [whiteOpacity, navyOpacity] = [findScrimOpacity(rows, 'white'), findScrimOpacity(rows, 'navy')];
  return whiteOpacity <= navyOpacity ? {color: 'white', scrimOpacity: whiteOpacity} : {color: 'navy', scrimOpacity: navyOpacity};
}

function getMedianColor(image: RgbImage, region: Region): number[] {
  const bytes = Buffer.concat(listRows(image, region));
  return [0, 1, 2].map(channel => {
    const values = bytes.filter((_value, offset) => offset % 3 === channel).sort();
    return values[Math.floor(values.length / 2)];
  });
}

function applyScrim(rgb: number[], {color, scrimOpacity}: TextOverlayStyle): number[] {
  return parseHexColor(TEXT_OVERLAY_COLORS[color].scrim).map((scrimValue, channel) => Math.round(rgb[channel] + (scrimValue - rgb[channel]) * scrimOpacity));
}

function listRows({pixels, width, height}: RgbImage, region: Region): Uint8Array[] {
  const left = Math.round(region.left * width);
  const top = Math.round(region.top * height);
  const rowLength = Math.round(region.width * width) * 3;
  return Array.from({length: Math.round(region.height * height)}, (_, row) => {
    const start = ((top + row) * width + left) * 3;
    return pixels.subarray(start, start + rowLength);
  });
}

function isReadable(rows: Uint8Array[], {color, scrimOpacity}: TextOverlayStyle): boolean {
  const textLuminance = parseHexColor(TEXT_OVERLAY_COLORS[color].text).reduce((sum, value, channel) => sum + getChannelLuminance(value, channel), 0);
  // For each channel, the luminance that every byte value contributes once the scrim is blended over it.
  const [red, green, blue] = parseHexColor(TEXT_OVERLAY_COLORS[color].scrim).map((scrimValue, channel) =>
    Float64Array.from({length: 256}, (_, value) => getChannelLuminance(value + (scrimValue - value) * scrimOpacity, channel)),
  );
  let remainingFailures = (rows.reduce((sum, row) => sum + row.length, 0) / 3) * MAX_FAILING_PIXEL_FRACTION;
  for (const row of rows) {
    for (let offset = 0; offset < row.length; offset += 3) {
      const luminance = red[row[offset]] + green[row[offset + 1]] + blue[row[offset + 2]];
      if (getContrastRatio(luminance, textLuminance) < MIN_CONTRAST_RATIO) remainingFailures -= 1;
    }
    if (remainingFailures < 0) return false;
  }
  return true;
}

function parseHexColor(color: string): number[] {
  return [...Buffer.from(color.slice(1), 'hex')];
}

/** One channel's share of the relative luminance, as WCAG 2 defines it. */
function getChannelLuminance(byteValue: number, channel: number): number {
  const value = byteValue / 255;
  return LUMINANCE_WEIGHTS[channel] * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
}

function getContrastRatio(firstLuminance: number, secondLuminance: number): number {
  return (Math.max(firstLuminance, secondLuminance) + 0.05) / (Math.min(firstLuminance, secondLuminance) + 0.05);
}
