import type {CityDefinition} from '@veduta/atlas/listedCity';

export const izmir: CityDefinition = {
  placeId: '311046',
  terrain: ['coast', 'mountains'],
  houseKits: ['ottoman', 'athenian'],
  streetLife: ['ferry'],
  landmarks: {
    clockTower: {
      lat: 38.419,
      lon: 27.129,
      name: {en: 'İzmir Clock Tower', es: 'Torre del Reloj', fr: 'Tour de l’Horloge', de: 'Uhrturm', it: 'Torre dell’Orologio', pt: 'Torre do Relógio'},
    },
  },
};
