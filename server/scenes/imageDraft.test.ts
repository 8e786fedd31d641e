import {afterAll, beforeEach, describe, expect, it} from 'vitest';

import {chooseLandmarkIds} from '@veduta/domain/sceneRotation';
import {createFundedDevice} from '@veduta/server/testing/sceneFixtures';
import {buildImageRequest, buildVideoRequest, createScene, getCredits} from '@veduta/server/testing/sceneRequests';
import {startTestServer} from '@veduta/server/testing/testServer';

const PARIS_BY_NAME = {placeId: '2988507', lat: 48.85, lon: 2.35};

const server = await startTestServer();
afterAll(server.stop);

let device;
beforeEach(async () => {
  device = await createFundedDevice(server);
});

const createImage = overrides => createScene(device, buildImageRequest(overrides));
const getLatestBrief = () => server.painter.paintImage.mock.lastCall[0];

describe('the view', () => {
  it('reaches the painter', async () => {
    await createImage({view: 'globe'});
    expect(getLatestBrief().view).toBe('globe');
  });

  it('rotates when requests name none', async () => {
    const views = [(await createImage()).view, (await createImage()).view, (await createImage()).view];
    expect(views).toEqual(['town', 'closeUp', 'street']);
  });

  it('counts its own pictures while other views come between', async () => {
    await createImage({view: 'street'});
    const {viewIndex} = getLatestBrief();
    await createImage({view: 'globe'});
    await createImage({view: 'street'});
    expect(getLatestBrief().viewIndex).toBe(viewIndex + 1);
  });

  it('starts with town in each place', async () => {
    await createImage();
    expect((await createImage({lat: 35.69, lon: 139.69})).view).toBe('town');
  });

  it('is not used up by a failed job', async () => {
    server.painter.paintImage.mockRejectedValueOnce(new Error('Scripted failure'));
    await createScene(device, buildImageRequest(), 'failed');
    expect((await createImage()).view).toBe('town');
  });

  it('is inherited by a video', async () => {
    const image = await createImage({view: 'street'});
    expect((await createScene(device, buildVideoRequest(image.id))).view).toBe('street');
  });
});

describe('the landmarks', () => {
  it('start with the best known in a city chosen by name', async () => {
    expect((await createImage(PARIS_BY_NAME)).landmarkIds[0]).toBe('paris/eiffelTower');
  });

  it("start with the chosen neighborhood's own", async () => {
    expect((await createImage({lat: 48.85, lon: 2.3, neighborhood: 'le marais'})).landmarkIds[0]).toBe('paris/notreDame');
  });

  it("reach the painter in the user's order", async () => {
    await createImage({landmarkIds: ['paris/notreDame', 'paris/eiffelTower', 'paris/notreDame']});
    expect(getLatestBrief().landmarkIds).toEqual(['paris/notreDame', 'paris/eiffelTower']);
  });

  it('are named only if the view has room for them', async () => {
    const {landmarks} = await createImage({view: 'closeUp', landmarkIds: ['paris/eiffelTower', 'paris/notreDame']});
    expect(landmarks).toEqual(['Eiffel Tower']);
  });

  it('are those that the app derives from GET /places/scene-choices', async () => {
    const {lat, lon} = buildImageRequest();
    const {data: choices} = await device.client.get('/places/scene-choices', {params: {lat, lon}});
    const history = [await createImage()];
    const rankedIds = choices.landmarks.map(({id}) => id);
    expect((await createImage({view: 'town'})).landmarkIds).toEqual(chooseLandmarkIds(rankedIds, 'town', history));
  });
});

describe.each([
  ['view', {view: 'aerial'}],
  ['view', {view: 'globe', style: 'pixel'}],
  ['view', {view: 'skyline', lat: 33.58, lon: -101.86}],
  ['landmarkIds', {landmarkIds: ['london/towerBridge']}],
  ['neighborhood', {neighborhood: 'Brooklyn'}],
])('a request with an unavailable %s, %o,', (field, overrides) => {
  it('is refused with a message that names the field', async () => {
    const {data} = await device.client.post('/scenes', buildImageRequest(overrides));
    expect(data).toEqual({code: 'invalid_request', message: expect.stringMatching(`^${field}: `)});
  });

  it('holds no credits', async () => {
    await device.client.post('/scenes', buildImageRequest(overrides));
    expect((await getCredits(device)).total).toBe(20);
  });
});
