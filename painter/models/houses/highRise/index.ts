import {clusterTower} from '@veduta/painter/models/houses/highRise/clusterTower';
import {observationTower} from '@veduta/painter/models/houses/highRise/observationTower';
import {officeTower} from '@veduta/painter/models/houses/highRise/officeTower';
import {balconyTower, desertTower, estateSlab, hattedTower, panelTower} from '@veduta/painter/models/houses/highRise/regionalTowers';
import {residentialTower} from '@veduta/painter/models/houses/highRise/residentialTower';
import {setbackTower} from '@veduta/painter/models/houses/highRise/setbackTower';
import {signatureTower} from '@veduta/painter/models/houses/highRise/signatureTower';
import {arena, concertHall} from '@veduta/painter/models/houses/highRise/venues';
import type {HouseKit, HousePlot} from '@veduta/painter/models/houses/houseKit';
import {type HouseType, listSurfaces, recolorHouseType, STOREY_HEIGHT} from '@veduta/painter/models/houses/parts';
import type {Environment, TowerStyle} from '@veduta/painter/models/kit';

const bronzeTower = recolorHouseType(officeTower, {wall: listSurfaces('curtainWall', 0x786450, 0x3c4c60, 0x587c84), trim: listSurfaces('concrete', 0xd8c8b0, 0xb88c78)});

const TOWERS_BY_STYLE: Record<TowerStyle, HouseType[]> = {
  american: [officeTower, bronzeTower, bronzeTower, setbackTower, setbackTower],
  estate: [estateSlab, estateSlab, estateSlab, officeTower],
  chinese: [hattedTower, hattedTower, hattedTower, estateSlab, officeTower],
  tropical: [balconyTower, balconyTower, balconyTower, residentialTower, officeTower],
  panel: [panelTower, panelTower, panelTower, officeTower],
  desert: [desertTower, desertTower, desertTower, officeTower],
};

function listHouseTypes({storeys}: HousePlot, {towerStyle}: Environment): HouseType[] {
  if (storeys < 4) return [residentialTower];
  if (towerStyle) return TOWERS_BY_STYLE[towerStyle];
  return storeys < 7 ? [residentialTower, officeTower] : [officeTower, officeTower, setbackTower, residentialTower];
}

/** The business district of any large city. */
export const highRise: HouseKit = {
  listHouseTypes,
  width: [7.5, 9.5],
  depth: [7.5, 9],
  storeys: [4, 14],
  storeyHeight: STOREY_HEIGHT,
  roofHeight: 2.6,
  gap: 0.9,
  scale: 1,
  maxHouseCount: 22,
  palette: {paving: 0xbcb8b4, wall: 0x9c9ca0, plinth: 0x242c3c},
  centrepieces: {signatureTower, observationTower, clusterTower, arena, concertHall},
};
