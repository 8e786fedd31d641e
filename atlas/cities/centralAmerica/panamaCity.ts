import type {CityDefinition} from '@veduta/atlas/listedCity';

export const panamaCity: CityDefinition = {
  placeId: '3703443',
  terrain: ['coast', 'hills'],
  houseKits: ['latinColonial', 'highRise'],
  landmarks: {
    miraflores: {
      lat: 8.997,
      lon: -79.591,
      name: {en: 'Panama Canal', es: 'Canal de Panamá', fr: 'Canal de Panama', de: 'Panamakanal', it: 'Canale di Panama', pt: 'Canal do Panamá'},
    },
    ffTower: {lat: 8.984, lon: -79.519, name: {en: 'El Tornillo'}},
    biomuseo: {lat: 8.932, lon: -79.545, name: {en: 'Biomuseo'}},
  },
  neighborhoods: [
    {name: 'Casco Viejo', lat: 8.952, lon: -79.535, character: 'oldTown'},
    {name: 'Punta Paitilla', lat: 8.975, lon: -79.516, character: 'towers'},
    {name: 'El Cangrejo', lat: 8.989, lon: -79.528, character: 'nightlife'},
    {name: 'Costa del Este', lat: 9.011, lon: -79.471, character: 'towers'},
  ],
};
