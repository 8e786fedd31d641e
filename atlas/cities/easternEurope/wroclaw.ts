import type {CityDefinition} from '@veduta/atlas/listedCity';

export const wroclaw: CityDefinition = {
  placeId: '3081368',
  name: {en: 'Wrocław', es: 'Breslavia', it: 'Breslavia', de: 'Breslau', pt: 'Breslávia'},
  terrain: ['river'],
  houseKits: ['centralEuropean', 'gruenderzeit'],
  streetLife: ['blueTram'],
  landmarks: {
    townHall: {lat: 51.11, lon: 17.032, name: {en: 'Old Town Hall', es: 'Ayuntamiento', fr: 'Hôtel de ville', de: 'Rathaus', it: 'Municipio', pt: 'Câmara Municipal'}},
    centennialHall: {
      lat: 51.107,
      lon: 17.077,
      name: {en: 'Centennial Hall', es: 'Centro del Centenario', fr: 'Halle du Centenaire', de: 'Jahrhunderthalle', it: 'Sala del Centenario', pt: 'Salão do Centenário'},
    },
  },
};
