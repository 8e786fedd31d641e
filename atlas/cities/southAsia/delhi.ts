import type {CityDefinition} from '@veduta/atlas/listedCity';

export const delhi: CityDefinition = {
  placeId: '1273294',
  name: {en: 'Delhi', pt: 'Délhi'},
  terrain: [],
  houseKits: ['southAsian'],
  streetLife: ['tukTuk', 'scooter', 'bicycle'],
  landmarks: {
    indiaGate: {lat: 28.613, lon: 77.229, name: {en: 'India Gate', es: 'Puerta de la India', fr: 'Porte de l’Inde', it: 'Porta dell’India', pt: 'Porta da Índia'}},
    redFort: {lat: 28.656, lon: 77.241, name: {en: 'Red Fort', es: 'Fuerte Rojo', fr: 'Fort Rouge', de: 'Rotes Fort', it: 'Forte Rosso', pt: 'Forte Vermelho'}},
    qutbMinar: {lat: 28.524, lon: 77.185, name: {en: 'Qutb Minar', es: 'Qutub Minar', fr: 'Qûtb Minâr'}},
  },
  neighborhoods: [
    {name: 'Connaught Place', lat: 28.632, lon: 77.219, character: 'nightlife'},
    {name: 'Chandni Chowk', lat: 28.656, lon: 77.23, character: 'oldTown'},
    {name: 'Hauz Khas', lat: 28.553, lon: 77.195, character: 'nightlife'},
    {name: 'Karol Bagh', lat: 28.652, lon: 77.19, character: 'nightlife'},
    {name: 'Paharganj', lat: 28.644, lon: 77.213, character: 'oldTown'},
    {name: 'Chanakyapuri', lat: 28.594, lon: 77.188, character: 'leafy'},
    {name: 'Lodhi Colony', lat: 28.585, lon: 77.223, character: 'leafy'},
    {name: 'Nizamuddin', lat: 28.591, lon: 77.244, character: 'oldTown'},
    {name: 'Mehrauli', lat: 28.52, lon: 77.18, character: 'oldTown'},
    {name: 'Nehru Place', lat: 28.549, lon: 77.252, character: 'towers'},
    {name: 'Greater Kailash', lat: 28.548, lon: 77.236, character: 'leafy'},
    {name: 'Civil Lines', lat: 28.68, lon: 77.224, character: 'leafy'},
  ],
};
