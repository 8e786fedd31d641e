import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {formatDistinctPlaceName} from '@veduta/app/cities/placeNames';
import {MenuRow, Section} from '@veduta/app/components/content';
import {Row} from '@veduta/app/components/core';
import {AlertCityOption} from '@veduta/app/components/notifications/AlertCityOption';
import {ChannelOption} from '@veduta/app/components/notifications/ChannelOption';
import {NotificationSwitch} from '@veduta/app/components/notifications/NotificationSwitch';
import {useCities} from '@veduta/app/hooks/useCities';
import {usePreference} from '@veduta/app/hooks/usePreference';
import {ALERT_SEVERITIES} from '@veduta/domain/weather/snapshot';

const THRESHOLD_NAMES = defineMessages({
  minor: {defaultMessage: 'All alerts', description: 'Which weather alerts notify; about 16 characters fit'},
  moderate: {defaultMessage: 'Moderate and above', description: 'Which weather alerts notify; about 16 characters fit'},
  severe: {defaultMessage: 'Severe and above', description: 'Which weather alerts notify; about 16 characters fit'},
  extreme: {defaultMessage: 'Extreme only', description: 'Which weather alerts notify; about 16 characters fit'},
});

export function AlertsSection(): ReactElement {
  const intl = useIntl();
  const cities = useCities();
  const [mutedIds] = usePreference('mutedAlertCityIds');
  const [minSeverity, setMinSeverity] = usePreference('minAlertSeverity');
  const places = cities.map(city => city.place);
  const severityOptions = ALERT_SEVERITIES.map(severity => ({value: severity, label: intl.formatMessage(THRESHOLD_NAMES[severity])}));
  const subtitle = intl.formatMessage(
    {defaultMessage: 'Official warnings, in {chosenCount} of {cityCount, plural, one {# city} other {# cities}}', description: 'Under the switch of the weather alerts'},
    {chosenCount: cities.filter(city => !mutedIds.includes(city.id)).length, cityCount: cities.length},
  );

  return (
    <Section gap={0} paddingY={0}>
      <NotificationSwitch channel="alerts" subtitle={cities.length > 0 ? subtitle : undefined} />
      <ChannelOption>
        <MenuRow
          label={intl.formatMessage({defaultMessage: 'Severity', description: 'Setting: the least severe weather alert that notifies'})}
          options={severityOptions}
          selectedValue={minSeverity}
          onSelect={setMinSeverity}
        />
      </ChannelOption>
      {cities.length > 0 && (
        <ChannelOption>
          <Row wrap gap={8} align="flex-start" paddingY={12}>
            {cities.map(city => (
              <AlertCityOption key={city.id} city={city} name={formatDistinctPlaceName(intl, city.place, places)} />
            ))}
          </Row>
        </ChannelOption>
      )}
    </Section>
  );
}
