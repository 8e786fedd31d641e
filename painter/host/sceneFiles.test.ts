import {expect, it} from 'vitest';

import {DEFAULT_CROPS} from '@veduta/domain/framing';
import {createSceneFiles} from '@veduta/painter/host/sceneFiles';
import {createPlainJpeg} from '@veduta/painter/host/testing/images';

it.each(['#000000', '#ffffff', '#4b9fe3'])('rejects a picture that is %s all over as blank', async color => {
  await expect(createSceneFiles(await createPlainJpeg(color), DEFAULT_CROPS)).rejects.toThrow('blank');
});
