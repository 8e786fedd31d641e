import type {EffectRenderers} from '@veduta/painter/page/effects/effectRenderers';
import type {Stage} from '@veduta/painter/page/stage/stage';
import {prepareButterflies} from '@veduta/painter/page/styles/papercut/air/butterflies';
import {prepareFireflies} from '@veduta/painter/page/styles/papercut/air/fireflies';
import {prepareFrost} from '@veduta/painter/page/styles/papercut/air/frost';
import {preparePrecipitation} from '@veduta/painter/page/styles/papercut/air/paperPrecipitation';
import {prepareGusts, prepareLeaves} from '@veduta/painter/page/styles/papercut/air/paperWind';
import {prepareSmoke, prepareVellum} from '@veduta/painter/page/styles/papercut/air/vellum';
import type {PaperPalette} from '@veduta/painter/page/styles/papercut/paperPalette';
import {prepareBolt, prepareRainbow} from '@veduta/painter/page/styles/papercut/sky/paperClouds';
import {prepareStars} from '@veduta/painter/page/styles/papercut/sky/paperStars';

interface PaperStage extends Stage {
  palette: PaperPalette;
}

export const PAPERCUT_EFFECTS: EffectRenderers<PaperStage> = {
  stars: {layer: 'backdrop', prepareDrawer: prepareStars},
  rainbow: {layer: 'sky', prepareDrawer: prepareRainbow},
  lightning: {layer: 'sky', prepareDrawer: prepareBolt},
  smoke: {layer: 'air', prepareDrawer: stage => prepareSmoke(stage, stage.palette)},
  vapor: {layer: 'air', prepareDrawer: stage => prepareVellum(stage, stage.palette)},
  butterflies: {layer: 'air', prepareDrawer: prepareButterflies},
  fireflies: {layer: 'air', prepareDrawer: prepareFireflies},
  gusts: {layer: 'backdrop', prepareDrawer: stage => prepareGusts(stage, stage.palette)},
  leaves: {layer: 'air', prepareDrawer: prepareLeaves},
  rain: {layer: 'air', prepareDrawer: stage => preparePrecipitation(stage, 'rain')},
  snow: {layer: 'air', prepareDrawer: stage => preparePrecipitation(stage, 'snow')},
  frost: {layer: 'air', prepareDrawer: prepareFrost},
  // Birds are movers. Rows have no level ground to splash on, and paper does not glow.
  birds: null,
  splashes: null,
  beacons: null,
  motes: null,
};
