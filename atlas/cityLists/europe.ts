import {dublin} from '@veduta/atlas/cities/dublin';
import {edinburgh} from '@veduta/atlas/cities/edinburgh';
import {london} from '@veduta/atlas/cities/london';
import {manchester} from '@veduta/atlas/cities/manchester';
import {paris} from '@veduta/atlas/cities/paris';
import type {ListedCity} from '@veduta/atlas/listedCity';

export const EUROPEAN_CITIES: ListedCity[] = [dublin, edinburgh, london, manchester, paris];
