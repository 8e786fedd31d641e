import type {CityDefinition} from '@veduta/atlas/listedCity';

export const sanFrancisco: CityDefinition = {
  placeId: '5391959',
  name: {en: 'San Francisco', pt: 'São Francisco'},
  terrain: ['coast', 'hills'],
  houseKits: ['victorian'],
  streetLife: ['cableCar', 'sailboat', 'ferry'],
  landmarks: {
    goldenGateBridge: {lat: 37.82, lon: -122.479, name: {en: 'Golden Gate Bridge', es: 'Puente Golden Gate', fr: 'Pont du Golden Gate', pt: 'Ponte Golden Gate'}},
    transamericaPyramid: {lat: 37.795, lon: -122.403, name: {en: 'Transamerica Pyramid', es: 'Pirámide Transamérica'}},
    coitTower: {lat: 37.802, lon: -122.406, name: {en: 'Coit Tower', es: 'Torre Coit'}},
    paintedLadies: {lat: 37.776, lon: -122.433, name: {en: 'Painted Ladies'}},
    ferryBuilding: {lat: 37.796, lon: -122.394, name: {en: 'Ferry Building'}},
    palaceOfFineArts: {lat: 37.803, lon: -122.448, name: {en: 'Palace of Fine Arts', es: 'Palacio de Bellas Artes'}},
    alcatraz: {lat: 37.827, lon: -122.423, name: {en: 'Alcatraz'}},
  },
  neighborhoods: [
    {name: 'Financial District', lat: 37.794, lon: -122.4, character: 'towers'},
    {name: 'North Beach', lat: 37.801, lon: -122.409, character: 'oldTown'},
    {name: 'Fisherman’s Wharf', lat: 37.808, lon: -122.416, character: 'waterfront'},
    {name: 'Marina District', lat: 37.803, lon: -122.437, character: 'waterfront'},
    {name: 'Nob Hill', lat: 37.793, lon: -122.415, character: 'oldTown'},
    {name: 'Pacific Heights', lat: 37.792, lon: -122.436, character: 'leafy'},
    {name: 'SoMa', lat: 37.779, lon: -122.405, character: 'towers'},
    {name: 'Mission District', lat: 37.76, lon: -122.415, character: 'nightlife'},
    {name: 'The Castro', lat: 37.761, lon: -122.435, character: 'nightlife'},
    {name: 'Haight-Ashbury', lat: 37.77, lon: -122.447, character: 'oldTown'},
    {name: 'Noe Valley', lat: 37.75, lon: -122.433, character: 'leafy'},
    {name: 'Richmond District', lat: 37.78, lon: -122.478, character: 'leafy'},
    {name: 'Sunset District', lat: 37.753, lon: -122.494, character: 'waterfront'},
  ],
};
