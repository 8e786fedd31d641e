import type {CityDefinition} from '@veduta/atlas/listedCity';

export const rosario: CityDefinition = {
  placeId: '3838583',
  terrain: ['river'],
  houseKits: ['ensanche', 'highRise'],
  landmarks: {
    flagMemorial: {lat: -32.948, lon: -60.63, name: {en: 'National Flag Memorial', es: 'Monumento a la Bandera'}},
  },
};
