import type {CityDefinition} from '@veduta/atlas/listedCity';

export const antananarivo: CityDefinition = {
  placeId: '1070940',
  terrain: ['lake', 'hills'],
  houseKits: ['african'],
  streetLife: ['minibus'],
  landmarks: {
    rova: {
      lat: -18.924,
      lon: 47.532,
      name: {en: 'Queen’s Palace', es: 'Palacio de la Reina', fr: 'Palais de la Reine', de: 'Rova', it: 'Palazzo della Regina', pt: 'Palácio da Rainha'},
    },
  },
};
