import {createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const mauao = createMountain({
  isSacred: true,
  cover: 'forest',
  treeLine: 30,
  masses: [{profile: listPoints([0, 26], [6, 25], [12, 18], [20, 7], [31, 0]), lean: -3, roughness: 0.6}],
});
