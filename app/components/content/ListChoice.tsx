import {type ReactElement, useCallback} from 'react';

import type {ChoiceOption, ChoiceProps, OptionProps} from '@veduta/app/components/content/choice';
import {ListRow, type ListRowProps} from '@veduta/app/components/content/ListRow';
import {ListSection} from '@veduta/app/components/content/ListSection';
import {Icon, Touchable} from '@veduta/app/components/core';

type RowDetails = Pick<ListRowProps, 'subtitle' | 'icon'>;

interface ListChoiceProps<Value> extends ChoiceProps<Value> {
  options: (ChoiceOption<Value> & RowDetails)[];
}

function OptionRow<Value>({value, label, subtitle, icon, selectedValue, onSelect}: OptionProps<Value> & RowDetails): ReactElement {
  const selectOption = useCallback(() => onSelect(value), [onSelect, value]);
  const isSelected = value === selectedValue;
  return (
    <Touchable label={subtitle === undefined ? label : `${label}, ${subtitle}`} role="radio" aria-checked={isSelected} onPress={selectOption}>
      <ListRow title={label} subtitle={subtitle} icon={icon} trailing={isSelected && <Icon name="checkmark" color="accent" />} />
    </Touchable>
  );
}

export function ListChoice<Value extends string>({label, options, selectedValue, onSelect}: ListChoiceProps<Value>): ReactElement {
  return (
    <ListSection role="radiogroup" aria-label={label}>
      {options.map(option => (
        <OptionRow key={option.value} {...option} selectedValue={selectedValue} onSelect={onSelect} />
      ))}
    </ListSection>
  );
}
