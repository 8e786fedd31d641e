import {paris} from '@veduta/atlas/cities/paris';
import type {ListedCity} from '@veduta/atlas/listedCity';

export const EUROPEAN_CITIES: ListedCity[] = [paris];
