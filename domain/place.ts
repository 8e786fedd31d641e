import {z} from 'zod';

import {languageTagSchema} from '@veduta/domain/language';

export const coordinatesSchema = z.object({lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180)});
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** Rounds to two decimals, about 1 km. Nothing more precise leaves the phone. */
export function roundCoordinates({lat, lon}: Coordinates): Coordinates {
  // Adding 0 turns -0 into 0, so that equal points give equal cache keys.
  return {lat: Math.round(lat * 100) / 100 + 0, lon: Math.round(lon * 100) / 100 + 0};
}

/** Stable across gazetteer builds: the GeoNames id wherever the source has one. */
export const placeIdSchema = z.string().regex(/^[\w-]{1,40}$/, 'must be the id of a place');

/** `<city id>/<landmark>`, such as `paris/eiffelTower`. */
export const landmarkIdSchema = z.string().regex(/^\w{1,60}\/\w{1,60}$/, 'must be the id of a landmark');

export const neighborhoodNameSchema = z.string().max(100);

/** A `park` is any natural area, such as a national park, a mountain or a lake. */
export const destinationKindSchema = z.enum(['island', 'region', 'park', 'resort', 'airport']);
export type DestinationKind = z.infer<typeof destinationKindSchema>;

/** Absent for a town or a district. An unknown kind reads as absent. */
export const placeKindSchema = destinationKindSchema.optional().catch(undefined);

export const placeSchema = coordinatesSchema.extend({
  id: placeIdSchema,
  name: z.string(),
  region: z.string().nullable(),
  /** ISO 3166-1 alpha-2. */
  country: z.string().length(2),
  /** Sent by the server because Hermes has no `Intl.DisplayNames`. */
  countryName: z.string(),
  timezone: z.string(),
  kind: placeKindSchema,
  /** The located point is far from this place, and `timezone` is that of the point. */
  isNear: z.boolean().optional(),
});
export type Place = z.infer<typeof placeSchema>;

export const MAX_SEARCH_QUERY_LENGTH = 100;

const placeResultSchema = placeSchema.extend({hasLandmarks: z.boolean().default(false)});
export type PlaceResult = z.infer<typeof placeResultSchema>;

/** The response of `GET /places` and `GET /places/suggestions`. */
export const placeSearchSchema = z.object({
  places: z.array(placeResultSchema),
  /** The text is a postcode that the server lacks, so the user should type the town's name. */
  isUnknownPostcode: z.boolean().optional(),
});

/** The response of `GET /places/at`. */
export const placeDetailsSchema = z.object({
  place: placeSchema,
  neighborhood: z.string().nullable(),
  /** Up to three landmark names. Empty for a town that gets a regional scene. */
  landmarks: z.array(z.string()),
  /** A listed city within 50 km in the same country, whose landmarks a suburb may choose. */
  nearbyCity: z.object({name: z.string(), landmarks: z.array(z.string())}).nullable(),
});
export type PlaceDetails = z.infer<typeof placeDetailsSchema>;

export const MAX_IDS_PER_NAME_REQUEST = 500;

/** The body of `POST /places/names`. */
export const nameRequestSchema = z.object({
  language: languageTagSchema,
  placeIds: z.array(placeIdSchema).max(MAX_IDS_PER_NAME_REQUEST),
  landmarkIds: z.array(landmarkIdSchema).max(MAX_IDS_PER_NAME_REQUEST),
});

/** The response of `POST /places/names`. It omits unknown ids. */
export const nameResponseSchema = z.object({places: z.array(placeSchema), landmarks: z.array(z.object({id: landmarkIdSchema, name: z.string()}))});
