import type {CityDefinition} from '@veduta/atlas/listedCity';

export const gdansk: CityDefinition = {
  placeId: '3099434',
  terrain: ['coast', 'river'],
  houseKits: ['lowCountries', 'centralEuropean'],
  streetLife: ['tourBoat'],
  landmarks: {
    crane: {lat: 54.351, lon: 18.657, name: {en: 'Gdańsk Crane', es: 'Grúa de Gdansk', fr: 'Grue de Gdańsk', de: 'Krantor', it: 'Gru di Danzica', pt: 'Guindaste de Gdańsk'}},
    mainTownHall: {
      lat: 54.349,
      lon: 18.653,
      name: {en: 'Main Town Hall', es: 'Ayuntamiento', fr: 'Hôtel de ville', de: 'Rechtstädtisches Rathaus', it: 'Municipio', pt: 'Câmara Municipal'},
    },
  },
};
