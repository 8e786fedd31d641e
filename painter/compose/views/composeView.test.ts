import fc from 'fast-check';
import {beforeAll, describe, expect, it} from 'vitest';

import {getListedCity} from '@veduta/atlas/listedCities';
import type {Brief} from '@veduta/domain/brief';
import type {View} from '@veduta/domain/sceneOptions';
import {composeLayout} from '@veduta/painter/compose/composeLayout';
import {sumBy} from '@veduta/painter/compose/geometry/ranking';
import {anyTownBrief, type BriefChanges, createCityBrief} from '@veduta/painter/compose/testing/briefs';
import {listLandlockedLandmarks, listModelsInWater, listStrandedBridges, measureViewLandmarks, type VisibleLandmark} from '@veduta/painter/compose/views/testing/viewFaults';
import {getLandmark} from '@veduta/painter/models/landmarks/registry';
import {getViewHeight} from '@veduta/painter/models/scene/camera';
import {type Layout, layoutSchema} from '@veduta/painter/models/scene/layout';

const WORLD_VIEWS = ['street', 'skyline', 'closeUp', 'globe', 'aerial'] as const;
/** One landmark of each site. */
const LEADS = ['chicago/willisTower', 'london/bigBen', 'athens/acropolis', 'sanFrancisco/goldenGateBridge', 'porto/domLuisBridge', 'newYork/statueOfLiberty', 'tokyo/mountFuji'];

function createLeadBrief(view: View, leadId: string, changes: BriefChanges = {}) {
  const city = getListedCity(leadId.split('/')[0]);
  const landmarkIds = [leadId, ...city.landmarks.map(({id}) => id).filter(id => id !== leadId)];
  return createCityBrief(city, {view, landmarkIds: landmarkIds.slice(0, view === 'skyline' || view === 'aerial' ? 3 : 1), ...changes});
}

const CASES: [string, Brief][] = [
  ...WORLD_VIEWS.flatMap(view => LEADS.map((leadId, seed) => [`${view} of ${leadId}`, createLeadBrief(view, leadId, {seed})])),
  ...['illustration', 'pixel'].map(style => [`aerial in ${style}`, createLeadBrief('aerial', 'paris/eiffelTower', {style, quality: 'pro'})]),
  ...fc.sample(anyTownBrief, 5).map((brief, index) => {
    const view = WORLD_VIEWS[index % WORLD_VIEWS.length];
    return [`${view} of random town ${index}`, {...brief, view, style: 'miniature'}];
  }),
];

describe.each(CASES)('the %s', (_name, brief) => {
  let layout: Layout;
  let landmarks: VisibleLandmark[];

  beforeAll(() => {
    layout = composeLayout(brief);
    landmarks = measureViewLandmarks(layout);
  });

  it('matches the layout schema', () => {
    expect(layoutSchema.safeParse(layout).error).toBeUndefined();
  });

  it('shows every landmark', () => {
    const visibleIds = landmarks.filter(({visibleArea, visibleFraction}) => visibleArea > 100 && visibleFraction > 0.45).map(({id}) => id);
    expect(visibleIds).toEqual(brief.landmarkIds.length > 0 ? brief.landmarkIds : landmarks.map(({id}) => id));
  });

  it('keeps its landmarks out of the top quarter', () => {
    expect(Math.max(...landmarks.map(({top}) => top))).toBeLessThan(getViewHeight(0.745));
  });

  it('has nothing standing in water', () => {
    expect(listModelsInWater(layout)).toEqual([]);
  });

  it('joins two banks with each bridge', () => {
    expect(listStrandedBridges(layout)).toEqual([]);
  });

  it('gives water to each landmark whose site needs it', () => {
    expect(listLandlockedLandmarks(layout)).toEqual([]);
  });

  it('keeps the top of its highest landmark in the thumbnail', () => {
    const {top, height} = layout.crops.thumbnail;
    const landmarkTop = Math.max(...landmarks.map(landmark => landmark.top));
    expect(landmarkTop).toBeLessThan(getViewHeight(1 - top));
    expect(landmarkTop).toBeGreaterThan(getViewHeight(1 - top - height));
  });

  it('is stored in less than 300 kB', () => {
    expect(JSON.stringify(layout).length).toBeLessThan(300_000);
  });
});

describe('composeView', () => {
  it.each(WORLD_VIEWS)('composes the same %s from the same brief', view => {
    const brief = createLeadBrief(view, 'london/bigBen');
    expect(JSON.stringify(composeLayout(brief))).toBe(JSON.stringify(composeLayout(brief)));
  });

  it.each(['street', 'closeUp'])('stands houses at the height of the deck of a gorge in a %s', view => {
    const {objects, world} = composeLayout(createLeadBrief(view, 'porto/domLuisBridge'));
    const deckLevel = getLandmark('porto/domLuisBridge').deck.height * objects[0].scale;
    const houseLevels = world.batches.filter(({model}) => model.type === 'house').flatMap(({poses}) => poses.map(([, y]) => y));
    expect(Math.max(...houseLevels)).toBeCloseTo(deckLevel, 0);
  });

  it.each(['street', 'skyline', 'closeUp', 'globe'])('puts more into a Pro %s', view => {
    const [standard, pro] = ['standard', 'pro'].map(quality =>
      sumBy(composeLayout(createLeadBrief(view, 'paris/eiffelTower', {quality})).world.batches, ({poses}) => poses.length),
    );
    expect(pro).toBeGreaterThan(standard * 1.15);
  });
});
