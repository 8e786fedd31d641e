import type {CityDefinition} from '@veduta/atlas/listedCity';

export const sapporo: CityDefinition = {
  placeId: '2128295',
  terrain: ['mountains'],
  houseKits: ['japanese', 'highRise'],
  streetLife: ['greenTram'],
  landmarks: {
    clockTower: {
      lat: 43.063,
      lon: 141.354,
      name: {en: 'Sapporo Clock Tower', es: 'Torre del Reloj', fr: 'Tour de l’Horloge', de: 'Uhrturm', it: 'Torre dell’Orologio', pt: 'Torre do Relógio'},
    },
    tvTower: {
      lat: 43.061,
      lon: 141.356,
      name: {en: 'Sapporo TV Tower', es: 'Torre de televisión', fr: 'Tour de télévision', de: 'Fernsehturm', it: 'Torre della televisione', pt: 'Torre de televisão'},
    },
    formerGovernmentOffice: {
      lat: 43.064,
      lon: 141.348,
      name: {
        en: 'Former Hokkaido Government Office',
        es: 'Antigua sede del Gobierno de Hokkaido',
        fr: 'Ancien siège du gouvernement de Hokkaido',
        de: 'Altes Regierungsgebäude',
        it: 'Ex palazzo del governo di Hokkaido',
        pt: 'Antiga sede do Governo de Hokkaido',
      },
    },
  },
  neighborhoods: [
    {name: 'Odori', lat: 43.06, lon: 141.35, character: 'towers'},
    {name: 'Susukino', lat: 43.055, lon: 141.353, character: 'nightlife'},
    {name: 'Maruyama', lat: 43.055, lon: 141.318, character: 'leafy'},
  ],
};
