/** The localStorage key of the device token. */
export const DEVICE_TOKEN_KEY = 'veduta-dev/deviceToken';

/** The localStorage key that overrides `EXPO_PUBLIC_API_URL`, so that one export can use a server on any port. */
export const API_URL_KEY = 'veduta-dev/apiUrl';
