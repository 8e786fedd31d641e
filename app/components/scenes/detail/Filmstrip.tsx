import {LinearGradient} from 'expo-linear-gradient';
import {memo, type ReactElement, useCallback, useEffect, useRef} from 'react';
import {useIntl} from 'react-intl';
import {FlatList, type ListRenderItemInfo, StyleSheet} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {Box, Touchable} from '@veduta/app/components/core';
import {SceneImage} from '@veduta/app/components/scenes/SceneImage';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {useLayoutSize} from '@veduta/app/hooks/useLayoutSize';
import {formatSceneCount} from '@veduta/app/scenes/messages';
import {formatSceneTitle} from '@veduta/app/scenes/sceneTitle';
import type {SavedScene} from '@veduta/app/scenes/schemas';
import {MIN_TARGET_SIZE, useTheme} from '@veduta/app/theme';

const ITEM_WIDTH = MIN_TARGET_SIZE;
const THUMBNAIL_SIZE = 38;
const SELECTED_FRAME_SIZE = {width: 46, height: 52};
const EDGE_FADE_LOCATIONS = [0, 0.08, 0.92, 1] as const;

/** The list's padding is omitted, so that scrolling to an item's offset centers that item. */
const getItemLayout = (_scenes: unknown, index: number) => ({index, length: ITEM_WIDTH, offset: index * ITEM_WIDTH});

interface FilmstripItemProps {
  scene: SavedScene;
  isSelected: boolean;
  onSelect: (sceneId: string) => void;
}

const FilmstripItem = memo(function FilmstripItem({scene, isSelected, onSelect}: FilmstripItemProps): ReactElement {
  const intl = useIntl();
  const {colors} = useTheme();
  const {formatDate} = useFormatter();
  const selectScene = useCallback(() => onSelect(scene.id), [onSelect, scene.id]);
  const label = [formatSceneTitle(intl, scene), scene.place.name, formatDate(scene.createdAt, 'full')].join(', ');
  const frameStyle = isSelected ? {...SELECTED_FRAME_SIZE, padding: 2, borderWidth: 2, borderColor: colors.accent} : {width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE};
  return (
    <Touchable label={label} role="radio" aria-checked={isSelected} onPress={selectScene}>
      <Box width={ITEM_WIDTH} height={SELECTED_FRAME_SIZE.height} align="center" justify="center">
        <Box radius="control" style={frameStyle}>
          <Box flex={1} radius="thumbnail" overflow="hidden" background="tint">
            <SceneImage scene={scene} fileName="thumbnail" />
          </Box>
        </Box>
      </Box>
    </Touchable>
  );
});

interface FilmstripProps {
  scenes: SavedScene[];
  selectedIndex: number;
  onSelectScene: (sceneId: string) => void;
}

function ThumbnailList({scenes, selectedIndex, onSelectScene, width}: FilmstripProps & {width: number}): ReactElement {
  const listRef = useRef<FlatList<SavedScene>>(null);
  const isMotionReduced = useReducedMotion();
  useEffect(() => listRef.current?.scrollToOffset({offset: selectedIndex * ITEM_WIDTH, animated: !isMotionReduced}), [selectedIndex, isMotionReduced]);
  const renderItem = useCallback(
    ({item, index}: ListRenderItemInfo<SavedScene>) => <FilmstripItem scene={item} isSelected={index === selectedIndex} onSelect={onSelectScene} />,
    [selectedIndex, onSelectScene],
  );
  return (
    <FlatList
      ref={listRef}
      horizontal
      data={scenes}
      renderItem={renderItem}
      getItemLayout={getItemLayout}
      initialScrollIndex={selectedIndex}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{paddingHorizontal: (width - ITEM_WIDTH) / 2}}
    />
  );
}

/** A scrolling row of thumbnails that keeps the selected one in its center. */
export function Filmstrip(props: FilmstripProps): ReactElement {
  const intl = useIntl();
  const {surface} = useTheme().colors;
  const [{width}, handleLayout] = useLayoutSize();
  const transparentSurface = `${surface}00`;
  return (
    <Box height={SELECTED_FRAME_SIZE.height} role="radiogroup" aria-label={formatSceneCount(intl, props.scenes.length)} onLayout={handleLayout}>
      {width > 0 && <ThumbnailList {...props} width={width} />}
      <LinearGradient
        colors={[surface, transparentSurface, transparentSurface, surface]}
        locations={EDGE_FADE_LOCATIONS}
        start={{x: 0, y: 0}}
        end={{x: 1, y: 0}}
        style={[StyleSheet.absoluteFill, {pointerEvents: 'none'}]}
      />
    </Box>
  );
}
