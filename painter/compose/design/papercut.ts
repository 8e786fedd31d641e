import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';
import type {DesignInput} from '@veduta/painter/compose/design/designInput';
import {listPaperSets} from '@veduta/painter/compose/design/paperSets';
import {pickVariant} from '@veduta/painter/compose/variant';
import type {PaperDesign, Shower} from '@veduta/painter/models/scene/design';

const MIN_OPEN_SKY_VISIBILITY = 0.5;

function createShower(shape: Shower['shape'], count: number, cyclesPerLoop: number): Shower {
  return {shape, count, cyclesPerLoop};
}

const SHOWERS: Record<WeatherPhrase['precipitation'], PaperDesign['showers']> = {
  none: {rain: [], snow: []},
  drizzle: {rain: [createShower('needles', 330, 3)], snow: []},
  rain: {rain: [createShower('strips', 170, 4), createShower('drops', 46, 4)], snow: []},
  downpour: {rain: [createShower('strips', 320, 6), createShower('drops', 50, 6)], snow: []},
  thunderstorm: {rain: [createShower('strips', 220, 6)], snow: []},
  sleet: {rain: [createShower('needles', 150, 4)], snow: [createShower('flakes', 30, 3), createShower('dots', 110, 4)]},
  snow: {rain: [], snow: [createShower('dots', 260, 1), createShower('flakes', 34, 1)]},
};

export function designPapercut({brief, weather, options, variantIndex, random}: DesignInput): PaperDesign {
  const isSkyOpen = Math.max(weather.sunVisibility, weather.moonVisibility) > MIN_OPEN_SKY_VISIBILITY;
  const {open, covered, foggy = covered} = options.paperMotifs;
  const coveredMotifs = weather.fog > 0 ? foggy : covered;
  return {
    style: 'papercut',
    motif: pickVariant(variantIndex, isSkyOpen ? open : coveredMotifs),
    motifSide: random.pickItem([-1, 1] as const),
    // The other views fill the frame to its edges.
    hasSurround: brief.view === 'town' && pickVariant(variantIndex, options.paperSurrounds),
    skyHueShift: pickVariant(variantIndex, options.paperHueShifts),
    ...(options.hasPaperSets && {papers: pickVariant(variantIndex, listPaperSets(brief.phrase))}),
    backlight: pickVariant(variantIndex, options.backlights),
    rayCount: pickVariant(variantIndex, options.rayCounts),
    rayShape: pickVariant(variantIndex, options.rayShapes),
    showers: SHOWERS[brief.phrase.precipitation],
  };
}
