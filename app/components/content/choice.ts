import type {MenuItem} from '@veduta/app/components/platform/PhoneMenu';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
}

/** The props of a group of options, of which at most one is selected. */
export interface ChoiceProps<Value> {
  /** What a screen reader calls the group. */
  label: string;
  options: ChoiceOption<Value>[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}

export type OptionProps<Value> = ChoiceOption<Value> & Pick<ChoiceProps<Value>, 'selectedValue' | 'onSelect'>;

export function toMenuItems<Value>({options, selectedValue, onSelect}: Omit<ChoiceProps<Value>, 'label'>): MenuItem[] {
  return options.map(({label, value}) => ({label, isSelected: value === selectedValue, onSelect: () => onSelect(value)}));
}
