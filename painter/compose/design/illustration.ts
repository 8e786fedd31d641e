import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';
import type {DesignInput} from '@veduta/painter/compose/design/designInput';
import {listPosterPalettes} from '@veduta/painter/compose/design/posterPalettes';
import {pickVariant} from '@veduta/painter/compose/variant';
import type {Range} from '@veduta/painter/models/kit';
import type {PosterDesign, PosterMotif} from '@veduta/painter/models/scene/design';

/** In view units. */
const DISC_RADII: Record<WeatherPhrase['time'], Range> = {night: [10, 13], dawn: [17, 22], day: [12, 17], golden: [22, 29]};
/** These motifs center on a large sun. */
const CENTERED_SUN_RADII: Partial<Record<PosterMotif, number>> = {rings: 43, arches: 32};
const STREAMLINED_MOTIFS: readonly PosterMotif[] = ['lines', 'arches', 'strata'];
const CLOUD_BANK_MOTIFS: readonly PosterMotif[] = ['rays', 'waves'];
const MAX_FAIR_OVERCAST = 0.5;
const DARK_BAND_PROBABILITY = 0.6;

function listMotifs({weather, options: {posterMotifs}}: DesignInput): readonly PosterMotif[] {
  if (weather.fog > 0) return posterMotifs.veiled;
  if (weather.overcast > MAX_FAIR_OVERCAST) return posterMotifs.overcast;
  return weather.sunVisibility + weather.moonVisibility > 0 ? posterMotifs.fair : posterMotifs.veiled;
}

export function designPoster(input: DesignInput): PosterDesign {
  const {brief, weather, options, variantIndex, random} = input;
  const {time, sky, precipitation} = brief.phrase;
  const motif = pickVariant(variantIndex, listMotifs(input));
  const centeredRadius = time === 'night' ? undefined : CENTERED_SUN_RADII[motif];
  // White icicles and snowdrifts show only on a dark band.
  const needsDarkBand = time === 'night' || weather.ice > 0 || weather.snowCover > 0;
  const palettes = options.hasPosterPalettes ? listPosterPalettes(brief.phrase) : [];
  const isShower = palettes.length > 0 && precipitation !== 'none' && weather.overcast <= MAX_FAIR_OVERCAST;
  return {
    style: 'illustration',
    motif,
    colorway: pickVariant(variantIndex, options.colorways),
    // Motifs rotate with `variantIndex` itself, so this pairs each with every palette.
    ...(palettes.length > 0 && {palette: pickVariant(variantIndex + Math.floor(variantIndex / palettes.length), palettes)}),
    cloudShape: precipitation === 'none' && STREAMLINED_MOTIFS.includes(motif) ? 'streamlined' : 'cumulus',
    hasHorizonCloudBank: isShower || (sky === 'partlyCloudy' && CLOUD_BANK_MOTIFS.includes(motif)),
    discRadius: centeredRadius ?? random.nextBetween(...DISC_RADII[time]),
    isDiscCentered: centeredRadius !== undefined,
    hasDarkTitleBand: random.nextBoolean(DARK_BAND_PROBABILITY) || needsDarkBand,
  };
}
