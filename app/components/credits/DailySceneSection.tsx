import {type ReactElement, useCallback} from 'react';
import {defineMessages, type IntlShape, useIntl} from 'react-intl';

import type {City} from '@veduta/app/cities/city';
import {ListSection, MenuRow, SwitchRow} from '@veduta/app/components/content';
import {CREATE_MESSAGES} from '@veduta/app/components/create/messages';
import {CREDIT_MESSAGES} from '@veduta/app/components/credits/messages';
import {isDailyScenePaused} from '@veduta/app/creation/dailyScene';
import {useDailyScene} from '@veduta/app/hooks/useDailyScene';
import {STYLE_NAMES} from '@veduta/app/scenes/messages';
import type {Credits} from '@veduta/domain/credits';
import {type Style, STYLES} from '@veduta/domain/sceneOptions';

const MESSAGES = defineMessages({
  title: {defaultMessage: 'Daily scene', description: 'Switch that paints one scene each morning'},
  noCity: {defaultMessage: 'Add a city to paint it each morning, 1 credit a day', description: 'Under the Daily scene switch'},
  changingStyle: {defaultMessage: 'A new one each day', description: 'Option for the style of the Daily scene; keep it short'},
});

function formatSubtitle(intl: IntlShape, credits: Credits, city: City | null): string {
  if (isDailyScenePaused(credits)) return intl.formatMessage(CREDIT_MESSAGES.dailyScenePaused);
  if (!city) return intl.formatMessage(MESSAGES.noCity);
  return intl.formatMessage({defaultMessage: 'Paint {city} each morning, 1 credit a day', description: 'Under the Daily scene switch'}, {city: city.place.name});
}

export function DailySceneSection({credits}: {credits: Credits}): ReactElement {
  const intl = useIntl();
  const {isOn, style, city, saveSettings} = useDailyScene(credits.dailyScene);
  const saveSwitch = useCallback((isSwitchedOn: boolean) => saveSettings({isOn: isSwitchedOn, style}), [saveSettings, style]);
  const saveStyle = useCallback((newStyle: Style | null) => saveSettings({isOn, style: newStyle}), [isOn, saveSettings]);
  const styleOptions = [{value: null, label: intl.formatMessage(MESSAGES.changingStyle)}, ...STYLES.map(value => ({value, label: intl.formatMessage(STYLE_NAMES[value])}))];

  return (
    <ListSection>
      <SwitchRow title={intl.formatMessage(MESSAGES.title)} subtitle={formatSubtitle(intl, credits, city)} isOn={isOn} onChange={saveSwitch} />
      {isOn && <MenuRow label={intl.formatMessage(CREATE_MESSAGES.style)} options={styleOptions} selectedValue={style} onSelect={saveStyle} />}
    </ListSection>
  );
}
