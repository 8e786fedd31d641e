import type {ListedCity} from '@veduta/atlas/listedCity';

export const EUROPEAN_CITIES: ListedCity[] = [];
