import type {CityDefinition} from '@veduta/atlas/listedCity';

export const puebla: CityDefinition = {
  placeId: '3521081',
  terrain: ['hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    cathedral: {lat: 19.043, lon: -98.198, name: {en: 'Puebla Cathedral', es: 'Catedral de Puebla', pt: 'Catedral de Puebla'}},
    cholula: {lat: 19.058, lon: -98.302, name: {en: 'Los Remedios, Cholula', es: 'Santuario de los Remedios'}},
    popocatepetl: {lat: 19.023, lon: -98.622, name: {en: 'Popocatépetl'}},
  },
};
