import type {CityDefinition} from '@veduta/atlas/listedCity';

export const marrakesh: CityDefinition = {
  placeId: '2542997',
  name: {en: 'Marrakesh', es: 'Marrakech', fr: 'Marrakech', de: 'Marrakesch', it: 'Marrakech', pt: 'Marrakech'},
  terrain: [],
  houseKits: ['medina'],
  streetLife: ['scooter', 'bicycle', 'yellowTaxi'],
  landmarks: {
    koutoubia: {
      lat: 31.624,
      lon: -7.994,
      name: {en: 'Koutoubia Mosque', es: 'Mezquita Kutubía', fr: 'Mosquée Koutoubia', de: 'Koutoubia-Moschee', it: 'Moschea della Kutubiyya', pt: 'Mesquita Cutubia'},
    },
    jemaaElFna: {lat: 31.626, lon: -7.989, name: {en: 'Jemaa el-Fna', es: 'Plaza de Yamaa el Fna', fr: 'Place Jemaa el-Fna', de: 'Djemaa el Fna'}},
    menara: {
      lat: 31.613,
      lon: -8.022,
      name: {en: 'Menara Gardens', es: 'Jardines de la Menara', fr: 'Jardins de la Ménara', de: 'Menara-Garten', it: 'Giardini Menara', pt: 'Jardins da Menara'},
    },
  },
  neighborhoods: [
    {name: 'Medina', lat: 31.628, lon: -7.987, character: 'oldTown'},
    {name: 'Gueliz', lat: 31.636, lon: -8.011, character: 'nightlife'},
    {name: 'Hivernage', lat: 31.622, lon: -8.009, character: 'nightlife'},
    {name: 'Kasbah', lat: 31.615, lon: -7.989, character: 'oldTown'},
    {name: 'Mellah', lat: 31.62, lon: -7.981, character: 'oldTown'},
    {name: 'Palmeraie', lat: 31.672, lon: -7.971, character: 'leafy'},
    {name: 'Majorelle', lat: 31.642, lon: -8.003, character: 'leafy'},
    {name: 'Bab Doukkala', lat: 31.633, lon: -7.997, character: 'oldTown'},
    {name: 'Agdal', lat: 31.597, lon: -7.988, character: 'leafy'},
  ],
};
