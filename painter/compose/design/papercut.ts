import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';
import type {DesignInput} from '@veduta/painter/compose/design/designInput';
import {pickVariant} from '@veduta/painter/compose/variant';
import type {PaperDesign, Shower} from '@veduta/painter/models/scene/design';

const MIN_OPEN_SKY_VISIBILITY = 0.5;

function createShower(shape: Shower['shape'], count: number, cyclesPerLoop: number): Shower {
  return {shape, count, cyclesPerLoop};
}

const SHOWERS: Record<WeatherPhrase['precipitation'], PaperDesign['showers']> = {
  none: {rain: [], snow: []},
  drizzle: {rain: [createShower('beads', 190, 3)], snow: []},
  rain: {rain: [createShower('drops', 150, 4)], snow: []},
  downpour: {rain: [createShower('strips', 230, 6), createShower('drops', 90, 6)], snow: []},
  thunderstorm: {rain: [createShower('strips', 110, 6), createShower('drops', 70, 6)], snow: []},
  sleet: {rain: [createShower('drops', 80, 4)], snow: [createShower('flakes', 30, 3), createShower('dots', 110, 4)]},
  snow: {rain: [], snow: [createShower('dots', 190, 1), createShower('flakes', 60, 1)]},
};

export function designPapercut({brief, weather, options, variantIndex, random}: DesignInput): PaperDesign {
  const isSkyOpen = Math.max(weather.sunVisibility, weather.moonVisibility) > MIN_OPEN_SKY_VISIBILITY;
  const horizonPaper = options.horizonPapers && pickVariant(variantIndex, options.horizonPapers);
  return {
    style: 'papercut',
    motif: pickVariant(variantIndex, options.paperMotifs[isSkyOpen ? 'open' : 'covered']),
    motifSide: random.pickItem([-1, 1] as const),
    // The other views fill the frame to its edges.
    hasSurround: brief.view === 'town' && pickVariant(variantIndex, options.paperSurrounds),
    skyHueShift: pickVariant(variantIndex, options.paperHueShifts),
    ...(horizonPaper !== undefined && {horizonPaper}),
    backlight: pickVariant(variantIndex, options.backlights),
    rayCount: pickVariant(variantIndex, options.rayCounts),
    rayShape: pickVariant(variantIndex, options.rayShapes),
    showers: SHOWERS[brief.phrase.precipitation],
  };
}
