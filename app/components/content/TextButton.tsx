import type {ReactElement} from 'react';

import {Touchable} from '@veduta/app/components/core';
import {BodyText, CaptionText, SmallText} from '@veduta/app/components/text';
import {MIN_TARGET_SIZE} from '@veduta/app/theme';

const LABELS = {large: BodyText, medium: SmallText, small: CaptionText};

interface TextButtonProps {
  label: string;
  onPress: () => void;
  size?: keyof typeof LABELS;
  role?: 'button' | 'link';
  /** Ignores presses, and looks as usual. */
  isInert?: boolean;
}

/** Accent text with a full-size target, for header actions and links. */
export function TextButton({label, onPress, size = 'large', role, isInert = false}: TextButtonProps): ReactElement {
  const Label = LABELS[size];
  return (
    <Touchable
      label={label}
      role={role}
      onPress={onPress}
      disabled={isInert}
      style={{minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, justifyContent: 'center', flexShrink: 1}}>
      <Label color="accent" weight="bold" align="center">
        {label}
      </Label>
    </Touchable>
  );
}
