import {amsterdam} from '@veduta/atlas/cities/amsterdam';
import {athens} from '@veduta/atlas/cities/athens';
import {barcelona} from '@veduta/atlas/cities/barcelona';
import {berlin} from '@veduta/atlas/cities/berlin';
import {brussels} from '@veduta/atlas/cities/brussels';
import {budapest} from '@veduta/atlas/cities/budapest';
import {cologne} from '@veduta/atlas/cities/cologne';
import {copenhagen} from '@veduta/atlas/cities/copenhagen';
import {dublin} from '@veduta/atlas/cities/dublin';
import {edinburgh} from '@veduta/atlas/cities/edinburgh';
import {hamburg} from '@veduta/atlas/cities/hamburg';
import {istanbul} from '@veduta/atlas/cities/istanbul';
import {lisbon} from '@veduta/atlas/cities/lisbon';
import {london} from '@veduta/atlas/cities/london';
import {lyon} from '@veduta/atlas/cities/lyon';
import {madrid} from '@veduta/atlas/cities/madrid';
import {manchester} from '@veduta/atlas/cities/manchester';
import {milan} from '@veduta/atlas/cities/milan';
import {munich} from '@veduta/atlas/cities/munich';
import {paris} from '@veduta/atlas/cities/paris';
import {prague} from '@veduta/atlas/cities/prague';
import {rome} from '@veduta/atlas/cities/rome';
import {stockholm} from '@veduta/atlas/cities/stockholm';
import {venice} from '@veduta/atlas/cities/venice';
import {vienna} from '@veduta/atlas/cities/vienna';
import {warsaw} from '@veduta/atlas/cities/warsaw';
import {zurich} from '@veduta/atlas/cities/zurich';
import type {ListedCity} from '@veduta/atlas/listedCity';

export const EUROPEAN_CITIES: ListedCity[] = [
  amsterdam,
  athens,
  barcelona,
  berlin,
  brussels,
  budapest,
  cologne,
  copenhagen,
  dublin,
  edinburgh,
  hamburg,
  istanbul,
  lisbon,
  london,
  lyon,
  madrid,
  manchester,
  milan,
  munich,
  paris,
  prague,
  rome,
  stockholm,
  venice,
  vienna,
  warsaw,
  zurich,
];
