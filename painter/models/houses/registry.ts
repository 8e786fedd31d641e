import type {HouseKitId} from '@veduta/atlas/listedCity';
import {african} from '@veduta/painter/models/houses/african';
import {alpine} from '@veduta/painter/models/houses/alpine';
import {andean} from '@veduta/painter/models/houses/andean';
import {arabian} from '@veduta/painter/models/houses/arabian';
import {athenian} from '@veduta/painter/models/houses/athenian';
import {australian} from '@veduta/painter/models/houses/australian';
import {british} from '@veduta/painter/models/houses/british';
import {brownstone} from '@veduta/painter/models/houses/brownstone';
import {caribbean} from '@veduta/painter/models/houses/caribbean';
import {centralEuropean} from '@veduta/painter/models/houses/centralEuropean';
import {chinese} from '@veduta/painter/models/houses/chinese';
import {easternEuropean} from '@veduta/painter/models/houses/easternEuropean';
import {ensanche} from '@veduta/painter/models/houses/ensanche';
import {gruenderzeit} from '@veduta/painter/models/houses/gruenderzeit';
import {haussmann} from '@veduta/painter/models/houses/haussmann';
import {highRise} from '@veduta/painter/models/houses/highRise';
import {himalayan} from '@veduta/painter/models/houses/himalayan';
import type {HouseKit} from '@veduta/painter/models/houses/houseKit';
import {japanese} from '@veduta/painter/models/houses/japanese';
import {korean} from '@veduta/painter/models/houses/korean';
import {latinColonial} from '@veduta/painter/models/houses/latinColonial';
import {lowCountries} from '@veduta/painter/models/houses/lowCountries';
import {medina} from '@veduta/painter/models/houses/medina';
import {mediterranean} from '@veduta/painter/models/houses/mediterranean';
import {nordic} from '@veduta/painter/models/houses/nordic';
import {northAmerican} from '@veduta/painter/models/houses/northAmerican';
import {ottoman} from '@veduta/painter/models/houses/ottoman';
import {persian} from '@veduta/painter/models/houses/persian';
import {sahelian} from '@veduta/painter/models/houses/sahelian';
import {scottish} from '@veduta/painter/models/houses/scottish';
import {southAsian} from '@veduta/painter/models/houses/southAsian';
import {southIndian} from '@veduta/painter/models/houses/southIndian';
import {southeastAsian} from '@veduta/painter/models/houses/southeastAsian';
import {southwestern} from '@veduta/painter/models/houses/southwestern';
import {victorian} from '@veduta/painter/models/houses/victorian';
import {vietnamese} from '@veduta/painter/models/houses/vietnamese';
import {whitewashed} from '@veduta/painter/models/houses/whitewashed';

const HOUSE_KITS: Record<HouseKitId, HouseKit> = {
  african,
  alpine,
  andean,
  arabian,
  athenian,
  australian,
  british,
  scottish,
  brownstone,
  caribbean,
  centralEuropean,
  chinese,
  easternEuropean,
  ensanche,
  gruenderzeit,
  haussmann,
  highRise,
  himalayan,
  japanese,
  korean,
  latinColonial,
  lowCountries,
  medina,
  mediterranean,
  nordic,
  northAmerican,
  ottoman,
  persian,
  sahelian,
  southAsian,
  southeastAsian,
  southIndian,
  southwestern,
  victorian,
  vietnamese,
  whitewashed,
};

export function getHouseKit(id: HouseKitId): HouseKit {
  return HOUSE_KITS[id];
}
