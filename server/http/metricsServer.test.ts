import {expect, it} from 'vitest';

import {createHttpClient} from '@veduta/server/testing/httpClient';
import {createFundedDevice, startPausedJob, startServerForTest, waitForEmptyQueue} from '@veduta/server/testing/sceneFixtures';
import {createScene} from '@veduta/server/testing/sceneRequests';

async function startWithMetrics() {
  const server = await startServerForTest({settings: {METRICS_PORT: 0}});
  const {url} = JSON.parse(server.logLines.find(line => line.includes('Metrics ready')));
  return {server, device: await createFundedDevice(server), readMetrics: async () => (await createHttpClient(url).get('/metrics')).data};
}

it('reports the queue depth', async () => {
  const {server, device, readMetrics} = await startWithMetrics();
  await startPausedJob(server, device);
  expect(await readMetrics()).toContain('veduta_queue_depth{kind="image"} 1');
});

it('reports job times', async () => {
  const {server, device, readMetrics} = await startWithMetrics();
  await createScene(device);
  await waitForEmptyQueue(server);
  expect(await readMetrics()).toContain('veduta_job_duration_seconds_count{type="standard"} 1');
});

it('reports failures by reason', async () => {
  const {server, device, readMetrics} = await startWithMetrics();
  const job = await startPausedJob(server, device);
  await device.client.post(`/scenes/${job.id}/cancel`);
  expect(await readMetrics()).toContain('veduta_job_failures_total{reason="cancelled"} 1');
});

it('is not served on the public port', async () => {
  const {device} = await startWithMetrics();
  expect((await device.client.get('/metrics')).status).toBe(404);
});
