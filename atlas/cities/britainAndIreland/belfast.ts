import type {CityDefinition} from '@veduta/atlas/listedCity';

export const belfast: CityDefinition = {
  placeId: '2655984',
  terrain: ['coast', 'river', 'hills'],
  houseKits: ['british'],
  landmarks: {
    cityHall: {
      lat: 54.596,
      lon: -5.93,
      name: {
        en: 'Belfast City Hall',
        es: 'Ayuntamiento de Belfast',
        fr: 'Hôtel de ville de Belfast',
        de: 'Rathaus von Belfast',
        it: 'Municipio di Belfast',
        pt: 'Prefeitura de Belfast',
      },
    },
    titanicBelfast: {lat: 54.608, lon: -5.91, name: {en: 'Titanic Belfast'}},
  },
  neighborhoods: [
    {name: 'City Centre', lat: 54.597, lon: -5.93, character: 'oldTown'},
    {name: 'Cathedral Quarter', lat: 54.602, lon: -5.927, character: 'nightlife'},
    {name: 'Titanic Quarter', lat: 54.607, lon: -5.908, character: 'waterfront'},
    {name: 'Queen’s Quarter', lat: 54.584, lon: -5.935, character: 'leafy'},
  ],
};
