import {createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const taranaki = createMountain({
  isSacred: true,
  cover: 'forest',
  treeLine: 12,
  snowLine: 22,
  masses: [{profile: listPoints([0, 39], [2.4, 38], [12, 24], [25, 10], [42, 0])}, {x: -14, z: -3, profile: listPoints([0, 25], [3, 24.4], [16, 0])}],
});
