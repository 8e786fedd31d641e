import type {CityDefinition} from '@veduta/atlas/listedCity';

export const lucerne: CityDefinition = {
  placeId: '2659811',
  terrain: ['river', 'lake', 'mountains'],
  houseKits: ['centralEuropean'],
  streetLife: ['paddleSteamer'],
  landmarks: {
    chapelBridge: {
      lat: 47.052,
      lon: 8.308,
      name: {en: 'Chapel Bridge', de: 'Kapellbrücke', it: 'Kapellbrücke', es: 'Puente de la Capilla', fr: 'Pont de la Chapelle', pt: 'Ponte da Capela'},
    },
  },
};
