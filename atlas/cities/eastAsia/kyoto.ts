import type {CityDefinition} from '@veduta/atlas/listedCity';

export const kyoto: CityDefinition = {
  placeId: '1857910',
  name: {en: 'Kyoto', es: 'Kioto', pt: 'Quioto'},
  terrain: ['river', 'hills'],
  houseKits: ['japanese'],
  streetLife: ['bicycle', 'blackTaxi'],
  landmarks: {
    kinkakuJi: {
      lat: 35.039,
      lon: 135.729,
      name: {en: 'Golden Pavilion', es: 'Pabellón Dorado', fr: 'Pavillon d’or', de: 'Goldener Pavillon', it: 'Padiglione d’oro', pt: 'Pavilhão Dourado'},
    },
    kiyomizuDera: {lat: 34.995, lon: 135.785, name: {en: 'Kiyomizu-dera'}},
    fushimiInari: {
      lat: 34.967,
      lon: 135.773,
      name: {
        en: 'Fushimi Inari Shrine',
        es: 'Santuario Fushimi Inari',
        fr: 'Sanctuaire Fushimi Inari',
        de: 'Fushimi-Inari-Schrein',
        it: 'Santuario di Fushimi Inari',
        pt: 'Santuário Fushimi Inari',
      },
    },
  },
  neighborhoods: [
    {name: 'Gion', lat: 35.003, lon: 135.775, character: 'oldTown'},
    {name: 'Higashiyama', lat: 34.998, lon: 135.781, character: 'oldTown'},
    {name: 'Pontochō', lat: 35.006, lon: 135.771, character: 'nightlife'},
    {name: 'Arashiyama', lat: 35.014, lon: 135.677, character: 'waterfront'},
    {name: 'Nishijin', lat: 35.031, lon: 135.746, character: 'oldTown'},
    {name: 'Okazaki', lat: 35.014, lon: 135.783, character: 'leafy'},
    {name: 'Shimogamo', lat: 35.04, lon: 135.772, character: 'leafy'},
    {name: 'Fushimi', lat: 34.932, lon: 135.761, character: 'oldTown'},
    {name: 'Kyoto Station', lat: 34.986, lon: 135.759, character: 'towers'},
    {name: 'Kitayama', lat: 35.051, lon: 135.766, character: 'leafy'},
    {name: 'Kinugasa', lat: 35.035, lon: 135.729, character: 'leafy'},
  ],
};
