import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';
import type {LayoutBuilder} from '@veduta/painter/compose/layoutBuilder';
import {composeSky} from '@veduta/painter/compose/sky/composeSky';
import {addFlyers} from '@veduta/painter/compose/sky/flyers';
import type {Skyline} from '@veduta/painter/compose/sky/skyline';
import {DEFAULT_VIEWPORT, type Viewport} from '@veduta/painter/models/scene/camera';
import type {Sky} from '@veduta/painter/models/scene/layout';

/** In view units. A zoomed town stands taller, so its sky is raised by this much. */
const ZOOMED_SKY_LIFT = 22;

/** Fits clouds and the sun or moon above the `town` view, and adds its flyers. `getTownSkyline` is measured before `viewport` applies. */
export function composeTownSky(builder: LayoutBuilder, phrase: WeatherPhrase, getTownSkyline: Skyline, viewport?: Viewport, lift = viewport ? ZOOMED_SKY_LIFT : 0): Sky {
  const {x, y, zoom} = viewport ?? DEFAULT_VIEWPORT;
  const skyViewport = {x, y: y + lift / zoom, zoom};
  const getSkyline: Skyline = (viewX, halfWidth) => (getTownSkyline(viewX / zoom + x, halfWidth / zoom) - skyViewport.y) * zoom;
  const {lightAzimuth} = builder.town.viewpoint;
  const sky = composeSky(phrase, getSkyline, builder.random, phrase.time === 'dawn' || (lightAzimuth ?? 0) > 0);
  addFlyers(builder, sky, getSkyline, skyViewport);
  return {...sky, clouds: sky.clouds.map(cloud => ({...cloud, y: cloud.y + lift})), disc: {...sky.disc, y: sky.disc.y + lift}, lightAzimuth};
}
