import {LinearGradient} from 'expo-linear-gradient';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

import {Icon, Row} from '@veduta/app/components/core';
import {getTileWidth, PictureOption} from '@veduta/app/components/create/PictureOption';
import {PreviewImage} from '@veduta/app/components/town/PreviewImage';
import {useLayoutSize} from '@veduta/app/hooks/useLayoutSize';
import {usePreviewUri} from '@veduta/app/hooks/usePreview';
import {GRADIENTS, GUTTER} from '@veduta/app/theme';
import type {SceneChoices} from '@veduta/domain/sceneRotation';

const TILE_HEIGHT = 100;
const TILE_GAP = 12;
const VISIBLE_COLUMN_COUNT = 3;
const MIN_TWO_ROW_SCREEN_HEIGHT = 700;
/** The fraction of a further column that shows when the grid scrolls. */
const OVERFLOW_FRACTION = 0.25;

interface LandmarkGridProps {
  landmarks: SceneChoices['landmarks'];
  selectedIds: string[];
  role: 'radio' | 'checkbox';
  onSelect: (landmarkId: string) => void;
}

function LandmarkPicture({landmarkId, isSelected}: {landmarkId: string; isSelected: boolean}): ReactElement {
  const uri = usePreviewUri({landmarkId}, {isThumbnail: true});
  return (
    <>
      {isSelected && <LinearGradient colors={GRADIENTS.selectedLandmark} style={StyleSheet.absoluteFill} />}
      {uri === null ? <Icon name="business-outline" color="mutedMark" /> : <PreviewImage source={uri} contentFit="contain" />}
    </>
  );
}

/** Up to two rows. It scrolls sideways, because a fitted sheet cannot scroll down. */
export function LandmarkGrid({landmarks, selectedIds, role, onSelect}: LandmarkGridProps): ReactElement {
  const [{width}, handleLayout] = useLayoutSize();
  const rowCount = useSafeAreaFrame().height < MIN_TWO_ROW_SCREEN_HEIGHT ? 1 : 2;
  const columnCount = Math.max(VISIBLE_COLUMN_COUNT, Math.ceil(landmarks.length / rowCount));
  const shownColumnCount = Math.min(columnCount, VISIBLE_COLUMN_COUNT + OVERFLOW_FRACTION);
  const tileStyle = {width: getTileWidth(width, shownColumnCount, TILE_GAP)};

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} alwaysBounceHorizontal={false} onLayout={handleLayout} style={{marginHorizontal: -GUTTER}}>
      <Row wrap align="flex-start" gap={TILE_GAP} width={columnCount * (tileStyle.width + TILE_GAP) - TILE_GAP + 2 * GUTTER} paddingX={GUTTER} paddingY={6}>
        {landmarks.map(({id, name}) => (
          <PictureOption
            key={id}
            value={id}
            label={name}
            role={role}
            isSelected={selectedIds.includes(id)}
            onSelect={onSelect}
            shape="tile"
            pictureHeight={TILE_HEIGHT}
            style={tileStyle}>
            <LandmarkPicture landmarkId={id} isSelected={selectedIds.includes(id)} />
          </PictureOption>
        ))}
      </Row>
    </ScrollView>
  );
}
