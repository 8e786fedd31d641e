import type {CityDefinition} from '@veduta/atlas/listedCity';

export const tunis: CityDefinition = {
  placeId: '2464470',
  terrain: ['coast'],
  houseKits: ['whitewashed', 'medina'],
  streetLife: ['greenTram'],
  landmarks: {
    zitounaMosque: {
      lat: 36.797,
      lon: 10.171,
      name: {en: 'Zitouna Mosque', es: 'Mezquita Zitouna', fr: 'Mosquée Zitouna', de: 'Ez-Zitouna-Moschee', it: 'Moschea al-Zaytuna', pt: 'Mesquita Zitouna'},
    },
    clockTower: {
      lat: 36.8,
      lon: 10.186,
      name: {
        en: 'Avenue Bourguiba Clock',
        es: 'Reloj de la avenida Bourguiba',
        fr: 'Horloge de l’avenue Bourguiba',
        de: 'Uhrturm',
        it: 'Torre dell’Orologio',
        pt: 'Torre do Relógio',
      },
    },
  },
};
