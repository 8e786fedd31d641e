import type {ReactElement} from 'react';

import {SmallText, TitleText} from '@veduta/app/components/text';

/** A large value with a small unit. */
export function QuantityText({value, unit}: {value: string; unit?: string}): ReactElement {
  return (
    <TitleText>
      {value}
      {Boolean(unit) && <SmallText weight="bold" style={{lineHeight: undefined}}>{` ${unit}`}</SmallText>}
    </TitleText>
  );
}
