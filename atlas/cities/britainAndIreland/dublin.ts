import type {CityDefinition} from '@veduta/atlas/listedCity';

export const dublin: CityDefinition = {
  placeId: '2964574',
  name: {en: 'Dublin', es: 'Dublín', it: 'Dublino'},
  terrain: ['coast', 'river'],
  houseKits: ['british'],
  streetLife: ['tourBoat', 'bicycle'],
  landmarks: {
    hapennyBridge: {lat: 53.346, lon: -6.263, name: {en: 'Ha’penny Bridge', es: 'Puente del Medio Penique'}},
    spire: {lat: 53.35, lon: -6.26, name: {en: 'The Spire'}},
    customHouse: {lat: 53.349, lon: -6.253, name: {en: 'Custom House'}},
    trinityCollege: {lat: 53.344, lon: -6.257, name: {en: 'Trinity College'}},
    christChurchCathedral: {lat: 53.343, lon: -6.271, name: {en: 'Christ Church Cathedral'}},
    poolbegChimneys: {lat: 53.34, lon: -6.19, name: {en: 'Poolbeg Chimneys'}},
    conventionCenter: {lat: 53.348, lon: -6.24, name: {en: 'Convention Centre Dublin'}},
  },
  neighborhoods: [
    {name: 'Temple Bar', lat: 53.345, lon: -6.264, character: 'nightlife'},
    {name: 'The Liberties', lat: 53.341, lon: -6.28, character: 'oldTown'},
    {name: 'Smithfield', lat: 53.349, lon: -6.278, character: 'oldTown'},
    {name: 'Stoneybatter', lat: 53.353, lon: -6.285, character: 'oldTown'},
    {name: 'Grand Canal Dock', lat: 53.342, lon: -6.238, character: 'waterfront'},
    {name: 'North Wall', lat: 53.349, lon: -6.24, character: 'towers'},
    {name: 'Portobello', lat: 53.331, lon: -6.268, character: 'waterfront'},
    {name: 'Ranelagh', lat: 53.325, lon: -6.255, character: 'leafy'},
    {name: 'Rathmines', lat: 53.322, lon: -6.266, character: 'leafy'},
    {name: 'Ballsbridge', lat: 53.329, lon: -6.231, character: 'leafy'},
    {name: 'Drumcondra', lat: 53.369, lon: -6.256, character: 'leafy'},
    {name: 'Clontarf', lat: 53.363, lon: -6.2, character: 'waterfront'},
    {name: 'Sandymount', lat: 53.331, lon: -6.215, character: 'waterfront'},
  ],
};
