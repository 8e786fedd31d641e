import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';

import {ListRow, ListSection, SegmentedChoice} from '@veduta/app/components/content';
import type {ChoiceOption, ChoiceProps} from '@veduta/app/components/content/choice';
import {Icon, type IconName, Row} from '@veduta/app/components/core';
import {LocationRow} from '@veduta/app/components/settings/LocationRow';
import {SETTINGS_TITLES} from '@veduta/app/components/settings/messages';
import {BodyText} from '@veduta/app/components/text';
import {usePreference} from '@veduta/app/hooks/usePreference';
import {LANGUAGE_NAMES} from '@veduta/app/lang/languageNames';
import type {TemperatureUnit} from '@veduta/domain/weather/units';

const UNIT_OPTIONS: ChoiceOption<TemperatureUnit>[] = [
  {value: 'C', label: '°C'},
  {value: 'F', label: '°F'},
];
const CLOCK_OPTIONS: ChoiceOption<boolean>[] = [
  {value: true, label: '24 h'},
  {value: false, label: '12 h'},
];

function ChoiceRow<Value>({icon, ...choiceProps}: ChoiceProps<Value> & {icon: IconName}): ReactElement {
  return (
    <Row gap={12} paddingY={2}>
      <Icon name={icon} color="accent" />
      <Row flex={1} wrap gap={4} justify="space-between">
        <BodyText>{choiceProps.label}</BodyText>
        <SegmentedChoice {...choiceProps} />
      </Row>
    </Row>
  );
}

export function GeneralSection(): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const [language] = usePreference('language');
  const [unit, setUnit] = usePreference('unit');
  const [uses24HourClock, setUses24HourClock] = usePreference('uses24HourClock');
  const openLanguages = useCallback(() => navigation.navigate('Language'), [navigation]);

  return (
    <ListSection title={intl.formatMessage({defaultMessage: 'General', description: 'Heading in Settings'})}>
      <ChoiceRow
        icon="thermometer-outline"
        label={intl.formatMessage({defaultMessage: 'Temperature', description: 'Setting: Celsius or Fahrenheit'})}
        options={UNIT_OPTIONS}
        selectedValue={unit}
        onSelect={setUnit}
      />
      <ChoiceRow
        icon="time-outline"
        label={intl.formatMessage({defaultMessage: 'Clock', description: 'Setting: the 24-hour or 12-hour clock'})}
        options={CLOCK_OPTIONS}
        selectedValue={uses24HourClock}
        onSelect={setUses24HourClock}
      />
      <ListRow icon="language-outline" title={intl.formatMessage(SETTINGS_TITLES.Language)} value={LANGUAGE_NAMES[language]} onPress={openLanguages} />
      <LocationRow />
    </ListSection>
  );
}
