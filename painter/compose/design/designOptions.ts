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
  skyMixtures: readonly SkyMixture[];
  vignettes: readonly Vignette[];
  /** No `covered` motif has a round center, which would pass for a sun. */
  paperMotifs: Record<'open' | 'covered', readonly PaperMotif[]>;
  paperSurrounds: readonly boolean[];
  /** A shift beyond 0.015 would read as another warmth band. */
  paperHueShifts: readonly number[];
  horizonPapers?: readonly (Color | undefined)[];
  backlights: readonly Color[];
  rayCounts: readonly number[];
  rayShapes: readonly RayShape[];
  hasPearlDecks?: boolean;
}

/** The options of new pictures. To change a list, override it here. */
export const DESIGN_OPTIONS: DesignOptions = {
  ...RELEASE_1_DESIGN_OPTIONS,
  // An oval is too low for the landmarks.
  vignettes: RELEASE_1_DESIGN_OPTIONS.vignettes.map(vignette => ({...vignette, isOval: 0})),
  paperMotifs: {open: ['rings', 'waves', 'starburst', 'arches', 'petals', 'contours', 'iris', 'waves'], covered: ['cloudBanks', 'waves', 'cloudBanks', 'swags']},
  horizonPapers: [0xffc8cc, 0x88a0f8, undefined, 0xc0a0f0, 0xffdcbc, 0x48c8d8, 0xfff0b8],
  hasPearlDecks: true,
};
