import {useFocusEffect, useIsFocused, useNavigation} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useCallback, useEffect, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {Easing, useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';
import {create} from 'zustand';

import {Box} from '@veduta/app/components/core';
import type {ScreenFrameProps} from '@veduta/app/components/platform/phoneSheets';
import type {SheetKind} from '@veduta/app/routes';
import {HEIGHTS, useTheme} from '@veduta/app/theme';

const SHEET_RADIUS = 28;
const SHEET_TOP_GAP = 10;
const GRABBER_STYLE = {position: 'absolute', top: 6, alignSelf: 'center', width: 36, height: 5} as const;
/** As on a phone, the screen above a short sheet stays legible. */
const BACKDROP_OPACITIES: Record<SheetKind, number> = {page: 1, fitted: 0.3};
const MIN_DRAG_DISTANCE = 10;
const DISMISS_DISTANCE = 100;
const ENTRANCE_DISTANCE = 600;
const SLIDE_TIMING = {duration: 300, easing: Easing.out(Easing.cubic)};

export const useStatusBarState = create<{style: ScreenFrameProps['options']['statusBarStyle']}>(() => ({style: 'dark'}));

/** A card over the dimmed screen below. Dragging its header down, or pressing the backdrop, dismisses it. */
function Sheet({kind, children}: {kind: SheetKind; children: ReactNode}): ReactElement {
  const navigation = useNavigation();
  const {colors} = useTheme();
  const windowInsets = useSafeAreaInsets();
  const insets = useMemo(() => ({...windowInsets, top: GRABBER_STYLE.top}), [windowInsets]);
  const dismissSheet = useCallback(() => navigation.goBack(), [navigation]);

  const offsetY = useSharedValue(ENTRANCE_DISTANCE);
  useEffect(() => offsetY.set(withTiming(0, SLIDE_TIMING)), [offsetY]);
  const offsetStyle = useAnimatedStyle(() => ({top: offsetY.get()}));
  const dragGesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .hitSlop({top: 0, height: HEIGHTS.header})
        .activeOffsetY(MIN_DRAG_DISTANCE)
        .onUpdate(({translationY}) => offsetY.set(Math.max(0, translationY)))
        .onEnd(({translationY}) => (translationY > DISMISS_DISTANCE ? dismissSheet() : offsetY.set(withTiming(0, SLIDE_TIMING)))),
    [dismissSheet, offsetY],
  );

  const cardStyle = {overflow: 'hidden', borderTopLeftRadius: SHEET_RADIUS, borderTopRightRadius: SHEET_RADIUS, backgroundColor: colors.surface} as const;
  return (
    <Box flex={1} justify="flex-end" paddingTop={windowInsets.top + SHEET_TOP_GAP}>
      <Box background="backdrop" onPointerDown={dismissSheet} style={[StyleSheet.absoluteFill, {opacity: BACKDROP_OPACITIES[kind]}]} />
      <GestureDetector gesture={dragGesture} touchAction="pan-y" userSelect="auto">
        <Animated.View style={[cardStyle, kind === 'page' && {flex: 1}, offsetStyle]}>
          <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
          <Box radius="full" background="divider" style={GRABBER_STYLE} />
        </Animated.View>
      </GestureDetector>
    </Box>
  );
}

/** Does what the native stack does on a phone: draws sheets, sets the status bar, and makes a covered screen inert. */
export function BrowserScreenFrame({sheetKind, options, children}: ScreenFrameProps): ReactElement {
  const isFocused = useIsFocused();
  const statusBarStyle = sheetKind ? 'light' : options.statusBarStyle;
  useFocusEffect(useCallback(() => useStatusBarState.setState({style: statusBarStyle}), [statusBarStyle]));
  return (
    <div inert={!isFocused} style={{display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0, overflow: 'clip'}}>
      {sheetKind ? <Sheet kind={sheetKind}>{children}</Sheet> : children}
    </div>
  );
}
