import {atlanta} from '@veduta/atlas/cities/atlanta';
import {austin} from '@veduta/atlas/cities/austin';
import {boston} from '@veduta/atlas/cities/boston';
import {chicago} from '@veduta/atlas/cities/chicago';
import {dallas} from '@veduta/atlas/cities/dallas';
import {denver} from '@veduta/atlas/cities/denver';
import {guadalajara} from '@veduta/atlas/cities/guadalajara';
import {havana} from '@veduta/atlas/cities/havana';
import {houston} from '@veduta/atlas/cities/houston';
import {lasVegas} from '@veduta/atlas/cities/lasVegas';
import {losAngeles} from '@veduta/atlas/cities/losAngeles';
import {mexicoCity} from '@veduta/atlas/cities/mexicoCity';
import {miami} from '@veduta/atlas/cities/miami';
import {montreal} from '@veduta/atlas/cities/montreal';
import {newOrleans} from '@veduta/atlas/cities/newOrleans';
import {newYork} from '@veduta/atlas/cities/newYork';
import {philadelphia} from '@veduta/atlas/cities/philadelphia';
import {sanDiego} from '@veduta/atlas/cities/sanDiego';
import {sanFrancisco} from '@veduta/atlas/cities/sanFrancisco';
import {seattle} from '@veduta/atlas/cities/seattle';
import {stLouis} from '@veduta/atlas/cities/stLouis';
import {toronto} from '@veduta/atlas/cities/toronto';
import {vancouver} from '@veduta/atlas/cities/vancouver';
import {washington} from '@veduta/atlas/cities/washington';
import type {ListedCity} from '@veduta/atlas/listedCity';

export const NORTH_AMERICAN_CITIES: ListedCity[] = [
  atlanta,
  austin,
  boston,
  chicago,
  dallas,
  denver,
  guadalajara,
  havana,
  houston,
  lasVegas,
  losAngeles,
  mexicoCity,
  miami,
  montreal,
  newOrleans,
  newYork,
  philadelphia,
  sanDiego,
  sanFrancisco,
  seattle,
  stLouis,
  toronto,
  vancouver,
  washington,
];
