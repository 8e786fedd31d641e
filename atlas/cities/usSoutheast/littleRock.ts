import type {CityDefinition} from '@veduta/atlas/listedCity';

export const littleRock: CityDefinition = {
  placeId: '4119403',
  terrain: ['river', 'hills'],
  houseKits: ['northAmerican', 'highRise'],
  landmarks: {
    clintonLibrary: {lat: 34.746, lon: -92.258, name: {en: 'Clinton Presidential Center'}},
    centralHighSchool: {lat: 34.737, lon: -92.299, name: {en: 'Central High School'}},
  },
};
