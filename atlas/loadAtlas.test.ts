import {expect, it} from 'vitest';

import {GAZETTEER_PATH, loadAtlas} from '@veduta/atlas/loadAtlas';

it('names the build command when the gazetteer file is missing', async () => {
  await expect(loadAtlas(`${GAZETTEER_PATH}.missing`)).rejects.toThrow('npm run build --workspace atlas');
});
