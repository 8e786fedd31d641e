import type {NeighborhoodCharacter, Terrain} from '@veduta/domain/brief';
import type {Language} from '@veduta/domain/language';
import type {Coordinates} from '@veduta/domain/place';

/** The painter's regional house kits. */
export const HOUSE_KIT_IDS = [
  'haussmann',
  'british',
  'scottish',
  'lowCountries',
  'nordic',
  'alpine',
  'centralEuropean',
  'gruenderzeit',
  'easternEuropean',
  'mediterranean',
  'ensanche',
  'whitewashed',
  'athenian',
  'ottoman',
  'medina',
  'arabian',
  'persian',
  'sahelian',
  'african',
  'southAsian',
  'southIndian',
  'himalayan',
  'southeastAsian',
  'vietnamese',
  'chinese',
  'korean',
  'japanese',
  'northAmerican',
  'brownstone',
  'victorian',
  'southwestern',
  'australian',
  'latinColonial',
  'andean',
  'caribbean',
  'highRise',
] as const;
export type HouseKitId = (typeof HOUSE_KIT_IDS)[number];

/** Vehicles and boats that are typical of a city. */
export const STREET_LIFE_IDS = [
  'yellowTaxi',
  'blackTaxi',
  'redTaxi',
  'classicCar',
  'doubleDeckerBus',
  'redTram',
  'yellowTram',
  'blueTram',
  'greenTram',
  'cableCar',
  'tukTuk',
  'minibus',
  'scooter',
  'bicycle',
  'tourBoat',
  'ferry',
  'sailboat',
  'gondola',
  'junk',
  'dhow',
  'longtailBoat',
  'paddleSteamer',
] as const;
export type StreetLifeId = (typeof STREET_LIFE_IDS)[number];

/** The English name, plus each language that has a usual translation. */
export type LocalizedName = {en: string} & Partial<Record<Language, string>>;

export interface LandmarkDefinition extends Coordinates {
  name: LocalizedName;
}

export interface ListedLandmark extends LandmarkDefinition {
  /** The id of its model in the painter, `<city id>/<landmark>`. */
  id: string;
}

export interface ListedNeighborhood extends Coordinates {
  name: string;
  character: NeighborhoodCharacter;
}

export type TerrainFeature = 'coast' | 'river' | 'lake' | 'hills' | 'mountains';

/** The data file of a city with modelled landmarks. The gazetteer supplies its position, country, population and climate. */
export interface CityDefinition {
  /** Its gazetteer entry. Matching by id keeps namesakes apart. */
  placeId: string;
  /** Replaces the gazetteer's names. */
  name?: LocalizedName;
  /** Replaces the gazetteer's derived terrain facts. An empty list means flat land without water. */
  terrain: TerrainFeature[];
  /** A city of canals, such as Venice, gets canal plans. */
  hasCanals?: boolean;
  /** A city that is known for its beach gets one. Any other meets the water at a quay. */
  hasBeach?: boolean;
  /** A city without road traffic gets no cars. */
  isCarFree?: boolean;
  /** The main kit, then any kits that are mixed in towards the back. */
  houseKits: [HouseKitId, ...HouseKitId[]];
  /** Replaces the vehicles that are typical of its country. */
  streetLife?: StreetLifeId[];
  /** One or more, keyed by the export name of the model. The best known first. */
  landmarks: Record<string, LandmarkDefinition>;
  /** The best known first. */
  neighborhoods?: ListedNeighborhood[];
}

/** A `CityDefinition` with its ids and defaults filled in. */
export interface ListedCity extends Omit<CityDefinition, 'terrain' | 'landmarks' | 'neighborhoods'> {
  /** camelCase, equal to the names of its data file and its model module. */
  id: string;
  /** The name of the directory that holds its files. */
  regionId: string;
  terrain: Terrain;
  /** The best known first. */
  landmarks: ListedLandmark[];
  neighborhoods: ListedNeighborhood[];
}
