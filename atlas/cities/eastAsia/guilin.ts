import type {CityDefinition} from '@veduta/atlas/listedCity';

export const guilin: CityDefinition = {
  placeId: '1809498',
  terrain: ['river', 'hills'],
  houseKits: ['chinese'],
  streetLife: ['tourBoat'],
  landmarks: {
    sunAndMoonPagodas: {
      lat: 25.274,
      lon: 110.291,
      name: {
        en: 'Sun and Moon Pagodas',
        es: 'Pagodas del Sol y la Luna',
        fr: 'Pagodes du Soleil et de la Lune',
        de: 'Sonnen- und Mondpagode',
        it: 'Pagode del Sole e della Luna',
        pt: 'Pagodes do Sol e da Lua',
      },
    },
    karstPeaks: {
      lat: 25.16,
      lon: 110.43,
      name: {en: 'Li River Peaks', es: 'Montañas del río Li', fr: 'Pics de la rivière Li', de: 'Karstberge am Li-Fluss', it: 'Picchi del fiume Li', pt: 'Picos do rio Li'},
    },
  },
};
