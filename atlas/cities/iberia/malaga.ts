import type {CityDefinition} from '@veduta/atlas/listedCity';

export const malaga: CityDefinition = {
  placeId: '2514256',
  terrain: ['coast', 'hills'],
  hasBeach: true,
  houseKits: ['mediterranean', 'ensanche'],
  streetLife: ['scooter', 'sailboat'],
  landmarks: {
    cathedral: {
      lat: 36.72,
      lon: -4.42,
      name: {en: 'Málaga Cathedral', es: 'Catedral de Málaga', pt: 'Catedral de Málaga', fr: 'Cathédrale de Malaga', de: 'Kathedrale von Málaga', it: 'Cattedrale di Malaga'},
    },
    alcazaba: {
      lat: 36.721,
      lon: -4.416,
      name: {en: 'Alcazaba of Málaga', es: 'Alcazaba de Málaga', pt: 'Alcazaba de Málaga', fr: 'Alcazaba de Malaga', de: 'Alcazaba von Málaga', it: 'Alcazaba di Malaga'},
    },
  },
  neighborhoods: [
    {name: 'Centro Histórico', lat: 36.721, lon: -4.421, character: 'oldTown'},
    {name: 'La Malagueta', lat: 36.719, lon: -4.41, character: 'waterfront'},
    {name: 'Soho', lat: 36.716, lon: -4.424, character: 'nightlife'},
    {name: 'El Limonar', lat: 36.726, lon: -4.395, character: 'leafy'},
  ],
};
