import type {CityDefinition} from '@veduta/atlas/listedCity';

export const heidelberg: CityDefinition = {
  placeId: '2907911',
  terrain: ['river', 'hills'],
  houseKits: ['centralEuropean'],
  streetLife: ['bicycle', 'tourBoat'],
  landmarks: {
    castle: {
      lat: 49.411,
      lon: 8.716,
      name: {
        en: 'Heidelberg Castle',
        de: 'Heidelberger Schloss',
        es: 'Castillo de Heidelberg',
        fr: 'Château de Heidelberg',
        it: 'Castello di Heidelberg',
        pt: 'Castelo de Heidelberg',
      },
    },
    oldBridge: {lat: 49.414, lon: 8.71, name: {en: 'Old Bridge', de: 'Alte Brücke', es: 'Puente Viejo', fr: 'Vieux Pont', it: 'Ponte Vecchio', pt: 'Ponte Velha'}},
  },
  neighborhoods: [
    {name: 'Altstadt', lat: 49.411, lon: 8.706, character: 'oldTown'},
    {name: 'Neuenheim', lat: 49.417, lon: 8.688, character: 'waterfront'},
    {name: 'Weststadt', lat: 49.402, lon: 8.686, character: 'leafy'},
  ],
};
