import {describe, expect, it} from 'vitest';

import {storedBriefSchema} from '@veduta/domain/brief';
import {parseStoredLayout} from '@veduta/painter/compose/migration/parseStoredLayout';
import {hashSeed} from '@veduta/painter/models/kit';
import {RELEASE_1_SCENES} from '@veduta/painter/models/scene/testing/release1Scenes';

describe.each(Object.entries(RELEASE_1_SCENES))('the %s scene of release 1.0', (_name, stored) => {
  const brief = storedBriefSchema.parse(stored.brief);
  const layout = parseStoredLayout(stored.layout, brief);

  it('keeps every field of its brief', () => {
    expect(brief).toEqual({...stored.brief, version: 2, view: 'town'});
  });

  it('keeps every field of its layout', () => {
    expect(layout).toMatchObject({...stored.layout, version: 2});
  });

  // A changed snapshot means that a picture which a user owns would animate differently.
  it('keeps its design', () => {
    expect(layout.design).toMatchSnapshot();
  });

  it("keeps its houses' designs", () => {
    expect(hashSeed(JSON.stringify(layout.objects.flatMap(({model}) => model.design ?? [])))).toMatchSnapshot();
  });

  it("keeps its centrepieces' designs", () => {
    expect(layout.objects.filter(({model}) => model.type === 'centrepiece' && !model.isRelease1)).toEqual([]);
  });

  it('is unchanged by a second migration', () => {
    expect(parseStoredLayout(layout, brief)).toEqual(layout);
  });
});

it('rejects a layout of an unknown version', () => {
  const {brief, layout} = RELEASE_1_SCENES.miniature;

  expect(() => parseStoredLayout({...layout, version: 3}, storedBriefSchema.parse(brief))).toThrow('version');
});

it('names an unknown prop id in its error', () => {
  const {brief, layout} = RELEASE_1_SCENES.miniature;
  const objects = [{...layout.objects[0], model: {type: 'prop', id: 'hovercraft'}}];

  expect(() => parseStoredLayout({...layout, objects}, storedBriefSchema.parse(brief))).toThrow('hovercraft');
});
