import type {CityDefinition} from '@veduta/atlas/listedCity';

export const baghdad: CityDefinition = {
  placeId: '98182',
  terrain: ['river'],
  houseKits: ['arabian', 'persian'],
  landmarks: {
    martyrsMonument: {
      lat: 33.343,
      lon: 44.446,
      name: {en: 'Martyr’s Monument', es: 'Monumento al-Shaheed', fr: 'Monument aux Martyrs', de: 'Märtyrerdenkmal', it: 'Monumento ai Martiri', pt: 'Monumento aos Mártires'},
    },
    kadhimiyaMosque: {
      lat: 33.38,
      lon: 44.338,
      name: {
        en: 'Al-Kadhimiya Mosque',
        es: 'Mezquita de Kadhimiya',
        fr: 'Mosquée Al-Kadhimiya',
        de: 'Al-Kazimiyya-Moschee',
        it: 'Moschea al-Kazimiyya',
        pt: 'Mesquita de Kadhimiya',
      },
    },
  },
};
