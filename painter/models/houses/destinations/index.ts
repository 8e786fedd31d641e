import {lightStation} from '@veduta/painter/models/houses/destinations/lightStation';
import {lodge, safariLodge, skiLodge} from '@veduta/painter/models/houses/destinations/lodges';
import {resortHotel} from '@veduta/painter/models/houses/destinations/resortHotel';
import {terminal} from '@veduta/painter/models/houses/destinations/terminal';
import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';

/** What leads the picture of a place that is not a town. Every house kit shares them. Stored layouts name these ids, so none may be removed. */
export const DESTINATION_CENTREPIECES = {lightStation, lodge, safariLodge, skiLodge, resortHotel, terminal} satisfies Record<string, Centrepiece>;

export type DestinationCentrepieceId = keyof typeof DESTINATION_CENTREPIECES;
