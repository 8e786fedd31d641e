import type {CityDefinition} from '@veduta/atlas/listedCity';

export const kyiv: CityDefinition = {
  placeId: '703448',
  terrain: ['river', 'hills'],
  houseKits: ['easternEuropean', 'gruenderzeit'],
  landmarks: {
    stSophiaCathedral: {
      lat: 50.453,
      lon: 30.514,
      name: {
        en: 'St Sophia Cathedral',
        es: 'Catedral de Santa Sofía',
        fr: 'Cathédrale Sainte-Sophie',
        de: 'Sophienkathedrale',
        it: 'Cattedrale di Santa Sofia',
        pt: 'Catedral de Santa Sofia',
      },
    },
    motherUkraine: {lat: 50.427, lon: 30.563, name: {en: 'Mother Ukraine', es: 'Madre Ucrania', fr: 'Mère Ukraine', de: 'Mutter Ukraine', it: 'Madre Ucraina', pt: 'Mãe Ucrânia'}},
    stAndrewsChurch: {
      lat: 50.459,
      lon: 30.518,
      name: {en: 'St Andrew’s Church', es: 'Iglesia de San Andrés', fr: 'Église Saint-André', de: 'Andreaskirche', it: 'Chiesa di Sant’Andrea', pt: 'Igreja de Santo André'},
    },
  },
  neighborhoods: [
    {name: 'Khreshchatyk', lat: 50.448, lon: 30.523, character: 'oldTown'},
    {name: 'Podil', lat: 50.466, lon: 30.516, character: 'waterfront'},
    {name: 'Pechersk', lat: 50.43, lon: 30.545, character: 'leafy'},
  ],
};
