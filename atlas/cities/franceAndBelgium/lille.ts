import type {CityDefinition} from '@veduta/atlas/listedCity';

export const lille: CityDefinition = {
  placeId: '2998324',
  terrain: [],
  houseKits: ['lowCountries'],
  landmarks: {
    chamberOfCommerce: {
      lat: 50.638,
      lon: 3.064,
      name: {en: 'Lille Chamber of Commerce Belfry', fr: 'Beffroi de la Chambre de commerce', es: 'Campanario de la Cámara de Comercio', de: 'Belfried der Handelskammer'},
    },
    cityHallBelfry: {
      lat: 50.631,
      lon: 3.07,
      name: {en: 'Belfry of Lille', fr: 'Beffroi de l’hôtel de ville', es: 'Campanario de Lille', de: 'Belfried von Lille', it: 'Torre civica di Lilla', pt: 'Campanário de Lille'},
    },
  },
  neighborhoods: [
    {name: 'Vieux-Lille', lat: 50.642, lon: 3.062, character: 'oldTown'},
    {name: 'Euralille', lat: 50.638, lon: 3.076, character: 'towers'},
    {name: 'Wazemmes', lat: 50.626, lon: 3.049, character: 'nightlife'},
    {name: 'Vauban', lat: 50.634, lon: 3.042, character: 'leafy'},
  ],
};
