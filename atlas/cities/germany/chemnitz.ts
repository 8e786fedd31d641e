import type {CityDefinition} from '@veduta/atlas/listedCity';

export const chemnitz: CityDefinition = {
  placeId: '2940132',
  terrain: ['hills'],
  houseKits: ['gruenderzeit', 'easternEuropean'],
  landmarks: {
    karlMarxMonument: {
      lat: 50.836,
      lon: 12.923,
      name: {en: 'Karl Marx Monument', de: 'Karl-Marx-Monument', es: 'Monumento a Karl Marx', it: 'Monumento a Karl Marx', pt: 'Monumento a Karl Marx', fr: 'Monument à Karl Marx'},
    },
  },
  neighborhoods: [
    {name: 'Zentrum', lat: 50.833, lon: 12.92, character: 'towers'},
    {name: 'Kaßberg', lat: 50.833, lon: 12.903, character: 'leafy'},
  ],
};
