import {useNavigation} from '@react-navigation/native';
import {useCallback, type ReactElement, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {CircleButton} from '@veduta/app/components/content/CircleButton';
import {Box, Row, Separator} from '@veduta/app/components/core';
import {HeadingText, MaxFontScaleContext} from '@veduta/app/components/text';
import {COMMON_MESSAGES} from '@veduta/app/lang/commonMessages';
import {GUTTER, HEIGHTS, type OverlayColor, MAX_FONT_SCALES} from '@veduta/app/theme';

const EXIT_BUTTONS = {
  back: {icon: 'chevron-back', message: COMMON_MESSAGES.back},
  close: {icon: 'close-outline', message: COMMON_MESSAGES.close},
  minimize: {icon: 'chevron-down', message: COMMON_MESSAGES.close},
} as const;

interface ScreenHeaderProps {
  title?: string;
  /** The leading button, which leaves the screen. A tab has none. */
  exit?: keyof typeof EXIT_BUTTONS;
  /** Set it when the header lies over art: it is then transparent. */
  overlay?: OverlayColor;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

/** Includes the space under the status bar. */
export function ScreenHeader({title, exit, overlay, children}: ScreenHeaderProps): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const leaveScreen = useCallback(() => navigation.goBack(), [navigation]);
  const exitButton = exit && EXIT_BUTTONS[exit];
  return (
    <Box background={overlay ? 'transparent' : 'surface'} paddingTop={insets.top}>
      <MaxFontScaleContext value={MAX_FONT_SCALES.bar}>
        <Row minHeight={HEIGHTS.header}>
          <Box flex={1} align="flex-start">
            <Box paddingX={overlay ? 12 : 6}>
              {exitButton && <CircleButton label={intl.formatMessage(exitButton.message)} icon={exitButton.icon} overlay={overlay} onPress={leaveScreen} />}
            </Box>
          </Box>
          {title !== undefined && (
            <HeadingText role="heading" align="center" style={{maxWidth: '60%'}}>
              {title}
            </HeadingText>
          )}
          <Box flex={title === undefined ? 3 : 1}>
            <Row gap={4} justify="flex-end" style={{paddingRight: GUTTER}}>
              {children}
            </Row>
          </Box>
        </Row>
      </MaxFontScaleContext>
      {title !== undefined && <Separator />}
    </Box>
  );
}
