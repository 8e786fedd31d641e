import type {CityDefinition} from '@veduta/atlas/listedCity';

export const linz: CityDefinition = {
  placeId: '2772400',
  terrain: ['river', 'hills'],
  houseKits: ['centralEuropean'],
  landmarks: {
    poestlingberg: {
      lat: 48.324,
      lon: 14.258,
      name: {
        en: 'Pöstlingberg Church',
        de: 'Pöstlingbergkirche',
        es: 'Basílica de Pöstlingberg',
        pt: 'Basílica de Pöstlingberg',
        fr: 'Basilique du Pöstlingberg',
        it: 'Basilica del Pöstlingberg',
      },
    },
    lentos: {lat: 48.308, lon: 14.289, name: {en: 'Lentos Art Museum', de: 'Lentos Kunstmuseum', es: 'Museo Lentos', it: 'Museo Lentos', fr: 'Musée Lentos', pt: 'Museu Lentos'}},
  },
  neighborhoods: [
    {name: 'Innenstadt', lat: 48.304, lon: 14.288, character: 'oldTown'},
    {name: 'Urfahr', lat: 48.314, lon: 14.282, character: 'waterfront'},
    {name: 'Froschberg', lat: 48.289, lon: 14.277, character: 'leafy'},
  ],
};
