import {gunzipSync} from 'node:zlib';

import type {FastifyReply} from 'fastify';
import {z} from 'zod';

import {weatherSnapshotSchema} from '@veduta/domain/weather/snapshot';
import type {Api} from '@veduta/server/http/api';
import type {ApiContext} from '@veduta/server/http/apiContext';
import {getClientAddress} from '@veduta/server/limits/clientAddress';
import {placeQuerySchema} from '@veduta/server/places/placeQuery';
import {createSnapshotLoader} from '@veduta/server/weather/snapshotLoader';

const weatherQuerySchema = placeQuerySchema.extend({isBackground: z.stringbool().default(false)});

export function registerWeatherRoutes(api: Api, context: ApiContext): void {
  const loadSnapshot = createSnapshotLoader(context);
  const schema = {
    operationId: 'getWeather',
    summary: 'Get the weather snapshot for a point',
    tags: ['weather'],
    querystring: weatherQuerySchema,
    response: {200: weatherSnapshotSchema},
  };

  api.get('/weather', {config: {worksWithoutDatabase: true}, schema}, async (request, reply: FastifyReply) => {
    const {gzippedJson} = await loadSnapshot({...request.query, clientAddress: getClientAddress(request)});
    reply.type('application/json; charset=utf-8');
    return request.headers['accept-encoding']?.includes('gzip') ? reply.header('content-encoding', 'gzip').send(gzippedJson) : reply.send(gunzipSync(gzippedJson));
  });
}
