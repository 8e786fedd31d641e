import type {ReactElement} from 'react';

import {ListRow} from '@veduta/app/components/content';
import {Box, Touchable} from '@veduta/app/components/core';
import {usePlatformControls} from '@veduta/app/components/platform/platformControls';
import {BodyText} from '@veduta/app/components/text';
import {useDisclosure} from '@veduta/app/hooks/useDisclosure';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {usePreference} from '@veduta/app/hooks/usePreference';
import type {TimeOfDay} from '@veduta/domain/time';

interface TimeRowProps {
  title: string;
  time: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
  /** Indents the row alone, because the picker needs the full width. */
  indent?: number;
}

/** A row that unfolds the platform's time picker. */
export function TimeRow({title, time, onChange, indent = 0}: TimeRowProps): ReactElement {
  const {TimePicker} = usePlatformControls();
  const [uses24HourClock] = usePreference('uses24HourClock');
  const timeText = useFormatter().formatTimeOfDay(time);
  const {isOpen, open, close} = useDisclosure();
  const value = (
    <Box paddingX={12} paddingY={6} radius="thumbnail" background="page">
      <BodyText color="accent" weight="bold">
        {timeText}
      </BodyText>
    </Box>
  );

  return (
    <Box paddingBottom={isOpen ? 8 : 0}>
      <Touchable label={`${title}, ${timeText}`} aria-expanded={isOpen} onPress={isOpen ? close : open} style={{paddingLeft: indent}}>
        <ListRow title={title} trailing={value} />
      </Touchable>
      {isOpen && <TimePicker time={time} uses24HourClock={uses24HourClock} onChange={onChange} />}
    </Box>
  );
}
