import type {CityDefinition} from '@veduta/atlas/listedCity';

export const macapa: CityDefinition = {
  placeId: '3396016',
  terrain: ['river'],
  houseKits: ['latinColonial'],
  landmarks: {
    marcoZero: {lat: 0.001, lon: -51.078, name: {en: 'Equator Monument', pt: 'Marco Zero do Equador'}},
    saoJoseFortress: {lat: 0.031, lon: -51.049, name: {en: 'Fortress of São José', pt: 'Fortaleza de São José de Macapá'}},
  },
};
