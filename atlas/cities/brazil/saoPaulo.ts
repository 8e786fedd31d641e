import type {CityDefinition} from '@veduta/atlas/listedCity';

export const saoPaulo: CityDefinition = {
  placeId: '3448439',
  name: {en: 'São Paulo', it: 'San Paolo'},
  terrain: ['river'],
  houseKits: ['highRise'],
  streetLife: ['scooter', 'bicycle'],
  landmarks: {
    masp: {
      lat: -23.561,
      lon: -46.656,
      name: {
        en: 'São Paulo Museum of Art',
        es: 'Museo de Arte de São Paulo',
        fr: 'Musée d’Art de São Paulo',
        de: 'Kunstmuseum São Paulo',
        it: 'Museo d’arte di San Paolo',
        pt: 'Museu de Arte de São Paulo',
      },
    },
    ponteEstaiada: {lat: -23.613, lon: -46.699, name: {en: 'Ponte Estaiada'}},
    copan: {lat: -23.547, lon: -46.645, name: {en: 'Copan Building', es: 'Edificio Copan', fr: 'Immeuble Copan', de: 'Edifício Copan', it: 'Edificio Copan', pt: 'Edifício Copan'}},
  },
  neighborhoods: [
    {name: 'Jardins', lat: -23.567, lon: -46.665, character: 'leafy'},
    {name: 'Vila Madalena', lat: -23.553, lon: -46.691, character: 'nightlife'},
    {name: 'Centro', lat: -23.548, lon: -46.636, character: 'oldTown'},
    {name: 'Liberdade', lat: -23.559, lon: -46.635, character: 'oldTown'},
    {name: 'Pinheiros', lat: -23.567, lon: -46.691, character: 'nightlife'},
    {name: 'Bela Vista', lat: -23.56, lon: -46.648, character: 'nightlife'},
    {name: 'Itaim Bibi', lat: -23.585, lon: -46.678, character: 'towers'},
    {name: 'Moema', lat: -23.602, lon: -46.663, character: 'leafy'},
    {name: 'Higienópolis', lat: -23.545, lon: -46.658, character: 'leafy'},
    {name: 'Brooklin', lat: -23.613, lon: -46.691, character: 'towers'},
    {name: 'Mooca', lat: -23.559, lon: -46.598, character: 'oldTown'},
    {name: 'Vila Mariana', lat: -23.589, lon: -46.635, character: 'leafy'},
  ],
};
