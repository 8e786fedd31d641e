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

export interface ListedLandmark {
  /** The id of its model in the painter, `<city id>/<landmark>`. */
  id: string;
  name: LocalizedName;
}

export interface ListedNeighborhood extends Coordinates {
  name: string;
  character: NeighborhoodCharacter;
}

/** A city with modelled landmarks. */
export interface ListedCity {
  /** camelCase, equal to the names of its data file and its model directory. */
  id: string;
  /** Its gazetteer entry. Matching by id keeps namesakes apart. */
  placeId: string;
  name: LocalizedName;
  country: string;
  /** Overrides the gazetteer's derived terrain facts. */
  terrain: Terrain;
  /** A city of canals, such as Venice, gets canal plans. */
  hasCanals?: boolean;
  /** A city that is known for its beach gets one. Any other meets the water at a quay. */
  hasBeach?: boolean;
  /** A city without road traffic gets no cars. */
  isCarFree?: boolean;
  /** The main kit, then any kits that are mixed in towards the back. */
  houseKits: [HouseKitId, ...HouseKitId[]];
  streetLife: StreetLifeId[];
  /** The best known first. */
  landmarks: [ListedLandmark, ListedLandmark, ListedLandmark];
  /** The best known first. */
  neighborhoods: ListedNeighborhood[];
}
