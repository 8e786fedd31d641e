import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';
import {RELEASE_1_DESIGN_OPTIONS} from '@veduta/painter/compose/design/release1Options';
import type {Color} from '@veduta/painter/models/kit';
import type {Colorway, PaperMotif, PosterMotif, RayShape, SkyMixture, Vignette} from '@veduta/painter/models/scene/design';

/** The lists that consecutive seeds rotate through. Within a style, lengths that share no factor delay the first repeat. */
export interface DesignOptions {
  /** By day the tint tells the warmth, so each band keeps to a family of its own. The first hue of a list is close to the untinted backdrop. */
  tintHues: Record<WeatherPhrase['warmth'] | Exclude<WeatherPhrase['time'], 'day'>, readonly Color[]>;
  /** The `veiled` motifs suggest no sun. */
  posterMotifs: Record<'fair' | 'overcast' | 'veiled', readonly PosterMotif[]>;
  colorways: readonly Colorway[];
  hasPosterPalettes?: boolean;
  skyMixtures: readonly SkyMixture[];
  vignettes: readonly Vignette[];
  /** Watercolor's palettes and its bank of cumulus. */
  hasWatercolorSkies?: boolean;
  /** No `covered` motif has a round center, which would pass for a sun. */
  paperMotifs: Record<'open' | 'covered', readonly PaperMotif[]> & {foggy?: readonly PaperMotif[]};
  paperSurrounds: readonly boolean[];
  /** A shift beyond 0.015 would read as another warmth band. */
  paperHueShifts: readonly number[];
  hasPaperSets?: boolean;
  backlights: readonly Color[];
  rayCounts: readonly number[];
  rayShapes: readonly RayShape[];
  hasPearlDecks?: boolean;
  hasPixelColorways?: boolean;
}

/** The options of new pictures. To change a list, override it here. */
export const DESIGN_OPTIONS: DesignOptions = {
  ...RELEASE_1_DESIGN_OPTIONS,
  hasWatercolorSkies: true,
  // Scallops look like the waves of a sea.
  posterMotifs: {...RELEASE_1_DESIGN_OPTIONS.posterMotifs, overcast: ['billows', 'heaps', 'strata']},
  hasPosterPalettes: true,
  // An oval is too low for the landmarks.
  vignettes: RELEASE_1_DESIGN_OPTIONS.vignettes.map(vignette => ({...vignette, isOval: 0})),
  paperMotifs: {open: ['halo', 'waves', 'rings', 'arches', 'contours'], covered: ['cloudArch', 'cloudDeck', 'cloudCleft'], foggy: ['waves', 'halo']},
  // A surround would hide the plants that frame the view.
  paperSurrounds: [false],
  rayShapes: ['rings'],
  hasPaperSets: true,
  hasPearlDecks: true,
  hasPixelColorways: true,
};
