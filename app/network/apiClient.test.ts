import {z} from 'zod';

import {createApiClient} from '@veduta/app/network/apiClient';
import {createTestServices} from '@veduta/app/testing/testServices';
import {ApiError} from '@veduta/domain/apiError';

const REQUEST = {path: '/echo', schema: z.object({token: z.string()})};

function createClient() {
  const services = createTestServices();
  services.network.setHandler('GET /echo', ({token}) => {
    const isRegistered = services.network.getRequests('POST /devices').some(({body}) => body.token === token);
    if (token === 'unknown' && !isRegistered) throw new ApiError('unauthorized', 'Unknown token');
    return {token};
  });
  return {...services, api: createApiClient(services)};
}

test('registers the device once for concurrent first requests', async () => {
  const {api, network} = createClient();
  await Promise.all([api.sendRequest(REQUEST), api.sendRequest(REQUEST)]);
  expect(network.getRequests('POST /devices')).toHaveLength(1);
});

test('does not treat a locked secret store as a new install', async () => {
  const {api, secrets} = createClient();
  await secrets.writeDeviceToken('stored');
  jest.spyOn(secrets, 'readDeviceToken').mockRejectedValueOnce(new Error('Locked'));

  await expect(api.sendRequest(REQUEST)).rejects.toThrow('Locked');
  await expect(api.sendRequest(REQUEST)).resolves.toEqual({token: 'stored'});
});

test('registers on the next request after an offline first launch', async () => {
  const {api, network} = createClient();
  network.setOnline(false);
  await expect(api.sendRequest(REQUEST)).rejects.toMatchObject({code: 'unreachable'});

  network.setOnline(true);
  await expect(api.sendRequest(REQUEST)).resolves.toEqual({token: 'token-1'});
});

test('registers a token that the server does not know, once for concurrent requests', async () => {
  const {api, network, secrets} = createClient();
  await secrets.writeDeviceToken('unknown');
  await expect(Promise.all([api.sendRequest(REQUEST), api.sendRequest(REQUEST)])).resolves.toEqual([{token: 'unknown'}, {token: 'unknown'}]);
  expect(network.getRequests('POST /devices')).toHaveLength(1);
});

test('keeps the stored token after the server rejects it', async () => {
  const {api, secrets} = createClient();
  await secrets.writeDeviceToken('unknown');
  await api.sendRequest(REQUEST);
  await expect(secrets.readDeviceToken()).resolves.toBe('unknown');
});

test("rejects with the server's error code", async () => {
  await expect(createClient().api.sendRequest({...REQUEST, path: '/missing'})).rejects.toMatchObject({code: 'not_found'});
});

test('rejects a response that does not match the schema', async () => {
  await expect(createClient().api.sendRequest({...REQUEST, schema: z.number()})).rejects.toMatchObject({code: 'invalid_response'});
});
