import type {Brief} from '@veduta/domain/brief';
import type {DesignOptions} from '@veduta/painter/compose/design/designOptions';
import type {Random} from '@veduta/painter/models/kit';
import type {Weather} from '@veduta/painter/models/scene/appearance';

export interface DesignInput {
  brief: Brief;
  weather: Weather;
  options: DesignOptions;
  /** Selects from each list of `options`. */
  variantIndex: number;
  random: Random;
}
