import {type ReactElement, useCallback} from 'react';

import {ListRow, type ListRowProps} from '@veduta/app/components/content/ListRow';
import {Box, Touchable} from '@veduta/app/components/core';
import {usePlatformControls} from '@veduta/app/components/platform/platformControls';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch's target, and its only element for a screen reader. */
export function SwitchRow({title, subtitle, icon, isOn, onChange}: SwitchRowProps): ReactElement {
  const {Switch} = usePlatformControls();
  const toggleSwitch = useCallback(() => onChange(!isOn), [isOn, onChange]);
  const control = (
    <Box aria-hidden>
      <Switch isOn={isOn} onChange={onChange} />
    </Box>
  );

  return (
    <Touchable label={[title, subtitle].filter(Boolean).join(', ')} role="switch" aria-checked={isOn} onPress={toggleSwitch}>
      <ListRow title={title} subtitle={subtitle} icon={icon} trailing={control} />
    </Touchable>
  );
}
