import {amsterdam} from '@veduta/atlas/cities/amsterdam';
import {brussels} from '@veduta/atlas/cities/brussels';
import {copenhagen} from '@veduta/atlas/cities/copenhagen';
import {dublin} from '@veduta/atlas/cities/dublin';
import {edinburgh} from '@veduta/atlas/cities/edinburgh';
import {london} from '@veduta/atlas/cities/london';
import {lyon} from '@veduta/atlas/cities/lyon';
import {manchester} from '@veduta/atlas/cities/manchester';
import {paris} from '@veduta/atlas/cities/paris';
import {stockholm} from '@veduta/atlas/cities/stockholm';
import type {ListedCity} from '@veduta/atlas/listedCity';

export const EUROPEAN_CITIES: ListedCity[] = [amsterdam, brussels, copenhagen, dublin, edinburgh, london, lyon, manchester, paris, stockholm];
