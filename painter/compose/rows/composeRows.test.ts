import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {getListedCity} from '@veduta/atlas/listedCities';
import {MAX_LANDMARKS_PER_SCENE} from '@veduta/domain/sceneRotation';
import {composeLayout} from '@veduta/painter/compose/composeLayout';
import {anyTownBrief, createBrief, createCityBrief} from '@veduta/painter/compose/testing/briefs';
import {measureLandmarkVisibility} from '@veduta/painter/compose/testing/landmarkVisibility';
import {sampleRange} from '@veduta/painter/models/kit';
import {getLandmark} from '@veduta/painter/models/landmarks/registry';
import {SHEET_HALF_WIDTH} from '@veduta/painter/models/paper/dimensions';
import {SAFE_VIEW} from '@veduta/painter/models/scene/camera';
import {layoutSchema} from '@veduta/painter/models/scene/layout';
import {createPoseSampler} from '@veduta/painter/models/scene/moverPoses';

const MAX_DEPTH = 800;

const anyRowsBrief = anyTownBrief.map(brief => ({...brief, style: 'papercut' as const}));

function composeTown(changes) {
  return composeLayout(createBrief({style: 'papercut', ...changes}));
}

function composeCity(id, seed) {
  return composeLayout(createCityBrief(getListedCity(id), {style: 'papercut', seed}));
}

function setTerrain(brief, terrain) {
  return {...brief, place: {...brief.place, country: 'US', terrain: {...brief.place.terrain, ...terrain}}};
}

function listModels({objects, movers}) {
  return [...objects, ...movers].map(({model}) => model);
}

function listModelIds(layout) {
  return listModels(layout).map(model => model.id);
}

function checkTowns(check, numRuns = 10) {
  fc.assert(fc.property(anyRowsBrief, check), {numRuns});
}

describe('the rows of any town', () => {
  it('can be stored', () => {
    checkTowns(brief => {
      const layout = composeLayout(brief);

      expect(layoutSchema.parse(layout)).toEqual(layout);
    });
  });

  it('are the same for the same brief', () => {
    checkTowns(brief => void expect(composeLayout(brief)).toEqual(composeLayout(brief)), 3);
  });

  it('fit in the depth that the camera sees', () => {
    checkTowns(brief => {
      const {objects, movers} = composeLayout(brief);
      const poses = [...objects, ...movers.flatMap(mover => createPoseSampler(mover)(0))];

      expect(Math.max(...poses.map(pose => Math.abs(pose.z)))).toBeLessThan(MAX_DEPTH - 10);
    });
  });

  it('show each centrepiece nearly whole, inside the safe region', () => {
    checkTowns(brief => {
      const views = measureLandmarkVisibility(composeLayout(brief));

      expect(views).not.toEqual([]);
      expect(views.filter(view => view.visibleFraction < 0.7 || !view.isInSafeRegion)).toEqual([]);
    }, 6);
  });

  it('stand every house behind a sheet that reaches its foot', () => {
    checkTowns(brief => {
      const {objects} = composeLayout(brief);
      const getCrestHeight = ({crest}, x) => crest[Math.round(((x + SHEET_HALF_WIDTH) / (2 * SHEET_HALF_WIDTH)) * (crest.length - 1))];
      const isGrounded = house => objects.some(({model, z}) => model.type === 'sheet' && z > house.z && getCrestHeight(model, house.x) > house.y - 0.5);

      expect(objects.filter(object => object.model.type === 'house' && !isGrounded(object))).toEqual([]);
    });
  });

  it('have no water in a dry town', () => {
    checkTowns(brief => void expect(listModelIds(composeLayout(setTerrain(brief, {coast: false, lake: false, river: false})))).not.toContain('waves'));
  });

  it('have water in a coastal town', () => {
    checkTowns(brief => void expect(listModelIds(composeLayout(setTerrain(brief, {coast: true})))).toContain('waves'));
  });

  it('have peaks only in a mountain town', () => {
    checkTowns(brief => {
      const peaks = listModels(composeLayout(brief)).filter(model => /peak/i.test(model.id) && model.height > 20);

      expect(peaks.length > 0).toBe(brief.place.terrain.relief === 'mountains');
    });
  });
});

describe('the rows of a flat village', () => {
  const layouts = sampleRange(12, (_fraction, seed) => composeTown({place: {country: 'NL', population: 900}, seed}));

  it('have level ground behind the foreground', () => {
    const crests = layouts.flatMap(listModels).flatMap(model => (model.type === 'sheet' && Math.min(...model.crest) > SAFE_VIEW.bottom ? [model.crest] : []));

    expect(Math.max(...crests.map(crest => Math.max(...crest) - Math.min(...crest)))).toBeLessThan(3);
  });

  it('move the centrepiece from each seed to the next', () => {
    const centrepieces = layouts.map(layout => layout.objects.find(({model}) => model.type === 'centrepiece'));
    const distances = centrepieces.slice(1).map(({x, y}, index) => Math.hypot(x - centrepieces[index].x, y - centrepieces[index].y));

    expect(Math.min(...distances)).toBeGreaterThan(5);
  });
});

describe('the weather and the neighborhood', () => {
  it.each([
    [{phrase: {precipitation: 'rain'}}, 'personWithUmbrella'],
    [{phrase: {precipitation: 'snow'}}, 'snowman'],
    [{phrase: {warmth: 'hot'}}, 'parasol'],
    [{neighborhood: {name: 'Docks', character: 'nightlife'}}, 'neonSign'],
  ])('turn %j into a %s', (changes, modelId) => {
    expect(listModelIds(composeTown(changes))).toContain(modelId);
  });
});

describe('the rows of a listed city', () => {
  // Together these have every site and some pitched landmarks. stageLandmarks.test.ts covers the other cities, without drawing them.
  const cityIds = ['sanFrancisco', 'rioDeJaneiro', 'capeTown', 'hamburg', 'athens', 'toronto'];

  it.each(cityIds.map((id, seed) => [id, seed]))('show every staged landmark of %s large, unhidden and inside the safe region (seed %i)', (id, seed) => {
    const views = measureLandmarkVisibility(composeCity(id, seed));
    // The town stands in front of a backdrop's foothills.
    const getMinVisibleFraction = view => (getLandmark(view.id).site === 'backdrop' ? 0.5 : 0.6);
    const isWellShown = view => view.area > 120 && view.visibleFraction > getMinVisibleFraction(view) && view.isInSafeRegion;

    expect(views).toHaveLength(Math.min(getListedCity(id).landmarks.length, MAX_LANDMARKS_PER_SCENE));
    expect(views.filter(view => !isWellShown(view))).toEqual([]);
  });

  it('have no beach where the city is not known for one', () => {
    const modelIds = sampleRange(6, (_fraction, seed) => listModelIds(composeCity('hongKong', seed))).flat();

    expect(modelIds).not.toContain('beachHut');
  });

  it('keep the sun inside the safe region beside tall towers', () => {
    const levels = sampleRange(6, (_fraction, seed) => composeCity('riyadh', seed).sky.disc.y);

    expect(Math.max(...levels)).toBeLessThan(SAFE_VIEW.top - 5);
  });
});
