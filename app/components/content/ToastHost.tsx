import {useEffect, type ReactElement} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';
import Animated, {FadeIn, FadeInDown, ReduceMotion, useReducedMotion} from 'react-native-reanimated';
import {FullWindowOverlay} from 'react-native-screens';
import {useStore} from 'zustand';

import {Box, Icon, Row} from '@veduta/app/components/core';
import {BodyText} from '@veduta/app/components/text';
import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {GUTTER, HEIGHTS, SHADOWS, useTheme} from '@veduta/app/theme';

const ENTER_DURATION_MS = 250;
const BOTTOM_OFFSET = 88;

const TONES = {
  success: {icon: 'checkmark-circle-outline', color: 'success', durationMs: 2000},
  info: {icon: 'information-circle-outline', color: 'accent', durationMs: 2000},
  error: {icon: 'alert-circle-outline', color: 'danger', durationMs: 5000},
} as const;

/** On iOS a modal screen covers the root view, so toasts need a window of their own. */
function ToastLayer({children}: {children: ReactElement}): ReactElement {
  return Platform.OS === 'ios' ? <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{children}</FullWindowOverlay> : children;
}

export function ToastHost(): ReactElement | null {
  const {toasts} = useRuntime();
  const toast = useStore(toasts, state => state.toast);
  const {colors} = useTheme();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(toasts.hideToast, ENTER_DURATION_MS + TONES[toast.tone].durationMs);
    return () => clearTimeout(timer);
  }, [toast, toasts]);

  if (!toast) {
    return null;
  }
  const {icon, color} = TONES[toast.tone];
  const animation = isMotionReduced ? FadeIn.reduceMotion(ReduceMotion.Never) : FadeInDown.duration(ENTER_DURATION_MS);
  return (
    <ToastLayer>
      <Animated.View key={toast.message} entering={animation} style={{position: 'absolute', left: GUTTER, right: GUTTER, bottom: BOTTOM_OFFSET, pointerEvents: 'none'}}>
        <Row role="alert" background="surface" radius="thumbnail" overflow="hidden" align="stretch" style={{borderWidth: 1, borderColor: colors.rule, boxShadow: SHADOWS.toast}}>
          <Box width={8} background={color} />
          <Row flex={1} gap={8} padding={12} minHeight={HEIGHTS.button}>
            <Icon name={icon} color={color} />
            <BodyText weight="bold" flex={1}>
              {toast.message}
            </BodyText>
          </Row>
        </Row>
      </Animated.View>
    </ToastLayer>
  );
}
