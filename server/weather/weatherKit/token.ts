import {getUnixTime} from 'date-fns';
import {SignJWT} from 'jose';

import type {Clock} from '@veduta/domain/time';
import type {WeatherKitSettings} from '@veduta/server/weather/weatherKit/settings';

const TOKEN_LIFETIME_SECONDS = 3600;
/** Shorter than the lifetime, to tolerate clock skew between this server and Apple's. */
const TOKEN_REUSE_SECONDS = 3000;

function signToken(settings: WeatherKitSettings, issuedAt: number): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({alg: 'ES256', kid: settings.WEATHERKIT_KEY_ID, id: `${settings.WEATHERKIT_TEAM_ID}.${settings.WEATHERKIT_SERVICE_ID}`})
    .setIssuer(settings.WEATHERKIT_TEAM_ID)
    .setSubject(settings.WEATHERKIT_SERVICE_ID)
    .setIssuedAt(issuedAt)
    .setExpirationTime(issuedAt + TOKEN_LIFETIME_SECONDS)
    .sign(settings.WEATHERKIT_PRIVATE_KEY);
}

/** Returns a function that supplies the developer token, and signs a new one shortly before it expires. */
export function createTokenSource(settings: WeatherKitSettings, clock: Clock): () => Promise<string> {
  let current: {token: Promise<string>; issuedAt: number} | null = null;

  return function getToken() {
    const nowSeconds = getUnixTime(clock.now());
    if (!current || Math.abs(nowSeconds - current.issuedAt) >= TOKEN_REUSE_SECONDS) current = {token: signToken(settings, nowSeconds), issuedAt: nowSeconds};
    return current.token;
  };
}
