import sharp from 'sharp';
import {expect, it} from 'vitest';

import {drawModelSheet} from '@veduta/painter/host/modelSheet/modelSheet';

const RED_BOX = {build: builder => builder.addBox({color: 0xff0000, material: 'plaster'}, {width: 4, height: 6, depth: 2})};

function drawRedBox(view) {
  return drawModelSheet([{name: 'box', label: 'Box & <lid>', model: RED_BOX, view, seed: 0}], 1);
}

async function readCenterPixel({png}) {
  const {width, height} = await sharp(png).metadata();
  const [red, green, blue] = await sharp(png)
    .extract({left: width / 2, top: height / 2, width: 1, height: 1})
    .raw()
    .toBuffer();
  return {red, green, blue};
}

it('draws a model in its color at the center of its tile', async () => {
  const {red, green, blue} = await readCenterPixel(await drawRedBox('front'));
  expect(red).toBeGreaterThan(200);
  expect([green, blue]).toEqual([0, 0]);
});

it('summarizes each model', async () => {
  expect((await drawRedBox('day')).summaries).toEqual(['box: 4 wide, 2 deep, 6 high, 12 triangles']);
});
