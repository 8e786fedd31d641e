import {tokyo} from '@veduta/atlas/cities/tokyo';
import type {ListedCity} from '@veduta/atlas/listedCity';

export const ASIAN_CITIES: ListedCity[] = [tokyo];
