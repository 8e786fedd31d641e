import type {CityDefinition} from '@veduta/atlas/listedCity';

export const bilbao: CityDefinition = {
  placeId: '3128026',
  terrain: ['river', 'hills'],
  houseKits: ['ensanche'],
  streetLife: ['greenTram'],
  landmarks: {
    guggenheimMuseum: {
      lat: 43.269,
      lon: -2.934,
      name: {en: 'Guggenheim Museum', es: 'Museo Guggenheim', it: 'Museo Guggenheim', fr: 'Musée Guggenheim', de: 'Guggenheim-Museum', pt: 'Museu Guggenheim'},
    },
  },
  neighborhoods: [
    {name: 'Abando', lat: 43.264, lon: -2.932, character: 'waterfront'},
    {name: 'Casco Viejo', lat: 43.257, lon: -2.923, character: 'oldTown'},
    {name: 'Deusto', lat: 43.272, lon: -2.948, character: 'leafy'},
  ],
};
