import type {CityDefinition} from '@veduta/atlas/listedCity';

export const dinant: CityDefinition = {
  placeId: '2799357',
  terrain: ['river', 'hills'],
  houseKits: ['lowCountries'],
  streetLife: ['tourBoat'],
  landmarks: {
    collegiateChurch: {
      lat: 50.261,
      lon: 4.912,
      name: {
        en: 'Collegiate Church and Citadel',
        fr: 'Collégiale et citadelle de Dinant',
        de: 'Stiftskirche und Zitadelle',
        es: 'Colegiata y ciudadela de Dinant',
        it: 'Collegiata e cittadella di Dinant',
        pt: 'Colegiada e cidadela de Dinant',
      },
    },
  },
};
