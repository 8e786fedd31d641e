import {expect, it, onTestFinished} from 'vitest';

import {loadAtlas} from '@veduta/atlas/loadAtlas';
import {STYLES} from '@veduta/domain/sceneOptions';
import {buildImageRequest, createScene} from '@veduta/server/testing/sceneRequests';
import {createDeployment} from '@veduta/test/operations/deployment';
import {listProcessTree} from '@veduta/test/operations/processTable';

const PICTURE_COUNT = Number(process.env.DRILL_PICTURE_COUNT ?? 500);
const MIN_POPULATION = 500_000;
const MAX_GROWTH_RATIO = 1.15;

function getMedian(values: number[]) {
  return values.toSorted((first, second) => first - second)[Math.floor(values.length / 2)];
}

it(`keeps memory flat over ${PICTURE_COUNT} pictures`, async () => {
  const deployment = await createDeployment();
  onTestFinished(deployment.deleteDeployment);
  const server = await deployment.startProcess();
  const device = await deployment.createFundedDevice(server.url, PICTURE_COUNT);
  const atlas = await loadAtlas();
  const placeIds = atlas.listPlaceIds(MIN_POPULATION);

  const residentMegabytes = [];
  for (let index = 0; index < PICTURE_COUNT; index++) {
    const {id: placeId, lat, lon} = atlas.getPlace(placeIds[index % placeIds.length], 'en');
    await createScene(device, buildImageRequest({style: STYLES[index % STYLES.length], placeId, lat, lon}));
    const processTree = await listProcessTree(server.child.pid);
    residentMegabytes.push(Math.round(processTree.reduce((sum, entry) => sum + entry.residentKilobytes, 0) / 1024));
  }

  // The first quarter is warm-up, during which heaps and shader caches grow.
  const quarterLength = Math.floor(PICTURE_COUNT / 4);
  const earlyMegabytes = getMedian(residentMegabytes.slice(quarterLength, 2 * quarterLength));
  const lateMegabytes = getMedian(residentMegabytes.slice(-quarterLength));
  process.stdout.write(`Summed resident memory of the process tree: ${earlyMegabytes} MB in the second quarter, ${lateMegabytes} MB in the last.\n`);
  expect(lateMegabytes / earlyMegabytes).toBeLessThan(MAX_GROWTH_RATIO);
});
