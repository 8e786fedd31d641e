import type {CityDefinition} from '@veduta/atlas/listedCity';

export const strasbourg: CityDefinition = {
  placeId: '2973783',
  terrain: ['river'],
  houseKits: ['centralEuropean'],
  streetLife: ['bicycle', 'tourBoat', 'greenTram'],
  landmarks: {
    cathedral: {
      lat: 48.582,
      lon: 7.751,
      name: {
        en: 'Strasbourg Cathedral',
        fr: 'Cathédrale de Strasbourg',
        de: 'Straßburger Münster',
        es: 'Catedral de Estrasburgo',
        pt: 'Catedral de Estrasburgo',
        it: 'Cattedrale di Strasburgo',
      },
    },
    pontsCouverts: {lat: 48.58, lon: 7.739, name: {en: 'Ponts Couverts'}},
    europeanParliament: {
      lat: 48.597,
      lon: 7.769,
      name: {en: 'European Parliament', fr: 'Parlement européen', de: 'Europäisches Parlament', es: 'Parlamento Europeo', it: 'Parlamento europeo', pt: 'Parlamento Europeu'},
    },
  },
  neighborhoods: [
    {name: 'Grande Île', lat: 48.583, lon: 7.748, character: 'oldTown'},
    {name: 'Petite France', lat: 48.581, lon: 7.74, character: 'waterfront'},
    {name: 'Krutenau', lat: 48.58, lon: 7.759, character: 'nightlife'},
    {name: 'Orangerie', lat: 48.591, lon: 7.772, character: 'leafy'},
  ],
};
