import {useNavigation} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useCallback, useContext} from 'react';
import {StyleSheet} from 'react-native';

import {CheckBadge} from '@veduta/app/components/content';
import {Box, Touchable} from '@veduta/app/components/core';
import {GalleryContext} from '@veduta/app/components/gallery/galleryContext';
import {MaxFontScaleContext} from '@veduta/app/components/text';
import type {SavedScene} from '@veduta/app/scenes/schemas';
import {MAX_FONT_SCALES, useTheme} from '@veduta/app/theme';
import {playHaptic} from '@veduta/app/utils/haptics';

function SelectionMark({isSelected}: {isSelected: boolean}): ReactElement {
  const {colors} = useTheme();
  return (
    <Box radius="thumbnail" style={[StyleSheet.absoluteFill, {borderWidth: 3, borderColor: isSelected ? colors.accent : colors.transparent}]}>
      <CheckBadge isChecked={isSelected} />
    </Box>
  );
}

interface SelectableSceneProps {
  scene: SavedScene;
  label: string;
  /** Of the picture, which grows taller if its parent is. */
  aspectRatio: number;
  picture: ReactNode;
  /** The caption. */
  children: ReactNode;
}

/** A press opens the scene, or toggles it in selection mode. A long press starts that mode. */
export function SelectableScene({scene, label, aspectRatio, picture, children}: SelectableSceneProps): ReactElement {
  const navigation = useNavigation();
  const {filter, selectedIds, setSelected} = useContext(GalleryContext);
  const isSelected = selectedIds?.has(scene.id);
  const isSelecting = isSelected !== undefined;
  const openScene = useCallback(() => navigation.navigate('Scene', {...filter, sceneId: scene.id}), [navigation, filter, scene.id]);
  const toggleScene = useCallback(() => setSelected([scene.id], !isSelected), [setSelected, scene.id, isSelected]);
  const handleLongPress = useCallback(() => {
    playHaptic('impact');
    toggleScene();
  }, [toggleScene]);

  return (
    <Touchable
      label={label}
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      onPress={isSelecting ? toggleScene : openScene}
      onLongPress={handleLongPress}
      style={{flexGrow: 1}}>
      <Box radius="thumbnail" overflow="hidden" background="tint" style={{flexGrow: 1}}>
        <Box width="100%" style={{aspectRatio}} />
        {picture}
        {isSelecting && <SelectionMark isSelected={isSelected} />}
      </Box>
      <MaxFontScaleContext value={MAX_FONT_SCALES.compact}>{children}</MaxFontScaleContext>
    </Touchable>
  );
}
