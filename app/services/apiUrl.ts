import {z} from 'zod';

/** Metro inlines `EXPO_PUBLIC_API_URL` when it bundles the app. */
export function getApiUrl(): string {
  return z.url('EXPO_PUBLIC_API_URL must be the URL of the Veduta server').parse(process.env.EXPO_PUBLIC_API_URL);
}
