import {beforeAll, describe, expect, it} from 'vitest';

import {getListedCity} from '@veduta/atlas/listedCities';
import {THUMBNAIL_REGION} from '@veduta/domain/framing';
import {composeLayout} from '@veduta/painter/compose/composeLayout';
import {createProjection} from '@veduta/painter/compose/geometry/projection';
import {findMinBy} from '@veduta/painter/compose/geometry/ranking';
import {chooseViewpoint} from '@veduta/painter/compose/sites/viewpoint';
import {createCityBrief} from '@veduta/painter/compose/testing/briefs';
import {getModelName} from '@veduta/painter/compose/testing/groundFaults';
import {LAND, PLINTH} from '@veduta/painter/models/ground/dimensions';
import {createRoundedRectangle} from '@veduta/painter/models/kit';
import {VIEW} from '@veduta/painter/models/scene/camera';
import type {Layout} from '@veduta/painter/models/scene/layout';

const SEEDS = Array.from({length: 12}, (_value, seed) => seed);

describe('12 Miniatures of Tokyo in a row', () => {
  let layouts: Layout[];

  beforeAll(() => {
    layouts = SEEDS.map(seed => composeLayout(createCityBrief(getListedCity('tokyo'), {seed})));
  });

  it('turn the camera by more than 10 degrees from one to the next', () => {
    const turns = layouts.slice(1).map(({camera}, index) => Math.abs(camera.azimuth - layouts[index].camera.azimuth));

    expect(Math.min(...turns)).toBeGreaterThan(10);
  });

  it('show Mount Fuji on the left, in the middle and on the right', () => {
    const sides = layouts.map(({objects, camera}) => {
      const {x, z} = objects.find(object => getModelName(object) === 'tokyo/mountFuji');
      return Math.round(createProjection(camera).getViewX(x, z) / 26) + 1;
    });

    expect(new Set(sides)).toEqual(new Set([0, 1, 2]));
  });

  it('keep Mount Fuji behind the other landmarks', () => {
    const furthestIds = layouts.map(({objects, camera}) => {
      const landmarks = objects.filter(({model}) => model.type === 'landmark');
      return getModelName(findMinBy(landmarks, ({x, z}) => createProjection(camera).getGroundDepth(x, z)));
    });

    expect(new Set(furthestIds)).toEqual(new Set(['tokyo/mountFuji']));
  });

  it('show the sun on both sides', () => {
    expect(new Set(layouts.map(({sky}) => Math.sign(sky.disc.x)))).toEqual(new Set([-1, 1]));
  });

  it('are lit from the side on which the sun stands', () => {
    expect(layouts.map(({sky, camera}) => sky.lightAzimuth > camera.azimuth)).toEqual(layouts.map(({sky}) => sky.disc.x > 0));
  });

  it('keep the plinth inside the thumbnail', () => {
    const size = LAND.size + 2 * PLINTH.overhang;
    const outline = createRoundedRectangle(size, size, LAND.cornerRadius + PLINTH.overhang);

    const heights = layouts.flatMap(({camera}) => outline.map(([x, z]) => createProjection(camera).getViewY(x, PLINTH.bottom, z)));

    expect(Math.min(...heights)).toBeGreaterThan(VIEW.bottom + (1 - THUMBNAIL_REGION.top - THUMBNAIL_REGION.height) * VIEW.height);
  });
});

describe('chooseViewpoint', () => {
  function listLightAzimuths(time, landmark) {
    return SEEDS.flatMap(seed => chooseViewpoint({seed, phrase: {time}}, [{landmark}]).lightAzimuth ?? []);
  }

  it('never lights the golden hour from the right', () => {
    expect(Math.max(...listLightAzimuths('golden', {site: 'ground'}))).toBeLessThan(0);
  });

  it('leaves the light of dawn unturned', () => {
    expect(listLightAzimuths('dawn', {site: 'ground'})).toEqual([]);
  });

  it('never shades the front of a landmark that cannot turn', () => {
    expect(Math.max(...listLightAzimuths('day', {site: 'ground', yaws: [0]}).map(Math.abs))).toBeLessThan(70);
  });
});
