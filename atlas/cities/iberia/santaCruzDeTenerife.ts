import type {CityDefinition} from '@veduta/atlas/listedCity';

export const santaCruzDeTenerife: CityDefinition = {
  placeId: '2511174',
  terrain: ['coast', 'hills'],
  houseKits: ['latinColonial', 'mediterranean'],
  streetLife: ['ferry', 'sailboat'],
  landmarks: {
    auditorium: {lat: 28.456, lon: -16.251, name: {en: 'Auditorio de Tenerife', fr: 'Auditorium de Tenerife', it: 'Auditorium di Tenerife', pt: 'Auditório de Tenerife'}},
    teide: {lat: 28.272, lon: -16.642, name: {en: 'Mount Teide', es: 'Teide', fr: 'Teide', de: 'Teide', it: 'Teide', pt: 'Teide'}},
  },
  neighborhoods: [
    {name: 'Centro', lat: 28.467, lon: -16.25, character: 'oldTown'},
    {name: 'Cabo Llanos', lat: 28.457, lon: -16.255, character: 'towers'},
  ],
};
