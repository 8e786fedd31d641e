import {TOWN_PICTURES} from '@veduta/app/assets/widgets';
import {SKY_THEMES, type SkyThemeName} from '@veduta/app/theme/skyThemes';
import {type TextOverlayStyle, TEXT_OVERLAY_COLORS, SCENE_ASPECT_RATIO, type SceneCrops, type Size, SMALL_WIDGET_REGION, THUMBNAIL_REGION} from '@veduta/domain/framing';

export const WIDGET_SIZES = ['small', 'medium'] as const;
export type WidgetSize = (typeof WIDGET_SIZES)[number];

/** The square crops of the bundled town pictures. The placeholder's leaves room for a line of text under the town. */
const TOWN_CROP_TOPS = {small: SMALL_WIDGET_REGION.top, medium: 0.305, placeholder: THUMBNAIL_REGION.top};

/** A full-width, square crop of a 9:16 picture. */
export interface WidgetImage {
  /** A bundled asset's id, or a local URI. */
  source: number | string;
  /** The crop's top edge, as a fraction of the picture's height. */
  cropTop: number;
}

export interface WidgetPicture {
  images: Record<WidgetSize, WidgetImage>;
  /** The colours of the text over the small widget's image, and of the two ends of the scrim behind it. */
  overlay: {text: string; scrimTop: string; scrimBottom: string};
}

function buildPicture(source: WidgetImage['source'], cropTops: Record<WidgetSize, number>, {color, scrimOpacity}: TextOverlayStyle): WidgetPicture {
  const {text, scrim} = TEXT_OVERLAY_COLORS[color];
  const scrimAlpha = Math.round(scrimOpacity * 255);
  return {
    images: {small: {source, cropTop: cropTops.small}, medium: {source, cropTop: cropTops.medium}},
    overlay: {text, scrimTop: scrim + scrimAlpha.toString(16).padStart(2, '0'), scrimBottom: `${scrim}00`},
  };
}

export function buildScenePicture(previewUri: string, crops: SceneCrops, overlay: TextOverlayStyle): WidgetPicture {
  return buildPicture(previewUri, {small: crops.smallWidget.top, medium: crops.mediumWidget.top}, overlay);
}

export function buildTownPicture(themeName: SkyThemeName): WidgetPicture {
  return buildPicture(TOWN_PICTURES[themeName], TOWN_CROP_TOPS, {color: SKY_THEMES[themeName].topOverlay, scrimOpacity: 0});
}

export const PLACEHOLDER_PICTURE = buildPicture(TOWN_PICTURES.day, {...TOWN_CROP_TOPS, small: TOWN_CROP_TOPS.placeholder}, {color: SKY_THEMES.day.bottomOverlay, scrimOpacity: 0});

/** Positions the whole picture in a clipping box of `boxSize`, so that the box shows the crop. A box that is taller than wide shows more of the picture. */
export function getImageFrame({cropTop}: WidgetImage, boxSize: Size): Size & {left: number; top: number} {
  const width = Math.max(boxSize.width, boxSize.height * SCENE_ASPECT_RATIO);
  const height = width / SCENE_ASPECT_RATIO;
  return {width, height, left: (boxSize.width - width) / 2, top: -Math.min(cropTop * height, height - boxSize.height)};
}
