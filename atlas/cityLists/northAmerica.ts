import {atlanta} from '@veduta/atlas/cities/atlanta';
import {boston} from '@veduta/atlas/cities/boston';
import {chicago} from '@veduta/atlas/cities/chicago';
import {miami} from '@veduta/atlas/cities/miami';
import {montreal} from '@veduta/atlas/cities/montreal';
import {newOrleans} from '@veduta/atlas/cities/newOrleans';
import {newYork} from '@veduta/atlas/cities/newYork';
import {philadelphia} from '@veduta/atlas/cities/philadelphia';
import {sanFrancisco} from '@veduta/atlas/cities/sanFrancisco';
import {stLouis} from '@veduta/atlas/cities/stLouis';
import {toronto} from '@veduta/atlas/cities/toronto';
import {washington} from '@veduta/atlas/cities/washington';
import type {ListedCity} from '@veduta/atlas/listedCity';

export const NORTH_AMERICAN_CITIES: ListedCity[] = [atlanta, boston, chicago, miami, montreal, newOrleans, newYork, philadelphia, sanFrancisco, stLouis, toronto, washington];
