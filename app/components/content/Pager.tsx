import {createContext, type ReactElement, type ReactNode, use, useCallback, useLayoutEffect, useMemo, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {clamp, Easing, type SharedValue, useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {Box} from '@veduta/app/components/core';

const SWIPE_ACTIVATION_DISTANCE = 12;
/** A release counts as if the finger had kept its velocity for this long. */
const FLING_SECONDS = 0.25;
const SNAP_TIMING = {duration: 260, easing: Easing.out(Easing.cubic)};

interface PageState {
  index: number;
  pageCount: number;
  width: number;
  /** The index of the page on screen. It is fractional during a swipe. */
  position: SharedValue<number>;
  onSelectPage: (index: number) => void;
}

const PageContext = createContext<PageState | null>(null);

export function usePageState(): PageState {
  const state = use(PageContext);
  if (!state) throw new Error('usePageState was called outside a Pager.');
  return state;
}

/** The part of a page that a horizontal swipe drags. The rest is left to the page's own horizontal lists. */
export function PageSwipeArea({children}: {children: ReactNode}): ReactElement {
  const {index, pageCount, width, position, onSelectPage} = usePageState();
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(`pageSwipe-${index}`)
        .enabled(pageCount > 1)
        .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
        .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
        .onUpdate(({translationX}) => position.set(clamp(index - clamp(translationX / width, -1, 1), 0, pageCount - 1)))
        .onEnd(({velocityX}) => {
          const releasePosition = position.get();
          const flingPosition = releasePosition - (velocityX * FLING_SECONDS) / width;
          const targetIndex = clamp(Math.round(flingPosition), Math.floor(releasePosition), Math.ceil(releasePosition));
          position.set(withTiming(targetIndex, SNAP_TIMING));
          scheduleOnRN(onSelectPage, targetIndex);
        }),
    [index, onSelectPage, pageCount, position, width],
  );
  return (
    <GestureDetector gesture={gesture}>
      <Box testID="pageSwipeArea">{children}</Box>
    </GestureDetector>
  );
}

function Page({isActive, children, ...state}: PageState & {isActive: boolean; children: ReactNode}): ReactElement {
  const {index, width, position} = state;
  const offsetStyle = useAnimatedStyle(() => ({transform: [{translateX: (index - position.get()) * width}]}));
  return (
    <Animated.View aria-hidden={!isActive} style={[StyleSheet.absoluteFill, {overflow: 'hidden'}, offsetStyle]}>
      <PageContext value={state}>{children}</PageContext>
    </Animated.View>
  );
}

interface PagerProps<Item> {
  items: Item[];
  selectedIndex: number;
  width: number;
  onSelectItem: (itemId: string) => void;
  renderPage: (item: Item, isActive: boolean) => ReactNode;
}

/** One page per item. Only the selected page is mounted at first, and its two neighbors once `width` is known. */
export function Pager<Item extends {id: string}>({items, selectedIndex, width, onSelectItem, renderPage}: PagerProps<Item>): ReactElement {
  const position = useSharedValue(selectedIndex);
  const swipeTargetIndex = useRef<number | null>(null);
  const selectedId = items[selectedIndex].id;
  useLayoutEffect(() => {
    // A swipe animates to its target by itself. Any other change of the selection or of `items` jumps.
    if (swipeTargetIndex.current !== selectedIndex) position.set(selectedIndex);
    swipeTargetIndex.current = null;
  }, [position, selectedId, selectedIndex]);
  const selectPage = useCallback(
    (index: number) => {
      swipeTargetIndex.current = index;
      onSelectItem(items[index].id);
    },
    [items, onSelectItem],
  );
  const neighborCount = width > 0 ? 1 : 0;
  const firstIndex = Math.max(0, selectedIndex - neighborCount);

  return (
    <Box flex={1} overflow="hidden">
      {items.slice(firstIndex, selectedIndex + neighborCount + 1).map((item, offset) => (
        <Page key={item.id} index={firstIndex + offset} pageCount={items.length} width={width} position={position} isActive={item.id === selectedId} onSelectPage={selectPage}>
          {renderPage(item, item.id === selectedId)}
        </Page>
      ))}
    </Box>
  );
}
