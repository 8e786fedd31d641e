import type {CityDefinition} from '@veduta/atlas/listedCity';

export const essen: CityDefinition = {
  placeId: '2928810',
  terrain: ['hills'],
  houseKits: ['gruenderzeit'],
  streetLife: ['yellowTram'],
  landmarks: {
    zollverein: {
      lat: 51.486,
      lon: 7.044,
      name: {en: 'Zollverein Coal Mine', de: 'Zeche Zollverein', es: 'Mina de Zollverein', fr: 'Mine de Zollverein', it: 'Miniera Zollverein', pt: 'Mina de Zollverein'},
    },
  },
  neighborhoods: [
    {name: 'Stadtkern', lat: 51.456, lon: 7.012, character: 'towers'},
    {name: 'Rüttenscheid', lat: 51.434, lon: 7.004, character: 'nightlife'},
    {name: 'Bredeney', lat: 51.411, lon: 6.994, character: 'leafy'},
    {name: 'Stoppenberg', lat: 51.478, lon: 7.036, character: 'leafy'},
  ],
};
