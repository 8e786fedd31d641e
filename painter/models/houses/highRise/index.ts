import {clusterTower} from '@veduta/painter/models/houses/highRise/clusterTower';
import {observationTower} from '@veduta/painter/models/houses/highRise/observationTower';
import {officeTower} from '@veduta/painter/models/houses/highRise/officeTower';
import {residentialTower} from '@veduta/painter/models/houses/highRise/residentialTower';
import {setbackTower} from '@veduta/painter/models/houses/highRise/setbackTower';
import {signatureTower} from '@veduta/painter/models/houses/highRise/signatureTower';
import type {HouseKit, HousePlot} from '@veduta/painter/models/houses/houseKit';
import {createHouseBuilder, type HouseType, STOREY_HEIGHT} from '@veduta/painter/models/houses/parts';

function listHouseTypes({storeys}: HousePlot): HouseType[] {
  if (storeys < 4) return [residentialTower];
  return storeys < 7 ? [residentialTower, officeTower] : [officeTower, officeTower, setbackTower, residentialTower];
}

/** The business district of any large city. */
export const highRise: HouseKit = {
  buildHouse: createHouseBuilder(listHouseTypes),
  width: [7.5, 9.5],
  depth: [7.5, 9],
  storeys: [4, 14],
  storeyHeight: STOREY_HEIGHT,
  roofHeight: 2.6,
  gap: 0.9,
  scale: 1,
  maxHouseCount: 22,
  palette: {paving: 0xbcb8b4, wall: 0x9c9ca0, plinth: 0x242c3c},
  centrepieces: {signatureTower, observationTower, clusterTower},
};
