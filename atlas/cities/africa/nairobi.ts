import type {CityDefinition} from '@veduta/atlas/listedCity';

export const nairobi: CityDefinition = {
  placeId: '184745',
  name: {en: 'Nairobi', pt: 'Nairóbi'},
  terrain: [],
  houseKits: ['african', 'highRise'],
  streetLife: ['minibus', 'scooter'],
  landmarks: {
    conventionCentre: {
      lat: -1.289,
      lon: 36.823,
      name: {en: 'Kenyatta International Convention Centre', es: 'Centro Internacional de Convenciones Kenyatta', fr: 'Centre international de conférences Kenyatta'},
    },
    nationalPark: {
      lat: -1.373,
      lon: 36.859,
      name: {
        en: 'Nairobi National Park',
        es: 'Parque Nacional de Nairobi',
        fr: 'Parc national de Nairobi',
        de: 'Nairobi-Nationalpark',
        it: 'Parco nazionale di Nairobi',
        pt: 'Parque Nacional de Nairóbi',
      },
    },
    britamTower: {lat: -1.3, lon: 36.813, name: {en: 'Britam Tower'}},
  },
  neighborhoods: [
    {name: 'City Centre', lat: -1.286, lon: 36.823, character: 'towers'},
    {name: 'Westlands', lat: -1.266, lon: 36.805, character: 'nightlife'},
    {name: 'Karen', lat: -1.32, lon: 36.707, character: 'leafy'},
    {name: 'Kilimani', lat: -1.29, lon: 36.786, character: 'nightlife'},
    {name: 'Upper Hill', lat: -1.298, lon: 36.815, character: 'towers'},
    {name: 'Lavington', lat: -1.279, lon: 36.769, character: 'leafy'},
    {name: 'Gigiri', lat: -1.233, lon: 36.808, character: 'leafy'},
    {name: 'Muthaiga', lat: -1.25, lon: 36.83, character: 'leafy'},
    {name: 'Kileleshwa', lat: -1.278, lon: 36.787, character: 'leafy'},
    {name: 'Parklands', lat: -1.261, lon: 36.818, character: 'leafy'},
  ],
};
