import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {ListSection, MenuRow, SegmentedChoice} from '@veduta/app/components/content';
import type {ChoiceOption, ChoiceProps} from '@veduta/app/components/content/choice';
import {Icon, type IconName, Row} from '@veduta/app/components/core';
import {LocationRow} from '@veduta/app/components/settings/LocationRow';
import {BodyText} from '@veduta/app/components/text';
import {usePreference} from '@veduta/app/hooks/usePreference';
import {LANGUAGE_NAMES} from '@veduta/app/lang/languageNames';
import {UNIT_SYMBOLS} from '@veduta/app/lang/unitFormatter';
import {METRIC_NAMES} from '@veduta/app/weather/metrics';
import {LANGUAGES} from '@veduta/domain/language';
import {precipitationUnitSchema, type TemperatureUnit, windUnitSchema} from '@veduta/domain/weather/units';

const UNIT_OPTIONS: ChoiceOption<TemperatureUnit>[] = [
  {value: 'C', label: '°C'},
  {value: 'F', label: '°F'},
];
const WIND_OPTIONS = windUnitSchema.options.map(value => ({value, label: UNIT_SYMBOLS[value]}));
const PRECIPITATION_OPTIONS = precipitationUnitSchema.options.map(value => ({value, label: UNIT_SYMBOLS[value]}));
const CLOCK_OPTIONS: ChoiceOption<boolean>[] = [
  {value: true, label: '24 h'},
  {value: false, label: '12 h'},
];
const LANGUAGE_OPTIONS = LANGUAGES.map(language => ({value: language, label: LANGUAGE_NAMES[language]}));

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
  const [language, setLanguage] = usePreference('language');
  const [unit, setUnit] = usePreference('unit');
  const [windUnit, setWindUnit] = usePreference('windUnit');
  const [precipitationUnit, setPrecipitationUnit] = usePreference('precipitationUnit');
  const [uses24HourClock, setUses24HourClock] = usePreference('uses24HourClock');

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
        icon="water-outline"
        label={intl.formatMessage(METRIC_NAMES.precipitation)}
        options={PRECIPITATION_OPTIONS}
        selectedValue={precipitationUnit}
        onSelect={setPrecipitationUnit}
      />
      <MenuRow icon="speedometer-outline" label={intl.formatMessage(METRIC_NAMES.wind)} options={WIND_OPTIONS} selectedValue={windUnit} onSelect={setWindUnit} />
      <ChoiceRow
        icon="time-outline"
        label={intl.formatMessage({defaultMessage: 'Clock', description: 'Setting: the 24-hour or 12-hour clock'})}
        options={CLOCK_OPTIONS}
        selectedValue={uses24HourClock}
        onSelect={setUses24HourClock}
      />
      <MenuRow
        icon="language-outline"
        label={intl.formatMessage({defaultMessage: 'Language', description: 'Setting: the app’s language'})}
        note={intl.formatMessage({defaultMessage: 'Widgets and notifications use this language too.', description: 'Under the list of languages'})}
        options={LANGUAGE_OPTIONS}
        selectedValue={language}
        onSelect={setLanguage}
      />
      <LocationRow />
    </ListSection>
  );
}
