import {bogota} from '@veduta/atlas/cities/bogota';
import {buenosAires} from '@veduta/atlas/cities/buenosAires';
import {lima} from '@veduta/atlas/cities/lima';
import {rioDeJaneiro} from '@veduta/atlas/cities/rioDeJaneiro';
import {santiago} from '@veduta/atlas/cities/santiago';
import {saoPaulo} from '@veduta/atlas/cities/saoPaulo';
import type {ListedCity} from '@veduta/atlas/listedCity';

export const SOUTH_AMERICAN_CITIES: ListedCity[] = [bogota, buenosAires, lima, rioDeJaneiro, santiago, saoPaulo];
