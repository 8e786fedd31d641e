import type {ListedCity} from '@veduta/atlas/listedCity';

export const ASIAN_CITIES: ListedCity[] = [];
