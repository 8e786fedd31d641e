import {LinearGradient} from 'expo-linear-gradient';
import type {ReactElement} from 'react';

import {AppIcon} from '@veduta/app/components/content';
import {Box, Row} from '@veduta/app/components/core';
import {BodyText, DisplayText, MaxFontScaleContext, SmallText} from '@veduta/app/components/text';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {useReminderText} from '@veduta/app/hooks/useReminderText';
import {GRADIENTS, GUTTER, MAX_FONT_SCALES, SHADOWS} from '@veduta/app/theme';
import type {TimeOfDay} from '@veduta/domain/time';

interface ReminderPreviewProps {
  time: TimeOfDay;
}

/** Today's reminder as a lock screen would show it at `time`. */
export function ReminderPreview({time}: ReminderPreviewProps): ReactElement {
  const {formatTimeOfDay} = useFormatter();
  const {title, body} = useReminderText();

  return (
    <LinearGradient colors={GRADIENTS.wallpaper} style={{gap: 16, paddingHorizontal: GUTTER, paddingVertical: 24}}>
      <DisplayText color="onLightArt" align="center" allowFontScaling={false}>
        {formatTimeOfDay(time)}
      </DisplayText>
      <Row gap={12} padding={12} radius="sheet" background="surface" style={{boxShadow: SHADOWS.toast}}>
        <AppIcon size={38} />
        <MaxFontScaleContext value={MAX_FONT_SCALES.title}>
          <Box flex={1}>
            <BodyText weight="bold">{title}</BodyText>
            <SmallText>{body}</SmallText>
          </Box>
        </MaxFontScaleContext>
      </Row>
    </LinearGradient>
  );
}
