import type {CityDefinition} from '@veduta/atlas/listedCity';

export const montevideo: CityDefinition = {
  placeId: '3441575',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['ensanche', 'highRise'],
  landmarks: {
    palacioSalvo: {lat: -34.907, lon: -56.198, name: {en: 'Palacio Salvo'}},
    telecommunicationsTower: {lat: -34.892, lon: -56.195, name: {en: 'Telecommunications Tower', es: 'Torre de las Telecomunicaciones'}},
  },
  neighborhoods: [
    {name: 'Ciudad Vieja', lat: -34.907, lon: -56.206, character: 'oldTown'},
    {name: 'Pocitos', lat: -34.911, lon: -56.15, character: 'waterfront'},
    {name: 'Prado', lat: -34.859, lon: -56.205, character: 'leafy'},
  ],
};
