import type {LocalizedName} from '@veduta/atlas/listedCity';
import type {KeyKind} from '@veduta/atlas/search/nameIndex';
import type {Terrain} from '@veduta/domain/brief';
import type {Coordinates, DestinationKind} from '@veduta/domain/place';

/** A place that is not a town. It takes the facts that it lacks from the nearest town. */
export interface Destination extends Coordinates {
  id: string;
  kind: DestinationKind;
  name: LocalizedName;
  country: string;
  /** On the scale of `NameIndex.prominence`. */
  prominence: number;
  /** Search keys besides those of `name`. */
  keys?: Partial<Record<KeyKind, string[]>>;
  terrain?: Terrain;
}
