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
/** A longer name would shrink below a legible size on the narrowest plate. */
const MAX_NAME_LENGTH = 36;

/** Drops a long name's qualifiers, and then its last words. */
function shortenName(name: string): string {
  if (name.length <= MAX_NAME_LENGTH) return name;
  const [mainPart] = name.split(/ [(/-]|[,/]/);
  if (mainPart.length <= MAX_NAME_LENGTH) return mainPart;
  return `${mainPart.slice(0, MAX_NAME_LENGTH).replace(/[ -][^ -]*$/, '')}…`;
}

export function createCaption(place: PlaceFacts): Appearance['caption'] {
  const name = shortenName(place.name);
  const capitalName = name.toLocaleUpperCase(DOTTED_I_COUNTRIES.includes(place.country) ? 'tr' : 'en');
  return {name, capitalName, coordinates: formatCoordinates(place)};
}
