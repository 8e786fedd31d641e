import type {ListedCity} from '@veduta/atlas/listedCity';

export const OCEANIAN_CITIES: ListedCity[] = [];
