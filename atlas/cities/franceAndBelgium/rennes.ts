import type {CityDefinition} from '@veduta/atlas/listedCity';

export const rennes: CityDefinition = {
  placeId: '2983990',
  terrain: ['river'],
  houseKits: ['haussmann'],
  landmarks: {
    cityHall: {
      lat: 48.111,
      lon: -1.68,
      name: {en: 'Rennes City Hall', fr: 'Hôtel de ville de Rennes', de: 'Rathaus von Rennes', es: 'Ayuntamiento de Rennes', it: 'Municipio di Rennes', pt: 'Prefeitura de Rennes'},
    },
  },
  neighborhoods: [
    {name: 'Centre', lat: 48.112, lon: -1.68, character: 'oldTown'},
    {name: 'Sainte-Anne', lat: 48.115, lon: -1.681, character: 'nightlife'},
    {name: 'Thabor', lat: 48.115, lon: -1.667, character: 'leafy'},
  ],
};
