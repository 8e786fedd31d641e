import {around} from 'geokdbush';
import KDBush from 'kdbush';

import {Coastline} from '@veduta/atlas/gazetteer/coastline';
import {findLowerBound, readString, readValue} from '@veduta/atlas/gazetteer/columns';
import type {GazetteerData, Region} from '@veduta/atlas/gazetteer/format';
import {isNearLand} from '@veduta/atlas/gazetteer/landMask';
import {parsePositionId} from '@veduta/atlas/gazetteer/positionId';
import type {NearbyOptions} from '@veduta/atlas/geo';
import type {LocalizedName} from '@veduta/atlas/listedCity';
import type {NameIndex} from '@veduta/atlas/search/nameIndex';
import type {PostcodeIndex} from '@veduta/atlas/search/postcodes';
import type {Terrain} from '@veduta/domain/brief';
import type {Coordinates, DestinationKind} from '@veduta/domain/place';

/** How far a data update may move an entry before its position id stops resolving. */
const POSITION_ID_TOLERANCE_KM = 3;

/** A town, a district of one, or a destination. */
export interface Entry extends Coordinates {
  index: number;
  id: string;
  /** Set only for a destination. */
  kind?: DestinationKind;
  name: LocalizedName;
  region: Region;
  /** The name of the second-level division. Empty when unknown. */
  county: string;
  timezone: string;
  climate: string;
  terrain: Terrain;
  population: number;
  elevation: number;
  /** The estimated extent of the built-up area. */
  radiusKm: number;
  /** The index of a district's city. A town has its own index. */
  cityIndex: number;
  /** A district with an administrative label for a name helps to locate its city but is never shown. */
  isHidden: boolean;
  /** A larger town in the region has the same name. */
  hasLargerNamesake: boolean;
}

export function isDistrict(entry: Entry): boolean {
  return entry.cityIndex !== entry.index;
}

/** Reads entries from the columns of a gazetteer file on demand. */
export class Gazetteer {
  readonly nameIndex: NameIndex;
  readonly postcodeIndex: PostcodeIndex;
  readonly coastline: Coastline;
  private readonly spatialIndex: KDBush;

  constructor(private readonly data: GazetteerData) {
    this.nameIndex = data.nameIndex;
    this.postcodeIndex = data.postcodeIndex;
    this.coastline = new Coastline(data.coastline);
    this.spatialIndex = KDBush.from(data.spatialIndex);
  }

  getEntry(index: number): Entry {
    const {entries, translations} = this.data;
    return {
      index,
      id: readString(entries.id, index),
      kind: readValue(entries.kind, index),
      name: {en: readString(entries.name, index), ...translations.get(index)},
      lat: entries.lat[index],
      lon: entries.lon[index],
      region: readValue(entries.region, index),
      county: readValue(entries.county, index),
      timezone: readValue(entries.timezone, index),
      climate: readValue(entries.climate, index),
      terrain: readValue(entries.terrain, index),
      population: entries.population[index],
      elevation: entries.elevation[index],
      radiusKm: entries.radiusKm[index],
      cityIndex: entries.cityIndex[index],
      isHidden: entries.isHidden[index] === 1,
      hasLargerNamesake: entries.hasLargerNamesake[index] === 1,
    };
  }

  getCountry(index: number): string {
    return readValue(this.data.entries.region, index).country;
  }

  /** Returns a district's city, or the town itself. */
  getCity(entry: Entry): Entry {
    return isDistrict(entry) ? this.getEntry(entry.cityIndex) : entry;
  }

  findEntry(id: string): Entry | undefined {
    const {entries} = this.data;
    const index = findLowerBound(entries.id, id);
    if (index < entries.lat.length && readString(entries.id, index) === id) {
      return this.getEntry(index);
    }
    const position = parsePositionId(id);
    return position && this.listNearby(position, {maxDistanceKm: POSITION_ID_TOLERANCE_KM}).find(entry => !entry.isHidden);
  }

  /** Lists the towns and districts around a point, nearest first. */
  listNearby({lat, lon}: Coordinates, {maxCount, maxDistanceKm, minRadiusKm = 0}: NearbyOptions & {minRadiusKm?: number}): Entry[] {
    const {kind, radiusKm} = this.data.entries;
    const isMatch = (index: number) => radiusKm[index] >= minRadiusKm && !readValue(kind, index);
    return around(this.spatialIndex, lon, lat, maxCount, maxDistanceKm, isMatch).map(index => this.getEntry(index));
  }

  /** Finds the nearest island, park or resort. */
  findNearestDestination({lat, lon}: Coordinates, maxDistanceKm: number): Entry | undefined {
    const isMatch = (index: number) => ![undefined, 'region', 'airport'].includes(readValue(this.data.entries.kind, index));
    const [index] = around(this.spatialIndex, lon, lat, 1, maxDistanceKm, isMatch);
    return index === undefined ? undefined : this.getEntry(index);
  }

  listTownIds(minPopulation: number): string[] {
    const {id, kind, population, cityIndex} = this.data.entries;
    return [...population.keys()].filter(index => population[index] >= minPopulation && cityIndex[index] === index && !readValue(kind, index)).map(index => readString(id, index));
  }

  isNearLand(point: Coordinates): boolean {
    return isNearLand(this.data.landMask, point);
  }
}
