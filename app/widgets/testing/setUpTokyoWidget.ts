import {setUpTwoCities} from '@veduta/app/testing/setUpTwoCities';
import {buildWetSnapshot} from '@veduta/app/weather/testing/buildWetSnapshot';
import {buildScene, TOKYO} from '@veduta/domain/testing/buildScene';
import {buildAlert} from '@veduta/domain/weather/testing/buildSnapshot';

const MEDIUM_BACKDROP = {textColor: 'navy' as const, colors: ['#95caf5', '#cbbef0']};
export const TOKYO_SCENE = buildScene({place: TOKYO, inks: {...buildScene().inks, mediumWidget: MEDIUM_BACKDROP}});

/** It contradicts the dry `TOKYO_SCENE`. */
export const STORM_SNAPSHOT = buildWetSnapshot({hourIndexes: [0, 1, 2], conditionCode: 'Rain', precipIntensity: 2, alerts: [buildAlert({severity: 'severe'})]});

const HEADER_TEXTS = ['Tokyo', '20°', 'Mostly sunny', 'H 20° L 9°'];
const listHourTexts = (hourCount: number) => Array.from({length: hourCount}, (_, index) => [`${15 + index}:00`, '18°']).flat();

/** What each size shows without a `snapshot`. */
export const EXPECTED_TEXTS = {
  small: HEADER_TEXTS,
  medium: [...HEADER_TEXTS, '14:05 · Apple Weather', ...listHourTexts(4)],
  large: [...HEADER_TEXTS, '14:05 · Apple Weather', ...listHourTexts(6)],
};
export const EXPECTED_LABEL = 'Tokyo, 20°, Mostly sunny, high 20°, low 9°';

/** The second saved city is the widget city, and both cities have a scene. */
export function setUpTokyoWidget(snapshot?) {
  return setUpTwoCities({preferences: {widgetCityId: TOKYO.id}, scenes: [TOKYO_SCENE, buildScene()], snapshot});
}
