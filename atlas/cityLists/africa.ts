import {capeTown} from '@veduta/atlas/cities/capeTown';
import type {ListedCity} from '@veduta/atlas/listedCity';

export const AFRICAN_CITIES: ListedCity[] = [capeTown];
