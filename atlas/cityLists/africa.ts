import {cairo} from '@veduta/atlas/cities/cairo';
import {capeTown} from '@veduta/atlas/cities/capeTown';
import {marrakesh} from '@veduta/atlas/cities/marrakesh';
import {nairobi} from '@veduta/atlas/cities/nairobi';
import type {ListedCity} from '@veduta/atlas/listedCity';

export const AFRICAN_CITIES: ListedCity[] = [cairo, capeTown, marrakesh, nairobi];
