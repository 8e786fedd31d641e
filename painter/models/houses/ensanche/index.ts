import {stuccoBlock} from '@veduta/painter/models/houses/common/stuccoBlock';
import {gruenderzeit} from '@veduta/painter/models/houses/gruenderzeit';
import type {HouseKit} from '@veduta/painter/models/houses/houseKit';
import {mediterranean} from '@veduta/painter/models/houses/mediterranean';
import {ochreHouse} from '@veduta/painter/models/houses/mediterranean/ochreHouse';
import {recolorHouseType} from '@veduta/painter/models/houses/parts';

const ochreBlock = recolorHouseType(stuccoBlock, ochreHouse.palette);

/** The nineteenth-century districts of Southern Europe's large cities: tall ochre blocks under clay tiles. */
export const ensanche: HouseKit = {
  ...gruenderzeit,
  listHouseTypes: () => [ochreBlock, ochreHouse],
  palette: mediterranean.palette,
  centrepieces: mediterranean.centrepieces,
};
