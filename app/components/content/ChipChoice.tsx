import {useCallback, type ReactElement} from 'react';
import {ScrollView} from 'react-native';

import {Chip} from '@veduta/app/components/content/Chip';
import type {ChoiceProps, OptionProps} from '@veduta/app/components/content/choice';
import {Row} from '@veduta/app/components/core';
import {SmallText} from '@veduta/app/components/text';
import {GUTTER} from '@veduta/app/theme';

interface ChipChoiceProps<Value> extends ChoiceProps<Value> {
  /** A short remark at the end of the row. */
  note?: string;
}

function OptionChip<Value>({value, label, selectedValue, onSelect}: OptionProps<Value>): ReactElement {
  const selectOption = useCallback(() => onSelect(value), [onSelect, value]);
  return <Chip size="medium" label={label} isSelected={value === selectedValue} onPress={selectOption} />;
}

/** An edge-to-edge, scrolling row of chips, of which at most one is selected. */
export function ChipChoice<Value extends string | undefined>({label, options, selectedValue, onSelect, note}: ChipChoiceProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{flexGrow: 1, alignItems: 'center', justifyContent: 'space-between', gap: GUTTER, paddingHorizontal: GUTTER}}>
      <Row role="radiogroup" aria-label={label} gap={6} paddingY={4}>
        {options.map(option => (
          <OptionChip key={String(option.value)} {...option} selectedValue={selectedValue} onSelect={onSelect} />
        ))}
      </Row>
      {note !== undefined && <SmallText color="textSecondary">{note}</SmallText>}
    </ScrollView>
  );
}
