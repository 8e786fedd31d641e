import type {CityDefinition} from '@veduta/atlas/listedCity';

export const madrid: CityDefinition = {
  placeId: '3117735',
  name: {en: 'Madrid', pt: 'Madri'},
  terrain: [],
  houseKits: ['ensanche'],
  streetLife: ['scooter', 'bicycle'],
  landmarks: {
    cibelesPalace: {
      lat: 40.419,
      lon: -3.692,
      name: {en: 'Cibeles Palace', es: 'Palacio de Cibeles', fr: 'Palais de Cybèle', de: 'Cibeles-Palast', it: 'Palazzo di Cibele', pt: 'Palácio de Cibeles'},
    },
    puertaDeAlcala: {lat: 40.42, lon: -3.689, name: {en: 'Puerta de Alcalá', fr: 'Porte d’Alcalá', it: 'Porta di Alcalá', pt: 'Porta de Alcalá'}},
    metropolisBuilding: {
      lat: 40.419,
      lon: -3.697,
      name: {en: 'Metropolis Building', es: 'Edificio Metrópolis', fr: 'Immeuble Metrópolis', de: 'Metrópolis-Haus', it: 'Edificio Metrópolis', pt: 'Edifício Metrópolis'},
    },
    royalPalace: {
      lat: 40.418,
      lon: -3.714,
      name: {en: 'Royal Palace of Madrid', es: 'Palacio Real', fr: 'Palais royal', de: 'Königspalast', it: 'Palazzo Reale', pt: 'Palácio Real'},
    },
    plazaMayor: {lat: 40.415, lon: -3.707, name: {en: 'Plaza Mayor'}},
    gateOfEurope: {
      lat: 40.467,
      lon: -3.689,
      name: {en: 'Gate of Europe', es: 'Puerta de Europa', de: 'Puerta de Europa', it: 'Puerta de Europa', fr: 'Porte de l’Europe', pt: 'Porta da Europa'},
    },
    lasVentas: {lat: 40.432, lon: -3.663, name: {en: 'Las Ventas'}},
  },
  neighborhoods: [
    {name: 'Sol', lat: 40.417, lon: -3.703, character: 'oldTown'},
    {name: 'La Latina', lat: 40.411, lon: -3.711, character: 'oldTown'},
    {name: 'Lavapiés', lat: 40.409, lon: -3.701, character: 'nightlife'},
    {name: 'Malasaña', lat: 40.426, lon: -3.705, character: 'nightlife'},
    {name: 'Chueca', lat: 40.423, lon: -3.697, character: 'nightlife'},
    {name: 'Barrio de las Letras', lat: 40.414, lon: -3.697, character: 'oldTown'},
    {name: 'Salamanca', lat: 40.429, lon: -3.681, character: 'oldTown'},
    {name: 'Retiro', lat: 40.412, lon: -3.678, character: 'leafy'},
    {name: 'Chamberí', lat: 40.435, lon: -3.702, character: 'oldTown'},
    {name: 'Argüelles', lat: 40.429, lon: -3.718, character: 'leafy'},
    {name: 'El Viso', lat: 40.446, lon: -3.684, character: 'leafy'},
    {name: 'AZCA', lat: 40.45, lon: -3.693, character: 'towers'},
    {name: 'Cuatro Torres', lat: 40.477, lon: -3.688, character: 'towers'},
  ],
};
