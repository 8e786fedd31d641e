import {sanFrancisco} from '@veduta/atlas/cities/sanFrancisco';
import type {ListedCity} from '@veduta/atlas/listedCity';

export const NORTH_AMERICAN_CITIES: ListedCity[] = [sanFrancisco];
