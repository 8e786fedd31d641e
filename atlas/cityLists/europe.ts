import {amsterdam} from '@veduta/atlas/cities/amsterdam';
import {barcelona} from '@veduta/atlas/cities/barcelona';
import {brussels} from '@veduta/atlas/cities/brussels';
import {copenhagen} from '@veduta/atlas/cities/copenhagen';
import {dublin} from '@veduta/atlas/cities/dublin';
import {edinburgh} from '@veduta/atlas/cities/edinburgh';
import {lisbon} from '@veduta/atlas/cities/lisbon';
import {london} from '@veduta/atlas/cities/london';
import {lyon} from '@veduta/atlas/cities/lyon';
import {madrid} from '@veduta/atlas/cities/madrid';
import {manchester} from '@veduta/atlas/cities/manchester';
import {paris} from '@veduta/atlas/cities/paris';
import {stockholm} from '@veduta/atlas/cities/stockholm';
import {zurich} from '@veduta/atlas/cities/zurich';
import type {ListedCity} from '@veduta/atlas/listedCity';

export const EUROPEAN_CITIES: ListedCity[] = [amsterdam, barcelona, brussels, copenhagen, dublin, edinburgh, lisbon, london, lyon, madrid, manchester, paris, stockholm, zurich];
