import type {HouseKitId} from '@veduta/atlas/listedCity';
import {haussmann} from '@veduta/painter/models/houses/haussmann';
import type {HouseKit} from '@veduta/painter/models/houses/houseKit';

const HOUSE_KITS: Partial<Record<HouseKitId, HouseKit>> = {haussmann};

export function getHouseKit(id: HouseKitId): HouseKit {
  return HOUSE_KITS[id] ?? haussmann;
}
