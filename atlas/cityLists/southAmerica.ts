import {rioDeJaneiro} from '@veduta/atlas/cities/rioDeJaneiro';
import type {ListedCity} from '@veduta/atlas/listedCity';

export const SOUTH_AMERICAN_CITIES: ListedCity[] = [rioDeJaneiro];
