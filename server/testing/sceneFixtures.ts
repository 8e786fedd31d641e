import {readdir} from 'node:fs/promises';

import {expect, onTestFinished} from 'vitest';

import {addPackCredits} from '@veduta/server/credits/testing/addPackCredits';
import {buildImageRequest, createScene, waitUntil} from '@veduta/server/testing/sceneRequests';
import {startTestServer, type TestDevice, type TestServer} from '@veduta/server/testing/testServer';

const PAINTER_METHODS = {image: 'paintImage', video: 'paintVideo', recap: 'paintRecap'};

/** Starts a server that stops when the current test ends. */
export async function startServerForTest(options?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer(options);
  onTestFinished(server.stop);
  return server;
}

/** Starts a second server on the database and files of `server`. */
export function startPeerServer(server: TestServer, settings = {}) {
  return startServerForTest({settings: {...server.context.settings, ...settings}});
}

export async function createFundedDevice(server: TestServer, credits = 20) {
  const device = await server.createDevice();
  await addPackCredits(server.database, device.walletId, credits);
  return device;
}

/** Starts a job whose painter ignores aborts and returns its result only after `resumePainter`. */
export async function startPausedJob(server: TestServer, device: TestDevice, request: {id: string; kind: string} = buildImageRequest()) {
  const paintMethod = server.painter[PAINTER_METHODS[request.kind]];
  const paintScene = paintMethod.getMockImplementation();
  let resumePainter = () => {};
  const resumed = new Promise<void>(resolve => (resumePainter = resolve));
  let signal: AbortSignal | undefined;
  paintMethod.mockImplementationOnce(async (input, jobSignal) => {
    signal = jobSignal;
    await resumed;
    return paintScene(input);
  });
  onTestFinished(() => resumePainter());

  await createScene(device, request, 'running');
  await waitUntil(() => expect(signal).toBeDefined());
  return {id: request.id, resumePainter, signal};
}

/** Waits until the runners have finished every job, including its file cleanup. */
export function waitForEmptyQueue(server: TestServer) {
  return waitUntil(async () => expect((await server.database.$client.query('select from graphile_worker.jobs where run_at <= now()')).rowCount).toBe(0));
}

export function listStoredSceneIds(server: TestServer) {
  return readdir(server.context.settings.FILES_DIR);
}

/** Returns every row of every table as text. */
export async function dumpDatabase(server: TestServer): Promise<string> {
  const {rows} = await server.database.$client.query("select schema_to_xml('public', false, false, '')::text as dump");
  return rows[0].dump;
}
