import type {CityDefinition} from '@veduta/atlas/listedCity';

export const rome: CityDefinition = {
  placeId: '3169070',
  name: {en: 'Rome', es: 'Roma', de: 'Rom', it: 'Roma', pt: 'Roma'},
  terrain: ['river'],
  houseKits: ['ensanche'],
  streetLife: ['scooter'],
  landmarks: {
    colosseum: {lat: 41.89, lon: 12.492, name: {en: 'Colosseum', es: 'Coliseo', fr: 'Colisée', de: 'Kolosseum', it: 'Colosseo', pt: 'Coliseu'}},
    stPetersBasilica: {
      lat: 41.902,
      lon: 12.453,
      name: {en: 'St. Peter’s Basilica', es: 'Basílica de San Pedro', fr: 'Basilique Saint-Pierre', de: 'Petersdom', it: 'Basilica di San Pietro', pt: 'Basílica de São Pedro'},
    },
    treviFountain: {
      lat: 41.901,
      lon: 12.483,
      name: {en: 'Trevi Fountain', es: 'Fontana de Trevi', fr: 'Fontaine de Trevi', de: 'Trevi-Brunnen', it: 'Fontana di Trevi', pt: 'Fontana di Trevi'},
    },
    pantheon: {lat: 41.899, lon: 12.477, name: {en: 'Pantheon', es: 'Panteón', fr: 'Panthéon', pt: 'Panteão'}},
    castelSantAngelo: {
      lat: 41.903,
      lon: 12.466,
      name: {en: 'Castel Sant’Angelo', es: 'Castillo de Sant’Angelo', fr: 'Château Saint-Ange', de: 'Engelsburg', pt: 'Castelo de Santo Ângelo'},
    },
    vittoriano: {
      lat: 41.895,
      lon: 12.483,
      name: {
        en: 'Victor Emmanuel II Monument',
        it: 'Altare della Patria',
        es: 'Monumento a Víctor Manuel II',
        fr: 'Monument à Victor-Emmanuel II',
        de: 'Vittoriano',
        pt: 'Monumento a Vítor Emanuel II',
      },
    },
    spanishSteps: {
      lat: 41.906,
      lon: 12.483,
      name: {
        en: 'Spanish Steps',
        it: 'Scalinata di Trinità dei Monti',
        es: 'Escalinata de la Plaza de España',
        fr: 'Escalier de la Trinité-des-Monts',
        de: 'Spanische Treppe',
        pt: 'Escadaria da Praça da Espanha',
      },
    },
    palazzoDellaCivilta: {lat: 41.837, lon: 12.465, name: {en: 'Palazzo della Civiltà Italiana'}},
  },
  neighborhoods: [
    {name: 'Centro Storico', lat: 41.899, lon: 12.477, character: 'oldTown'},
    {name: 'Trastevere', lat: 41.889, lon: 12.47, character: 'nightlife'},
    {name: 'Monti', lat: 41.895, lon: 12.492, character: 'oldTown'},
    {name: 'Testaccio', lat: 41.878, lon: 12.476, character: 'nightlife'},
    {name: 'Prati', lat: 41.909, lon: 12.466, character: 'waterfront'},
    {name: 'Aventino', lat: 41.883, lon: 12.481, character: 'leafy'},
    {name: 'San Lorenzo', lat: 41.897, lon: 12.515, character: 'nightlife'},
    {name: 'Pigneto', lat: 41.888, lon: 12.53, character: 'nightlife'},
    {name: 'Parioli', lat: 41.927, lon: 12.49, character: 'leafy'},
    {name: 'Flaminio', lat: 41.927, lon: 12.468, character: 'waterfront'},
    {name: 'Garbatella', lat: 41.862, lon: 12.487, character: 'leafy'},
    {name: 'Monteverde', lat: 41.876, lon: 12.455, character: 'leafy'},
    {name: 'EUR', lat: 41.831, lon: 12.468, character: 'towers'},
  ],
};
