import {useEffect, type ReactElement} from 'react';
import {Platform} from 'react-native';
import Animated, {FadeIn, FadeInUp, ReduceMotion, useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FullWindowOverlay} from 'react-native-screens';

import {Box, Icon, Row, Touchable} from '@veduta/app/components/core';
import {BodyText} from '@veduta/app/components/text';
import {useAnnouncement} from '@veduta/app/hooks/useAnnouncement';
import {useVisibleToast} from '@veduta/app/hooks/useToast';
import {GUTTER, HEIGHTS, SHADOWS, useTheme} from '@veduta/app/theme';
import {playHaptic} from '@veduta/app/utils/haptics';

/** Below the status bar, in points. It clears the lowest header, which is that of Credits in a page sheet. */
const TOP_OFFSET = 76;
const ENTER_DURATION_MS = 250;
/** Keeps a long message visible for as long as it takes to read. */
const READING_MS_PER_CHARACTER = 70;

const TONES = {
  success: {icon: 'checkmark-circle-outline', color: 'success', durationMs: 2000},
  info: {icon: 'information-circle-outline', color: 'accent', durationMs: 2000},
  error: {icon: 'alert-circle-outline', color: 'danger', durationMs: 5000},
} as const;

/** On iOS a modal screen covers the root view, so toasts need a window of their own. */
function ToastLayer({children}: {children: ReactElement}): ReactElement {
  return Platform.OS === 'ios' ? <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{children}</FullWindowOverlay> : children;
}

/** A tap closes the toast. It lies under the header, so that a tap that comes too late cannot reach a footer's button and spend credits. */
export function ToastHost(): ReactElement | null {
  const {toast, hideToast} = useVisibleToast();
  const insets = useSafeAreaInsets();
  const {colors} = useTheme();
  const isMotionReduced = useReducedMotion();
  useAnnouncement(toast?.message ?? null);

  useEffect(() => {
    if (!toast) {
      return;
    }
    if (toast.tone !== 'info') {
      playHaptic(toast.tone);
    }
    const timer = setTimeout(hideToast, ENTER_DURATION_MS + Math.max(TONES[toast.tone].durationMs, toast.message.length * READING_MS_PER_CHARACTER));
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) {
    return null;
  }
  const {icon, color} = TONES[toast.tone];
  const animation = isMotionReduced ? FadeIn.reduceMotion(ReduceMotion.Never) : FadeInUp.duration(ENTER_DURATION_MS);
  return (
    <ToastLayer>
      <Animated.View key={toast.message} entering={animation} style={{position: 'absolute', left: GUTTER, right: GUTTER, top: insets.top + TOP_OFFSET}}>
        <Touchable label={toast.message} onPress={hideToast}>
          <Row background="surface" radius="thumbnail" overflow="hidden" align="stretch" style={{borderWidth: 1, borderColor: colors.divider, boxShadow: SHADOWS.toast}}>
            <Box width={8} background={color} />
            <Row flex={1} gap={8} padding={12} minHeight={HEIGHTS.button}>
              <Icon name={icon} color={color} />
              <BodyText weight="bold" flex={1}>
                {toast.message}
              </BodyText>
            </Row>
          </Row>
        </Touchable>
      </Animated.View>
    </ToastLayer>
  );
}
