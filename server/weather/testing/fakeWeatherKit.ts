import {generateKeyPairSync} from 'node:crypto';

import {fastify, type FastifyReply, type FastifyRequest} from 'fastify';
import {jwtVerify} from 'jose';

import type {Clock} from '@veduta/domain/time';
import {buildWeatherKitResponse} from '@veduta/server/weather/testing/weatherKitResponse';
import {weatherKitSettingsSchema} from '@veduta/server/weather/weatherKit/settings';

const TEAM_ID = 'TEAM123456';
const SERVICE_ID = 'com.example.veduta';
const KEY_ID = 'KEY1234567';
const TIMESTAMP_FORMAT = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\dZ$/;

export const FORECAST_DATASETS = ['currentWeather', 'forecastDaily', 'forecastHourly'];

type ParameterValues = Record<string, string>;
type Route = {Params: ParameterValues; Querystring: ParameterValues};

function createInitialState() {
  return {
    /** Replaces datasets of the weather response. `undefined` removes one. */
    datasets: {},
    availableDatasets: [...FORECAST_DATASETS, 'forecastNextHour', 'weatherAlerts'],
    alertText: 'Rivers may overflow.\nAvoid low roads.',
    /** Handlers that replace an endpoint's own, by endpoint name. */
    failures: {} as Record<string, (reply: FastifyReply) => unknown>,
    requests: [] as {name: string; token: string; params: ParameterValues; query: ParameterValues}[],
  };
}

/** A local HTTP server that checks tokens and parameters as Apple's reference describes them. */
export async function startFakeWeatherKit(clock: Clock) {
  const {publicKey, privateKey} = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  const state = createInitialState();
  const server = fastify({forceCloseConnections: true});

  async function isTokenValid(token: string) {
    const result = await jwtVerify(token, publicKey, {algorithms: ['ES256'], issuer: TEAM_ID, subject: SERVICE_ID, currentDate: clock.now()}).catch(() => null);
    return result?.protectedHeader.kid === KEY_ID && result.protectedHeader.id === `${TEAM_ID}.${SERVICE_ID}` && Object.keys(result.payload).sort().join() === 'exp,iat,iss,sub';
  }

  function addEndpoint(name: string, path: string, handleRequest: (request: FastifyRequest<Route>, reply: FastifyReply) => unknown) {
    server.get<Route>(path, async (request, reply) => {
      const token = request.headers.authorization?.replace('Bearer ', '') ?? '';
      state.requests.push({name, token, params: {...request.params}, query: {...request.query}});
      if (!(await isTokenValid(token))) {
        return reply.code(401).send({reason: 'NOT_ENABLED'});
      }
      return state.failures[name] ? state.failures[name](reply) : handleRequest(request, reply);
    });
  }

  function isServed(dataset: string, {country = ''}) {
    return dataset !== 'weatherAlerts' || /^[A-Z]{2}$/.test(country);
  }

  addEndpoint('weather', '/api/v1/weather/:language/:lat/:lon', ({query}, reply) => {
    if (!query.timezone || !TIMESTAMP_FORMAT.test(query.hourlyStart) || !TIMESTAMP_FORMAT.test(query.hourlyEnd)) {
      return reply.code(400).send();
    }
    const datasets = Object.entries({...buildWeatherKitResponse(clock.now()), ...state.datasets});
    return Object.fromEntries(datasets.filter(([dataset]) => query.dataSets.split(',').includes(dataset) && isServed(dataset, query)));
  });
  addEndpoint('availability', '/api/v1/availability/:lat/:lon', ({query}) => state.availableDatasets.filter(dataset => isServed(dataset, query)));
  addEndpoint('alert', '/api/v1/weatherAlert/:language/:id', () => ({messages: [{text: state.alertText}]}));
  addEndpoint('attribution', '/attribution/:language', () => ({'logoLight@3x': '/marks/black.png', 'logoDark@3x': '/marks/white.png'}));

  const url = await server.listen({host: '127.0.0.1', port: 0});
  const environment = {
    WEATHERKIT_URL: url,
    WEATHERKIT_TEAM_ID: TEAM_ID,
    WEATHERKIT_SERVICE_ID: SERVICE_ID,
    WEATHERKIT_KEY_ID: KEY_ID,
    WEATHERKIT_PRIVATE_KEY: privateKey.export({format: 'pem', type: 'pkcs8'}).toString(),
  };

  return {
    url,
    state,
    environment,
    settings: weatherKitSettingsSchema.parse(environment),
    listRequests: (name: string) => state.requests.filter(request => request.name === name),
    reset: () => void Object.assign(state, createInitialState()),
    stop: () => server.close(),
  };
}
