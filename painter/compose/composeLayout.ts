import type {Brief} from '@veduta/domain/brief';
import {getTownCrops} from '@veduta/domain/framing';
import type {Style} from '@veduta/domain/sceneOptions';
import {toWallClock} from '@veduta/domain/time';
import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';
import {composeAppearance, composeBlueHourAppearance} from '@veduta/painter/compose/composeAppearance';
import {composeDiorama} from '@veduta/painter/compose/composeDiorama';
import {fitCropsToView} from '@veduta/painter/compose/crops';
import {addHouseDesigns} from '@veduta/painter/compose/design/houses';
import {chooseLoopZoom} from '@veduta/painter/compose/loopZoom';
import {findPaintedEvent} from '@veduta/painter/compose/paintedEvent';
import {composeRows} from '@veduta/painter/compose/rows/composeRows';
import {isBlueHour} from '@veduta/painter/compose/sky/blueHour';
import {listIslets} from '@veduta/painter/compose/sky/islets';
import {chooseMoodLight} from '@veduta/painter/compose/sky/mood';
import {extendToLandscape} from '@veduta/painter/compose/surroundings/extendToLandscape';
import {applyPlaceKind} from '@veduta/painter/compose/town/destinations';
import {describeTown} from '@veduta/painter/compose/town/town';
import {composeView} from '@veduta/painter/compose/views/composeView';
import {WINDS} from '@veduta/painter/compose/weather';
import {hashSeed, Random} from '@veduta/painter/models/kit';
import type {Appearance} from '@veduta/painter/models/scene/appearance';
import {type Camera, CAMERAS} from '@veduta/painter/models/scene/camera';
import type {Layout} from '@veduta/painter/models/scene/layout';

type Composition = Omit<Layout, keyof Appearance | 'loopZoom'>;

const STYLE_STAGINGS: Record<Style, Pick<Layout, 'staging' | 'camera' | 'base'>> = {
  miniature: {staging: 'diorama', camera: CAMERAS.tabletop, base: 'plinth'},
  illustration: {staging: 'diorama', camera: CAMERAS.poster, base: 'landscape'},
  watercolor: {staging: 'diorama', camera: CAMERAS.sketch, base: 'landscape'},
  pixel: {staging: 'diorama', camera: CAMERAS.isometric, base: 'island'},
  papercut: {staging: 'rows', camera: CAMERAS.frontal, base: 'none'},
};

/** The fraction of a viewpoint's camera offset that each style follows. Pixel's lines need their exact slope, and a poster its horizon. */
const CAMERA_FREEDOMS: Record<Style, Camera> = {
  miniature: {azimuth: 0.85, elevation: 0.8},
  illustration: {azimuth: 0.8, elevation: 0},
  watercolor: {azimuth: 1, elevation: 0.4},
  pixel: {azimuth: 0, elevation: 0},
  papercut: {azimuth: 0, elevation: 0},
};

const COMPOSERS = {diorama: composeDiorama, rows: composeRows, world: composeView};

const SMOKE_COUNTS: Record<WeatherPhrase['warmth'], number> = {freezing: 9, cold: 6, mild: 1, warm: 0, hot: 0};

/** Two decimals are a sixth of a pixel in the largest picture. */
function roundNumber(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Math.round(value * 100) / 100 : value;
}

function getStaging({style, view}: Brief, offset: Camera): Pick<Layout, 'staging' | 'camera' | 'base'> {
  // The view's composer replaces the camera with its own, which has the same azimuth.
  if (view !== 'town' && style !== 'papercut') return {staging: 'world', camera: CAMERAS.frontal, base: 'none'};
  const {azimuth, elevation} = STYLE_STAGINGS[style].camera;
  const freedom = CAMERA_FREEDOMS[style];
  const camera = {azimuth: azimuth + Math.round(offset.azimuth * freedom.azimuth), elevation: elevation + Math.round(offset.elevation * freedom.elevation)};
  return {...STYLE_STAGINGS[style], camera};
}

/** Composes the picture that a brief asks for. The same brief gives the same layout, exactly as it reads back from JSON. */
export function composeLayout(requestedBrief: Brief): Layout {
  const brief = applyPlaceKind(requestedBrief);
  const {phrase, place, neighborhood, seed} = brief;
  const town = describeTown(brief);
  const staging = getStaging(brief, town.viewpoint.cameraOffset);
  const random = new Random(hashSeed(place.id, neighborhood?.name ?? '', seed));
  // The wind blows across the picture, where flags and smoke show it best.
  const wind = {yaw: staging.camera.azimuth + random.pickItem([0, 180]), strength: WINDS[phrase.wind].strength};
  const clock = toWallClock(brief.localTime);
  const input = {brief, town, base: staging.base, camera: staging.camera, wind, random};
  const scene = COMPOSERS[staging.staging](input);
  // Watercolor brushes in its own birds, beside which the modelled ones look like specks.
  if (brief.style === 'watercolor') scene.movers = scene.movers.filter(({model}) => model.type !== 'prop' || model.id !== 'bird');
  if (staging.base === 'island') scene.movers.push(...listIslets({...input, camera: scene.camera ?? input.camera}));
  const composition: Composition = {
    version: 2,
    view: brief.view,
    crops: getTownCrops(brief.style),
    ...staging,
    clockHour: clock.getUTCHours() + clock.getUTCMinutes() / 60,
    environment: town.environment,
    wind,
    smokeCount: SMOKE_COUNTS[phrase.warmth],
    ...(staging.base === 'landscape' ? extendToLandscape(input, scene) : scene),
  };
  const appearance = isBlueHour(brief) ? composeBlueHourAppearance(brief) : composeAppearance(brief);
  // Crops are fractions of the picture, for which two decimals are too few.
  return addHouseDesigns({
    ...(JSON.parse(JSON.stringify(composition, roundNumber)) as Composition),
    crops: fitCropsToView(composition.crops, brief.view),
    event: findPaintedEvent({...composition, effects: appearance.effects}, town.activity.event),
    loopZoom: chooseLoopZoom(brief, composition.crops),
    ...appearance,
    light: brief.style === 'miniature' ? {...appearance.light, ...chooseMoodLight(brief)} : appearance.light,
  });
}
