import sharp from 'sharp';
import {expect, it} from 'vitest';

import {DEFAULT_CROPS} from '@veduta/domain/framing';
import {createSceneFiles} from '@veduta/painter/host/sceneFiles';
import {createPlainJpeg} from '@veduta/painter/host/testing/images';

it.each(['#000000', '#ffffff', '#4b9fe3'])('rejects a picture that is %s all over as blank', async color => {
  await expect(createSceneFiles(await createPlainJpeg(color), DEFAULT_CROPS)).rejects.toThrow('blank');
});

it("cuts the thumbnail from the scene's own crop", async () => {
  const whiteAboveBlack = await sharp(await createPlainJpeg('#ffffff'))
    .resize(144, 160)
    .extend({bottom: 96, background: '#000000'})
    .toBuffer();

  const {files} = await createSceneFiles(whiteAboveBlack, {...DEFAULT_CROPS, thumbnail: {...DEFAULT_CROPS.thumbnail, top: 0}});

  expect((await sharp(files.thumbnail).stats()).channels[0].min).toBeGreaterThan(250);
});
