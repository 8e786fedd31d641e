import {useIntl} from 'react-intl';

import {useWeatherFormat} from '@veduta/app/hooks/useWeatherFormat';
import {STYLE_NAMES} from '@veduta/app/scenes/messages';
import type {SavedScene} from '@veduta/app/scenes/schemas';

/** Describes a scene's art for screen readers. */
export function useSceneLabel({kind, place, style, weather, frameCount}: SavedScene): string {
  const intl = useIntl();
  const {formatPhrase} = useWeatherFormat();
  return intl.formatMessage(
    {
      defaultMessage: '{kind, select, recap {Recap of {frameCount} scenes} video {{style} video of {city}. {phrase}} other {{style} scene of {city}. {phrase}}}',
      description: 'Screen reader label of a picture or video, such as "Miniature scene of Paris. A mild, sunny day". frameCount is at least 2',
    },
    {kind, frameCount, city: place.name, style: intl.formatMessage(STYLE_NAMES[style]), phrase: formatPhrase(weather.phrase)},
  );
}
