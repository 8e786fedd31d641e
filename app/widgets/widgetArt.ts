import {TOWN_MODEL_CROPS} from '@veduta/app/previews/townModel';
import {getWeatherChange} from '@veduta/app/scenes/rules/weatherChange';
import type {SavedScene} from '@veduta/app/scenes/schemas';
import {getScrimColor, type OverlayColor} from '@veduta/app/theme';
import {FALLBACK_PHRASE, getSkyTheme} from '@veduta/app/theme/skyThemes';
import {getLargeWidgetCrop, type SceneCrops, TEXT_OVERLAY_COLORS, type TextOverlayStyle} from '@veduta/domain/framing';
import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';

export const WIDGET_SIZES = ['small', 'medium', 'large'] as const;
export type WidgetSize = (typeof WIDGET_SIZES)[number];

/** A Miniature town has a landmark near its edge, which a longer fade would hide. */
const FADE_FRACTIONS = {miniatureTown: 0.22, other: 0.4};

/** A full-width crop of a 9:16 picture. */
export interface WidgetImage {
  uri: string;
  /** The crop's top edge, as a fraction of the picture's height. */
  cropTop: number;
}

/** What lies behind the text of one widget. */
export interface WidgetArt {
  /** A vertical gradient, evenly spaced. */
  backdropColors: string[];
  /** It fills the small and large widgets, and the right end of the medium one. */
  image?: WidgetImage;
  /** Makes `image` fill the medium widget too, with the scrim on its left half. */
  isWide: boolean;
  /** Shrinks `image` into a frame on the backdrop. */
  isFramed: boolean;
  /** The part of the image's width, from the left, that fades into the backdrop. */
  fadeFraction: number;
  overlayColor: OverlayColor;
  textColor: string;
  /** Behind the text, as `#rrggbbaa`. */
  scrimColor: string;
}

type WidgetScene = Pick<SavedScene, 'crops' | 'inks' | 'style' | 'view' | 'weather'> & {uri: string};

export interface WidgetPictures {
  /** The city's latest scene. */
  scene: WidgetScene | null;
  /** The city's unpainted model, which has a transparent background. */
  modelUri: string | null;
}

function getCropTop(crops: SceneCrops, size: WidgetSize): number {
  return {small: crops.smallWidget, medium: crops.mediumWidget, large: getLargeWidgetCrop(crops)}[size].top;
}

function createArt(backdropColors: string[], overlay: TextOverlayStyle): WidgetArt {
  return {
    backdropColors,
    isWide: false,
    isFramed: false,
    fadeFraction: 0,
    overlayColor: overlay.color,
    textColor: TEXT_OVERLAY_COLORS[overlay.color].text,
    scrimColor: getScrimColor(overlay),
  };
}

function getSkyArt(phrase: WeatherPhrase): WidgetArt {
  const {gradient, topOverlay} = getSkyTheme(phrase);
  // Text reaches the bottom of a widget, where a dark sky is too pale for white.
  return createArt(topOverlay === 'white' ? gradient.slice(0, 2) : gradient, {color: topOverlay, scrimOpacity: 0});
}

/** A scene of release 1.0 has no measured backdrop, so it gets the sky of its own weather. */
function getBackdropArt({inks: {mediumWidget}, weather}: WidgetScene): WidgetArt {
  return mediumWidget ? createArt(mediumWidget.colors, {color: mediumWidget.textColor, scrimOpacity: 0}) : getSkyArt(weather?.phrase ?? FALLBACK_PHRASE);
}

function getMediumSceneArt(scene: WidgetScene): WidgetArt {
  const {crops, inks, style, uri, view} = scene;
  const backdropArt = getBackdropArt(scene);
  const image = {uri, cropTop: crops.mediumWidget.top};
  if (inks.wideWidget) return {...createArt(backdropArt.backdropColors, inks.wideWidget), image, isWide: true};
  return {...backdropArt, image, fadeFraction: style === 'miniature' && view === 'town' && inks.mediumWidget ? FADE_FRACTIONS.miniatureTown : FADE_FRACTIONS.other};
}

function getSceneArt(scene: WidgetScene, size: WidgetSize): WidgetArt {
  if (size === 'medium') return getMediumSceneArt(scene);
  const {crops, inks, uri} = scene;
  const {backdropColors} = getBackdropArt(scene);
  if (size === 'large' && inks.largeWidget) return {...createArt(backdropColors, inks.largeWidget), image: {uri, cropTop: getCropTop(crops, size)}};
  return {...createArt(backdropColors, inks.smallWidget), image: {uri, cropTop: crops.smallWidget.top}};
}

/** Returns the latest scene, framed if it contradicts the precipitation of `phrase`, or else the town's model under the sky of `phrase`. */
export function getWidgetArt({scene, modelUri}: WidgetPictures, phrase: WeatherPhrase | null, size: WidgetSize): WidgetArt {
  const skyArt = getSkyArt(phrase ?? FALLBACK_PHRASE);
  if (!scene) return modelUri === null ? skyArt : {...skyArt, image: {uri: modelUri, cropTop: getCropTop(TOWN_MODEL_CROPS, size)}};
  const isContradicted = phrase && scene.weather && getWeatherChange(scene.weather.phrase, phrase) === 'precipitation';
  return isContradicted ? {...skyArt, image: {uri: scene.uri, cropTop: scene.crops.thumbnail.top}, isFramed: true} : getSceneArt(scene, size);
}
