import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';

import {Footnote, ListSection, Screen, ScreenHeader, ScrollContent, SwitchRow} from '@veduta/app/components/content';
import {TimeRow} from '@veduta/app/components/notifications/TimeRow';
import {SETTINGS_TITLES} from '@veduta/app/components/settings/messages';
import {usePreference} from '@veduta/app/hooks/usePreference';
import type {TimeOfDay} from '@veduta/domain/time';

export function QuietHoursScreen(): ReactElement {
  const intl = useIntl();
  const [quietHours, setQuietHours] = usePreference('quietHours');
  const setIsOn = useCallback((isOn: boolean) => setQuietHours({...quietHours, isOn}), [quietHours, setQuietHours]);
  const setStart = useCallback((start: TimeOfDay) => setQuietHours({...quietHours, start}), [quietHours, setQuietHours]);
  const setEnd = useCallback((end: TimeOfDay) => setQuietHours({...quietHours, end}), [quietHours, setQuietHours]);
  const title = intl.formatMessage(SETTINGS_TITLES.QuietHours);

  return (
    <Screen>
      <ScreenHeader title={title} exit="back" />
      <ScrollContent>
        <ListSection>
          <SwitchRow title={title} isOn={quietHours.isOn} onChange={setIsOn} />
          {quietHours.isOn && (
            <TimeRow title={intl.formatMessage({defaultMessage: 'Start', description: 'When the quiet hours begin'})} time={quietHours.start} onChange={setStart} />
          )}
          {quietHours.isOn && <TimeRow title={intl.formatMessage({defaultMessage: 'End', description: 'When the quiet hours are over'})} time={quietHours.end} onChange={setEnd} />}
        </ListSection>
        <Footnote>
          {intl.formatMessage({
            defaultMessage: 'Quiet hours silence rain warnings only. Weather alerts and the morning reminder still arrive.',
            description: 'Under the quiet hours',
          })}
        </Footnote>
      </ScrollContent>
    </Screen>
  );
}
