import {auckland} from '@veduta/atlas/cities/auckland';
import {melbourne} from '@veduta/atlas/cities/melbourne';
import {sydney} from '@veduta/atlas/cities/sydney';
import type {ListedCity} from '@veduta/atlas/listedCity';

export const OCEANIAN_CITIES: ListedCity[] = [auckland, melbourne, sydney];
