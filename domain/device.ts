import {z} from 'zod';

import {languageTagSchema} from '@veduta/domain/language';
import {offsetTimeSchema} from '@veduta/domain/time';

/** The body of `POST /devices`. An install whose token the server does not know sends that token, and keeps it. */
export const deviceRegistrationSchema = z.object({token: z.base64url().length(43).optional()});

/** The response of `POST /devices`. Later requests send `token` as a bearer token. */
export const deviceCredentialsSchema = z.object({id: z.uuid(), token: z.string()});
export type DeviceCredentials = z.infer<typeof deviceCredentialsSchema>;

/** The body of `PUT /devices/me/push`. */
export const pushRegistrationSchema = z.object({
  language: languageTagSchema,
  pushToken: z
    .string()
    .regex(/^[\x21-\x7e]{1,4096}$/, 'must be 1 to 4096 printable ASCII characters')
    .nullish(),
});
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;

/** `lastUsedAt` is null for a device that has sent no request since the server began to record them. */
const otherDeviceSchema = z.object({id: z.uuid(), createdAt: offsetTimeSchema, lastUsedAt: offsetTimeSchema.nullable()});
export type OtherDevice = z.infer<typeof otherDeviceSchema>;

/** The response of `GET /devices/others`. */
export const deviceListSchema = z.object({devices: z.array(otherDeviceSchema)});
