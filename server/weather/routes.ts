import {secondsInDay} from 'date-fns/constants';
import type {FastifyReply} from 'fastify';

import type {PlaceQuery} from '@veduta/atlas/atlas';
import {roundCoordinates} from '@veduta/domain/place';
import {weatherSnapshotSchema} from '@veduta/domain/weather/snapshot';
import type {Api} from '@veduta/server/http/api';
import type {ApiContext} from '@veduta/server/http/apiContext';
import {getClientAddress} from '@veduta/server/limits/clientAddress';
import {createResilientRateLimit} from '@veduta/server/limits/rateLimit';
import {placeQuerySchema, resolvePlace} from '@veduta/server/places/placeQuery';
import {createCacheEntry, type WeatherCacheEntry} from '@veduta/server/weather/weatherCache';

function getCacheKey(query: PlaceQuery): string {
  const {lat, lon} = roundCoordinates(query);
  return [lat, lon, query.placeId, query.language].join('/');
}

function sendCacheEntry(reply: FastifyReply, entry: WeatherCacheEntry): FastifyReply {
  return reply.type('application/json; charset=utf-8').send(entry.json);
}

export function registerWeatherRoutes(api: Api, context: ApiContext): void {
  const {atlas, settings, weatherCache, weatherProvider} = context;
  // Apple meters calls. An address is charged for each cache miss, and the total for each call that a miss causes.
  const addressBudget = createResilientRateLimit(context, {
    name: 'weather fetches per address',
    limit: settings.MAX_WEATHER_FETCHES_PER_ADDRESS_PER_DAY,
    windowSeconds: secondsInDay,
  });
  const totalBudget = createResilientRateLimit(context, {name: 'weather fetches', limit: settings.MAX_WEATHER_FETCHES_PER_DAY, windowSeconds: secondsInDay});

  async function loadCacheEntry(query: PlaceQuery, clientAddress: string): Promise<WeatherCacheEntry> {
    const {place} = resolvePlace(atlas, query);
    // Consumed before joining, so that one address's refusal never reaches another's request.
    await addressBudget.consumePoints(clientAddress);
    return weatherCache.getOrLoad(getCacheKey(query), async () => {
      const weatherQuery = {coordinates: roundCoordinates(query), place, language: query.language};
      return createCacheEntry(await weatherProvider.fetchSnapshot(weatherQuery, async () => void (await totalBudget.consumePoints('total'))));
    });
  }

  api.get(
    '/weather',
    {
      config: {worksWithoutDatabase: true},
      schema: {
        operationId: 'getWeather',
        summary: 'Get the weather snapshot for a point',
        tags: ['weather'],
        querystring: placeQuerySchema,
        response: {200: weatherSnapshotSchema},
      },
    },
    async (request, reply) => {
      const entry = weatherCache.get(getCacheKey(request.query)) ?? (await loadCacheEntry(request.query, getClientAddress(request)));
      return sendCacheEntry(reply, entry);
    },
  );
}
