import {LinearGradient} from 'expo-linear-gradient';
import type {ReactElement} from 'react';

import {AppIcon} from '@veduta/app/components/content';
import {Box, Row} from '@veduta/app/components/core';
import {CaptionText, MaxFontScaleContext, SmallText} from '@veduta/app/components/text';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {useReminderText} from '@veduta/app/hooks/useReminderText';
import {GRADIENTS, GUTTER, MAX_FONT_SCALES, SHADOWS} from '@veduta/app/theme';
import type {TimeOfDay} from '@veduta/domain/time';

/** The next reminder as a lock screen would show it at `time`. */
export function ReminderPreview({time}: {time: TimeOfDay}): ReactElement {
  const {formatTimeOfDay} = useFormatter();
  const {title, body} = useReminderText(time);

  return (
    <LinearGradient colors={GRADIENTS.wallpaper} style={{padding: GUTTER}}>
      <Row gap={10} padding={12} radius="card" background="surface" style={{boxShadow: SHADOWS.toast}}>
        <AppIcon size={38} />
        <MaxFontScaleContext value={MAX_FONT_SCALES.title}>
          <Box flex={1}>
            <Row gap={8} align="baseline">
              <SmallText weight="bold" flex={1}>
                {title}
              </SmallText>
              <CaptionText color="textSecondary">{formatTimeOfDay(time)}</CaptionText>
            </Row>
            <SmallText>{body}</SmallText>
          </Box>
        </MaxFontScaleContext>
      </Row>
    </LinearGradient>
  );
}
