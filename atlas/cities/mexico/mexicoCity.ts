import type {CityDefinition} from '@veduta/atlas/listedCity';

export const mexicoCity: CityDefinition = {
  placeId: '3530597',
  name: {en: 'Mexico City', es: 'Ciudad de México', fr: 'Mexico', de: 'Mexiko-Stadt', it: 'Città del Messico', pt: 'Cidade do México'},
  terrain: [],
  houseKits: ['latinColonial', 'highRise'],
  streetLife: ['minibus', 'bicycle'],
  landmarks: {
    angelOfIndependence: {
      lat: 19.427,
      lon: -99.168,
      name: {
        en: 'Angel of Independence',
        es: 'Ángel de la Independencia',
        fr: 'Ange de l’Indépendance',
        de: 'Engel der Unabhängigkeit',
        it: 'Angelo dell’Indipendenza',
        pt: 'Anjo da Independência',
      },
    },
    bellasArtes: {
      lat: 19.435,
      lon: -99.141,
      name: {en: 'Palacio de Bellas Artes', fr: 'Palais des Beaux-Arts', de: 'Palast der Schönen Künste', it: 'Palazzo delle Belle Arti', pt: 'Palácio de Belas Artes'},
    },
    metropolitanCathedral: {
      lat: 19.434,
      lon: -99.133,
      name: {
        en: 'Metropolitan Cathedral',
        es: 'Catedral Metropolitana',
        fr: 'Cathédrale métropolitaine',
        de: 'Kathedrale von Mexiko-Stadt',
        it: 'Cattedrale metropolitana',
        pt: 'Catedral Metropolitana',
      },
    },
    revolutionMonument: {
      lat: 19.436,
      lon: -99.155,
      name: {en: 'Monument to the Revolution', es: 'Monumento a la Revolución', fr: 'Monument à la Révolution', pt: 'Monumento à Revolução'},
    },
    soumayaMuseum: {lat: 19.441, lon: -99.205, name: {en: 'Soumaya Museum', es: 'Museo Soumaya', it: 'Museo Soumaya', fr: 'Musée Soumaya', pt: 'Museu Soumaya'}},
    guadalupeBasilica: {lat: 19.485, lon: -99.118, name: {en: 'Basilica of Guadalupe', es: 'Basílica de Guadalupe', pt: 'Basílica de Guadalupe', fr: 'Basilique de Guadalupe'}},
    chapultepecCastle: {
      lat: 19.42,
      lon: -99.182,
      name: {en: 'Chapultepec Castle', es: 'Castillo de Chapultepec', fr: 'Château de Chapultepec', de: 'Schloss Chapultepec', pt: 'Castelo de Chapultepec'},
    },
    casaAzul: {lat: 19.355, lon: -99.163, name: {en: 'Frida Kahlo’s Blue House', es: 'Casa Azul', pt: 'Casa Azul', it: 'Casa Azul', de: 'Casa Azul', fr: 'Maison bleue'}},
  },
  neighborhoods: [
    {name: 'Centro Histórico', lat: 19.433, lon: -99.133, character: 'oldTown'},
    {name: 'Roma', lat: 19.416, lon: -99.161, character: 'nightlife'},
    {name: 'Condesa', lat: 19.412, lon: -99.174, character: 'leafy'},
    {name: 'Polanco', lat: 19.433, lon: -99.195, character: 'towers'},
    {name: 'Coyoacán', lat: 19.35, lon: -99.162, character: 'oldTown'},
    {name: 'Zona Rosa', lat: 19.426, lon: -99.165, character: 'nightlife'},
    {name: 'San Ángel', lat: 19.346, lon: -99.191, character: 'oldTown'},
    {name: 'Xochimilco', lat: 19.263, lon: -99.104, character: 'waterfront'},
    {name: 'Santa Fe', lat: 19.361, lon: -99.268, character: 'towers'},
    {name: 'Lomas de Chapultepec', lat: 19.422, lon: -99.216, character: 'leafy'},
    {name: 'Del Valle', lat: 19.385, lon: -99.167, character: 'leafy'},
    {name: 'Santa María la Ribera', lat: 19.449, lon: -99.157, character: 'oldTown'},
  ],
};
