import {useMutation} from '@tanstack/react-query';
import {useCallback, type ReactElement, type ReactNode} from 'react';

import {Box, Icon, Row, Touchable, type IconName} from '@veduta/app/components/core';
import {BodyText, CaptionText, SmallText} from '@veduta/app/components/text';
import {ICON_SIZES} from '@veduta/app/theme';

export function PanelSection({title, icon, children}: {title: string; icon: IconName; children: ReactNode}): ReactElement {
  return (
    <Box role="group" aria-label={title} background="surface" radius="card" padding={16} gap={12}>
      <Row gap={8}>
        <Icon name={icon} color="accent" size={ICON_SIZES.button} />
        <BodyText weight="black">{title}</BodyText>
      </Row>
      {children}
    </Box>
  );
}

export function PanelSwitch({label, value, onChange}: {label: string; value: boolean; onChange: (value: boolean) => void}): ReactElement {
  const toggleValue = useCallback(() => onChange(!value), [onChange, value]);
  return (
    <Touchable label={label} role="switch" aria-checked={value} hitSlop={6} onPress={toggleValue}>
      <Row gap={8}>
        <SmallText flex={1}>{label}</SmallText>
        <Box width={40} padding={2} radius="full" background={value ? 'accent' : 'divider'} align={value ? 'flex-end' : 'flex-start'}>
          <Box width={20} height={20} radius="full" background="onBrand" />
        </Box>
      </Row>
    </Touchable>
  );
}

interface PanelOptionProps<Value> {
  label: string;
  value: Value;
  isSelected: boolean;
  onChange: (value: Value) => void;
}

function PanelOption<Value>({label, value, isSelected, onChange}: PanelOptionProps<Value>): ReactElement {
  const selectOption = useCallback(() => onChange(value), [onChange, value]);
  return (
    <Touchable label={label} role="radio" aria-checked={isSelected} onPress={selectOption}>
      <Box paddingX={10} paddingY={4} radius="thumbnail" background={isSelected ? 'accent' : 'page'}>
        <SmallText weight="bold" color={isSelected ? 'onAccent' : 'text'}>
          {label}
        </SmallText>
      </Box>
    </Touchable>
  );
}

interface PanelChoiceProps<Value extends string> {
  label: string;
  /** The label of each value. */
  options: Record<Value, string>;
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function PanelChoice<Value extends string>({label, options, value, onChange}: PanelChoiceProps<Value>): ReactElement {
  return (
    <Box role="radiogroup" aria-label={label} gap={6}>
      <CaptionText color="textSecondary" weight="bold">
        {label}
      </CaptionText>
      <Row wrap gap={4}>
        {(Object.keys(options) as Value[]).map(option => (
          <PanelOption key={option} label={options[option]} value={option} isSelected={option === value} onChange={onChange} />
        ))}
      </Row>
    </Box>
  );
}

/** Lays out `PanelButton`s. */
export function PanelActions({children}: {children: ReactNode}): ReactElement {
  return (
    <Row wrap gap={6} align="flex-start">
      {children}
    </Row>
  );
}

/** It is disabled while `onPress` runs, and shows the error if that fails. */
export function PanelButton({label, onPress}: {label: string; onPress: () => unknown}): ReactElement {
  const {mutate, isPending, error} = useMutation({mutationFn: () => Promise.resolve(onPress())});
  const runAction = useCallback(() => mutate(), [mutate]);
  return (
    <Box gap={4} align="flex-start" style={{maxWidth: '100%'}}>
      <Touchable label={label} disabled={isPending} onPress={runAction}>
        <Box paddingX={12} paddingY={6} radius="full" background={isPending ? 'divider' : 'tint'}>
          <SmallText weight="bold" color={isPending ? 'textSecondary' : 'accent'}>
            {label}
          </SmallText>
        </Box>
      </Touchable>
      {error && <CaptionText color="danger">{error.message}</CaptionText>}
    </Box>
  );
}
