import type {CityDefinition} from '@veduta/atlas/listedCity';

export const saintPetersburg: CityDefinition = {
  placeId: '498817',
  terrain: ['coast', 'river'],
  hasCanals: true,
  houseKits: ['gruenderzeit', 'easternEuropean'],
  streetLife: ['tourBoat'],
  landmarks: {
    saviorOnBlood: {
      lat: 59.94,
      lon: 30.329,
      name: {
        en: 'Church of the Saviour on Blood',
        es: 'Iglesia del Salvador sobre la Sangre',
        fr: 'Saint-Sauveur-sur-le-Sang-Versé',
        de: 'Blutskirche',
        it: 'Chiesa del Salvatore sul Sangue',
        pt: 'Igreja do Sangue Derramado',
      },
    },
    winterPalace: {
      lat: 59.94,
      lon: 30.314,
      name: {en: 'Winter Palace', es: 'Palacio de Invierno', fr: 'Palais d’Hiver', de: 'Winterpalast', it: 'Palazzo d’Inverno', pt: 'Palácio de Inverno'},
    },
    stIsaacsCathedral: {
      lat: 59.934,
      lon: 30.306,
      name: {
        en: 'St Isaac’s Cathedral',
        es: 'Catedral de San Isaac',
        fr: 'Cathédrale Saint-Isaac',
        de: 'Isaakskathedrale',
        it: 'Cattedrale di Sant’Isacco',
        pt: 'Catedral de Santo Isaac',
      },
    },
  },
  neighborhoods: [
    {name: 'Vasilyevsky Island', lat: 59.94, lon: 30.275, character: 'waterfront'},
    {name: 'Petrogradsky', lat: 59.963, lon: 30.308, character: 'oldTown'},
    {name: 'Kolomna', lat: 59.921, lon: 30.287, character: 'oldTown'},
    {name: 'Krestovsky Island', lat: 59.971, lon: 30.255, character: 'leafy'},
  ],
};
