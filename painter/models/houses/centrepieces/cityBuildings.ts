import {createMuseum} from '@veduta/painter/models/houses/centrepieces/museum';
import {createRailwayStation} from '@veduta/painter/models/houses/centrepieces/railwayStation';
import {createTheater} from '@veduta/painter/models/houses/centrepieces/theater';
import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import type {CivicStyle} from '@veduta/painter/models/houses/parts';

/** The public buildings that most larger towns have, in a region's style. */
export function createCityBuildings(style: CivicStyle): Record<string, Centrepiece> {
  return {railwayStation: createRailwayStation(style), playhouse: createTheater(style), museum: createMuseum(style)};
}
