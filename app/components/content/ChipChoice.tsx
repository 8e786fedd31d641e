import {type ReactElement, useCallback} from 'react';
import {ScrollView} from 'react-native';

import {Chip} from '@veduta/app/components/content/Chip';
import type {ChoiceProps, OptionProps} from '@veduta/app/components/content/choice';
import {Row} from '@veduta/app/components/core';
import {GUTTER} from '@veduta/app/theme';

function OptionChip<Value>({value, label, selectedValue, onSelect}: OptionProps<Value>): ReactElement {
  const selectOption = useCallback(() => onSelect(value), [onSelect, value]);
  return <Chip size="medium" label={label} isSelected={value === selectedValue} onPress={selectOption} />;
}

/** An edge-to-edge, scrolling row of chips, of which at most one is selected. */
export function ChipChoice<Value extends string | undefined>({label, options, selectedValue, onSelect}: ChoiceProps<Value>): ReactElement {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={{paddingHorizontal: GUTTER}}>
      <Row role="radiogroup" aria-label={label} gap={6} paddingY={4}>
        {options.map(option => (
          <OptionChip key={String(option.value)} {...option} selectedValue={selectedValue} onSelect={onSelect} />
        ))}
      </Row>
    </ScrollView>
  );
}
