import type {CityDefinition} from '@veduta/atlas/listedCity';

export const riyadh: CityDefinition = {
  placeId: '108410',
  name: {en: 'Riyadh', es: 'Riad', fr: 'Riyad', de: 'Riad', it: 'Riad', pt: 'Riade'},
  terrain: [],
  houseKits: ['arabian', 'highRise'],
  streetLife: ['minibus'],
  landmarks: {
    kingdomCentre: {lat: 24.711, lon: 46.674, name: {en: 'Kingdom Centre'}},
    alFaisaliah: {lat: 24.69, lon: 46.685, name: {en: 'Al Faisaliah Tower', es: 'Torre Al Faisaliah', fr: 'Tour Al Faisaliah', it: 'Torre Al Faisaliah', pt: 'Torre Al Faisaliah'}},
    masmak: {
      lat: 24.631,
      lon: 46.713,
      name: {en: 'Masmak Fortress', es: 'Fortaleza de Masmak', fr: 'Forteresse de Masmak', de: 'Festung Masmak', it: 'Fortezza di Masmak', pt: 'Forte Masmak'},
    },
  },
  neighborhoods: [
    {name: 'Al Olaya', lat: 24.698, lon: 46.682, character: 'towers'},
    {name: 'Ad Dirah', lat: 24.631, lon: 46.712, character: 'oldTown'},
    {name: 'Diplomatic Quarter', lat: 24.681, lon: 46.623, character: 'leafy'},
    {name: 'King Abdullah Financial District', lat: 24.763, lon: 46.64, character: 'towers'},
    {name: 'Al Murabba', lat: 24.651, lon: 46.709, character: 'oldTown'},
    {name: 'Al Malaz', lat: 24.666, lon: 46.735, character: 'leafy'},
    {name: 'As Sulimaniyah', lat: 24.703, lon: 46.701, character: 'nightlife'},
    {name: 'Hittin', lat: 24.763, lon: 46.601, character: 'nightlife'},
    {name: 'Al Batha', lat: 24.637, lon: 46.718, character: 'oldTown'},
  ],
};
