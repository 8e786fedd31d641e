import type {CityDefinition} from '@veduta/atlas/listedCity';

export const lima: CityDefinition = {
  placeId: '3936456',
  name: {en: 'Lima'},
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['latinColonial', 'highRise'],
  streetLife: ['minibus', 'yellowTaxi', 'tukTuk'],
  landmarks: {
    cathedral: {
      lat: -12.046,
      lon: -77.03,
      name: {en: 'Lima Cathedral', es: 'Catedral de Lima', fr: 'Cathédrale de Lima', de: 'Kathedrale von Lima', it: 'Cattedrale di Lima', pt: 'Catedral de Lima'},
    },
    laMarinaLighthouse: {
      lat: -12.124,
      lon: -77.04,
      name: {en: 'La Marina Lighthouse', es: 'Faro La Marina', fr: 'Phare de la Marine', de: 'Leuchtturm La Marina', it: 'Faro La Marina', pt: 'Farol La Marina'},
    },
    municipalPalace: {
      lat: -12.045,
      lon: -77.031,
      name: {en: 'Municipal Palace', es: 'Palacio Municipal', fr: 'Palais municipal', de: 'Rathaus von Lima', it: 'Palazzo municipale', pt: 'Palácio Municipal'},
    },
  },
  neighborhoods: [
    {name: 'Miraflores', lat: -12.122, lon: -77.03, character: 'waterfront'},
    {name: 'Barranco', lat: -12.149, lon: -77.021, character: 'nightlife'},
    {name: 'Centro Histórico', lat: -12.046, lon: -77.03, character: 'oldTown'},
    {name: 'San Isidro', lat: -12.097, lon: -77.033, character: 'towers'},
    {name: 'Pueblo Libre', lat: -12.076, lon: -77.064, character: 'oldTown'},
    {name: 'Chorrillos', lat: -12.169, lon: -77.024, character: 'waterfront'},
    {name: 'Magdalena del Mar', lat: -12.092, lon: -77.07, character: 'waterfront'},
    {name: 'Jesús María', lat: -12.074, lon: -77.046, character: 'leafy'},
    {name: 'Rímac', lat: -12.036, lon: -77.027, character: 'oldTown'},
    {name: 'San Borja', lat: -12.101, lon: -76.996, character: 'leafy'},
  ],
};
