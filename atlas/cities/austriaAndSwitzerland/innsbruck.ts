import type {CityDefinition} from '@veduta/atlas/listedCity';

export const innsbruck: CityDefinition = {
  placeId: '2775220',
  terrain: ['river', 'mountains'],
  houseKits: ['centralEuropean'],
  streetLife: ['redTram'],
  landmarks: {
    goldenRoof: {
      lat: 47.269,
      lon: 11.393,
      name: {en: 'Golden Roof', de: 'Goldenes Dachl', es: 'Tejadillo de Oro', fr: 'Petit Toit d’or', it: 'Tettuccio d’Oro', pt: 'Telhado de Ouro'},
    },
    bergiselSkiJump: {
      lat: 47.247,
      lon: 11.4,
      name: {en: 'Bergisel Ski Jump', de: 'Bergiselschanze', es: 'Trampolín de Bergisel', fr: 'Tremplin de Bergisel', it: 'Trampolino del Bergisel', pt: 'Trampolim de Bergisel'},
    },
  },
  neighborhoods: [
    {name: 'Altstadt', lat: 47.268, lon: 11.393, character: 'oldTown'},
    {name: 'Wilten', lat: 47.256, lon: 11.396, character: 'nightlife'},
    {name: 'Saggen', lat: 47.276, lon: 11.405, character: 'leafy'},
    {name: 'Mariahilf', lat: 47.269, lon: 11.388, character: 'waterfront'},
  ],
};
