import {type Coordinates, coordinatesSchema} from '@veduta/domain/place';

const UNITS_PER_DEGREE = 10_000;
const POSITION_ID_PATTERN = /^p(-?\d+)_(-?\d+)$/;

/** The id of an entry that has no GeoNames id. It encodes the position, so it still resolves after a data update renames or moves the entry. */
export function formatPositionId({lat, lon}: Coordinates): string {
  return `p${Math.round(lat * UNITS_PER_DEGREE)}_${Math.round(lon * UNITS_PER_DEGREE)}`;
}

export function parsePositionId(id: string): Coordinates | undefined {
  const match = POSITION_ID_PATTERN.exec(id);
  return match ? coordinatesSchema.safeParse({lat: Number(match[1]) / UNITS_PER_DEGREE, lon: Number(match[2]) / UNITS_PER_DEGREE}).data : undefined;
}
