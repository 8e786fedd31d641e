import type {CityDefinition} from '@veduta/atlas/listedCity';

export const victoria: CityDefinition = {
  placeId: '6174041',
  terrain: ['coast', 'hills'],
  houseKits: ['victorian'],
  streetLife: ['ferry', 'sailboat', 'doubleDeckerBus'],
  landmarks: {
    parliamentBuildings: {lat: 48.419, lon: -123.37, name: {en: 'Parliament Buildings', fr: 'Édifices du Parlement'}},
    empressHotel: {lat: 48.422, lon: -123.368, name: {en: 'The Empress'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 48.428, lon: -123.365, character: 'oldTown'},
    {name: 'James Bay', lat: 48.417, lon: -123.383, character: 'waterfront'},
    {name: 'Fairfield', lat: 48.417, lon: -123.35, character: 'leafy'},
  ],
};
