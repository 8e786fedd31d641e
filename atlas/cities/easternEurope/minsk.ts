import type {CityDefinition} from '@veduta/atlas/listedCity';

export const minsk: CityDefinition = {
  placeId: '625144',
  terrain: ['river'],
  houseKits: ['easternEuropean'],
  landmarks: {
    nationalLibrary: {
      lat: 53.931,
      lon: 27.646,
      name: {en: 'National Library', es: 'Biblioteca Nacional', pt: 'Biblioteca Nacional', fr: 'Bibliothèque nationale', de: 'Nationalbibliothek', it: 'Biblioteca nazionale'},
    },
    cityGates: {
      lat: 53.892,
      lon: 27.551,
      name: {en: 'Gates of Minsk', es: 'Puertas de Minsk', fr: 'Portes de Minsk', de: 'Tore von Minsk', it: 'Porte di Minsk', pt: 'Portões de Minsk'},
    },
  },
};
