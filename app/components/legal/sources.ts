import {defineMessage, type TypedMessageDescriptor} from 'react-intl';

export interface Source {
  name: string;
  /** The authors or the licence. Names and licence identifiers are not translated. */
  credit?: string;
  url: string;
}

const FONT_LICENSE = 'SIL Open Font License 1.1';

export const SOURCE_GROUPS: {title: TypedMessageDescriptor; sources: Source[]}[] = [
  {
    title: defineMessage({defaultMessage: 'Weather', description: 'Heading in the list of data sources'}),
    sources: [{name: 'Apple Weather', url: 'https://developer.apple.com/weatherkit/data-source-attribution/'}],
  },
  {
    title: defineMessage({defaultMessage: 'Places', description: 'Heading in the list of data sources'}),
    sources: [
      {name: 'GeoNames', credit: 'CC BY 4.0', url: 'https://www.geonames.org'},
      {name: 'OpenStreetMap', credit: '© OpenStreetMap contributors, ODbL', url: 'https://www.openstreetmap.org/copyright'},
      {name: 'OurAirports', credit: 'ourairports.com', url: 'https://ourairports.com/data/'},
      {name: 'INSEE, DGFiP', credit: 'Licence Ouverte', url: 'https://www.data.gouv.fr'},
      {name: 'SimpleMaps World Cities', credit: 'CC BY 4.0', url: 'https://simplemaps.com/data/world-cities'},
      {name: 'country-coder', credit: 'ISC', url: 'https://github.com/rapideditor/country-coder'},
      {name: 'Creative Commons BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/'},
    ],
  },
  {
    title: defineMessage({defaultMessage: 'Climate and terrain', description: 'Heading in the list of data sources'}),
    sources: [
      {name: 'Köppen-Geiger', credit: 'Kottek et al. 2006, Rubel et al. 2017', url: 'https://koeppen-geiger.vu-wien.ac.at'},
      {name: 'Natural Earth', url: 'https://www.naturalearthdata.com'},
      {name: 'ETOPO5', credit: 'NOAA', url: 'https://www.ncei.noaa.gov/products/etopo-global-relief-model'},
    ],
  },
  {
    title: defineMessage({defaultMessage: 'Fonts and software', description: 'Heading in the list of data sources'}),
    sources: [
      {name: 'Lato', credit: FONT_LICENSE, url: 'https://www.latofonts.com'},
      {name: 'Noto Serif', credit: FONT_LICENSE, url: 'https://fonts.google.com/noto/specimen/Noto+Serif'},
      {name: 'Josefin Sans', credit: FONT_LICENSE, url: 'https://fonts.google.com/specimen/Josefin+Sans'},
      {name: 'Dancing Script', credit: FONT_LICENSE, url: 'https://fonts.google.com/specimen/Dancing+Script'},
      {name: 'Ionicons', credit: 'Ionic, MIT', url: 'https://ionic.io/ionicons'},
      {name: 'React Native', credit: 'Meta Platforms, MIT', url: 'https://reactnative.dev'},
      {name: 'Expo', credit: '650 Industries, MIT', url: 'https://expo.dev'},
    ],
  },
];
