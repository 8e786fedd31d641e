import {getSceneTop} from '@veduta/app/components/scenes/detail/sceneTop';
import {getTownCrops} from '@veduta/domain/framing';

const AREA = {width: 360, height: 500};
const SCENE_HEIGHT = 640;
const STATUS_BAR_HEIGHT = 47;

const townCrops = getTownCrops('watercolor');
const towerCrops = {...townCrops, thumbnail: {...townCrops.thumbnail, top: 0.2}};

test('raises a low subject until its name is above the sheet', () => {
  const {top, height} = townCrops.name;
  expect(getSceneTop(AREA, townCrops, STATUS_BAR_HEIGHT) + (top + height) * SCENE_HEIGHT).toBeLessThan(AREA.height);
});

test('keeps a tall subject below the status bar', () => {
  expect(getSceneTop(AREA, towerCrops, STATUS_BAR_HEIGHT) + towerCrops.thumbnail.top * SCENE_HEIGHT).toBeGreaterThanOrEqual(STATUS_BAR_HEIGHT);
});

test('hides the whole name under a tall subject', () => {
  expect(getSceneTop(AREA, towerCrops, STATUS_BAR_HEIGHT) + towerCrops.name.top * SCENE_HEIGHT).toBeCloseTo(AREA.height);
});

test('never covers a name on a plinth', () => {
  const name = {left: 0.1, top: 0.82, width: 0.3, height: 0.06};
  expect(getSceneTop(AREA, {...towerCrops, name}, STATUS_BAR_HEIGHT) + (name.top + name.height) * SCENE_HEIGHT).toBeLessThan(AREA.height);
});
