import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';
import Animated, {type SharedValue} from 'react-native-reanimated';

import {Button} from '@veduta/app/components/content';
import {Box} from '@veduta/app/components/core';
import {HeadingText, SmallText} from '@veduta/app/components/text';
import {useIsScrolledPast, useScrollFade} from '@veduta/app/hooks/useScrollEffects';
import {ColorSchemeContext, GUTTER, OVERLAY_STYLES, type OverlayColor} from '@veduta/app/theme';

const FADE = {visibleAt: 0, hiddenAt: 60};

interface ScenePromptProps {
  cityName: string;
  overlay: OverlayColor;
  /** Shows only the button, which leaves more of a short screen to the town. */
  isCompact: boolean;
  scrollOffset: SharedValue<number>;
}

/** The invitation under the town of a city that has no scene. */
export function ScenePrompt({cityName, overlay, isCompact, scrollOffset}: ScenePromptProps): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const fadeStyle = useScrollFade(scrollOffset, FADE);
  const isHidden = useIsScrolledPast(scrollOffset, FADE.hiddenAt);
  const openCreate = useCallback(() => navigation.navigate('Tabs', {screen: 'Create'}), [navigation]);
  const color = OVERLAY_STYLES[overlay].text;

  return (
    <Animated.View style={[fadeStyle, {pointerEvents: isHidden ? 'none' : 'auto'}]}>
      <Box align="center" gap={12} paddingX={GUTTER} paddingBottom={isCompact ? 12 : 24}>
        {!isCompact && (
          <Box>
            <HeadingText color={color} align="center">
              {intl.formatMessage({defaultMessage: '{city} is waiting to be drawn', description: 'Shown on Weather for a city without a scene'}, {city: cityName})}
            </HeadingText>
            <SmallText color={color} align="center">
              {intl.formatMessage({defaultMessage: 'Your latest scene will live here.', description: 'Shown on Weather for a city without a scene'})}
            </SmallText>
          </Box>
        )}
        {/* The button contrasts with the sky, which does not follow the app's colour scheme. */}
        <ColorSchemeContext value={overlay === 'white' ? 'dark' : 'light'}>
          <Button label={intl.formatMessage({defaultMessage: 'Create a scene', description: 'Button that opens the Create tab'})} icon="color-wand-outline" onPress={openCreate} />
        </ColorSchemeContext>
      </Box>
    </Animated.View>
  );
}
