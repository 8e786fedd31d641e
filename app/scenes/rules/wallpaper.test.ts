import fc from 'fast-check';

import {getWallpaperCrop} from '@veduta/app/scenes/rules/wallpaper';
import {DEFAULT_CROPS, IMAGE_SIZES} from '@veduta/domain/framing';

test('crops the sides for a screen that is taller than the scene', () => {
  expect(getWallpaperCrop(IMAGE_SIZES.standard, {width: 390, height: 844}, DEFAULT_CROPS.wallpaper)).toEqual({originX: 128, originY: 0, width: 1183, height: 2560});
});

test('follows a column that is off center', () => {
  expect(getWallpaperCrop(IMAGE_SIZES.standard, {width: 390, height: 844}, {left: 0.2, top: 0, width: 0.7, height: 1}).originX).toBe(200);
});

test('stays inside the image for any screen', () => {
  const length = fc.double({min: 200, max: 1400, noNaN: true});
  fc.assert(
    fc.property(fc.record({width: length, height: length}), fc.double({min: 0, max: 0.5, noNaN: true}), (screen, left) => {
      const {originX, originY, width, height} = getWallpaperCrop(IMAGE_SIZES.pro, screen, {left, top: 0, width: 0.5, height: 1});
      const margins = [originX, originY, IMAGE_SIZES.pro.width - originX - width, IMAGE_SIZES.pro.height - originY - height];
      expect(Math.min(...margins)).toBe(0);
    }),
  );
});
