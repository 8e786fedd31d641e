import type {PlaceFacts} from '@veduta/domain/brief';
import type {Coordinates} from '@veduta/domain/place';
import type {Appearance} from '@veduta/painter/models/scene/appearance';

function formatAngle(degrees: number, positiveSide: string, negativeSide: string): string {
  const totalMinutes = Math.round(Math.abs(degrees) * 60);
  return `${Math.floor(totalMinutes / 60)}°${String(totalMinutes % 60).padStart(2, '0')}’${degrees < 0 ? negativeSide : positiveSide}`;
}

/** Returns degrees and minutes with the compass letters of charts, which need no translation. */
export function formatCoordinates({lat, lon}: Coordinates): string {
  return `${formatAngle(lat, 'N', 'S')}  ·  ${formatAngle(lon, 'E', 'W')}`;
}

/** Their languages have a dotted capital İ. */
const DOTTED_I_COUNTRIES = ['TR', 'AZ'];

export function createCaption(place: PlaceFacts): Appearance['caption'] {
  const capitalName = place.name.toLocaleUpperCase(DOTTED_I_COUNTRIES.includes(place.country) ? 'tr' : 'en');
  return {name: place.name, capitalName, coordinates: formatCoordinates(place)};
}
