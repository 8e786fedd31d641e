import {useNavigation} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useCallback} from 'react';
import {useIntl} from 'react-intl';
import {ActivityIndicator} from 'react-native';

import {Box, Icon, Row, Touchable} from '@veduta/app/components/core';
import {SelectableScene} from '@veduta/app/components/gallery/SelectableScene';
import {SceneImage} from '@veduta/app/components/scenes/SceneImage';
import {CaptionText} from '@veduta/app/components/text';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {useSceneFile} from '@veduta/app/hooks/useSceneFile';
import {useSceneLabel} from '@veduta/app/hooks/useSceneLabel';
import {formatJobTitle, QUALITY_NAMES, SCENE_MESSAGES} from '@veduta/app/scenes/messages';
import {getTopIncludingName} from '@veduta/app/scenes/rules/cardCrop';
import {COLUMN_COUNT} from '@veduta/app/scenes/rules/galleryRows';
import {formatSceneTitle} from '@veduta/app/scenes/sceneTitle';
import {isJobOpen, type SavedScene, type SceneJob} from '@veduta/app/scenes/schemas';
import {MAX_FONT_SCALES, useTheme} from '@veduta/app/theme';
import {getDayOfMonth} from '@veduta/app/utils/calendar';
import {getCutNameHeight, SCENE_ASPECT_RATIO} from '@veduta/domain/framing';

export const TILE_GAP = 4;
/** A `featured` tile is two tiles wide, and as high as two with the caption between them. A `fullWidth` one has its row to itself. */
const ASPECT_RATIOS = {regular: 117 / 140, featured: 238 / 306, fullWidth: 1};
const CAPTION_HEIGHT = 24;
const MARK_SIZE = 12;

/** One column of the grid, or more with `columnSpan`. */
export function GridColumn({columnSpan = 1, children}: {columnSpan?: number; children: ReactNode}): ReactElement {
  return (
    <Box width={`${(100 * columnSpan) / COLUMN_COUNT}%`} gap={TILE_GAP} padding={TILE_GAP / 2}>
      {children}
    </Box>
  );
}

function formatDuration(durationSeconds: number): string {
  const seconds = Math.round(durationSeconds);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** A thumbnail of release 1.0 can end inside the town's name. It is enlarged until the tile clips that strip. */
function ThumbnailPicture({scene}: {scene: SavedScene}): ReactElement {
  const {thumbnail, name} = scene.crops;
  const scale = thumbnail.height / (thumbnail.height - getCutNameHeight(thumbnail, name));
  return (
    <Box width="100%" height={`${100 * scale}%`} style={{position: 'absolute'}}>
      <SceneImage scene={scene} fileName="thumbnail" />
    </Box>
  );
}

/** Shows the thumbnail, which is always on the phone, until the sharper preview is. */
function FeaturedPicture({scene, aspectRatio}: {scene: SavedScene; aspectRatio: number}): ReactElement {
  const {uri} = useSceneFile(scene, 'preview');
  if (uri === null) return <ThumbnailPicture scene={scene} />;
  const {thumbnail, name} = scene.crops;
  const cropHeight = SCENE_ASPECT_RATIO / aspectRatio;
  const hiddenHeight = 1 - cropHeight;
  const top = getTopIncludingName((hiddenHeight * thumbnail.top) / (1 - thumbnail.height), cropHeight, name);
  return <SceneImage scene={scene} fileName="preview" verticalPosition={top / hiddenHeight} />;
}

interface SceneTileProps {
  scene: SavedScene;
  size?: keyof typeof ASPECT_RATIOS;
}

export function SceneTile({scene, size = 'regular'}: SceneTileProps): ReactElement {
  const intl = useIntl();
  const {formatDate} = useFormatter();
  const {createdAt, durationSeconds, isFavorite, kind, quality} = scene;
  const isFeatured = size !== 'regular';
  const day = `${formatDate(createdAt, 'weekday')} ${getDayOfMonth(createdAt)}`;
  const proMark = quality === 'pro' && kind !== 'recap' && intl.formatMessage(QUALITY_NAMES.pro);
  const labelParts = [useSceneLabel(scene), formatDate(createdAt, 'full'), proMark, isFavorite && intl.formatMessage(SCENE_MESSAGES.favorite)];
  return (
    <SelectableScene
      scene={scene}
      label={labelParts.filter(Boolean).join('. ')}
      aspectRatio={ASPECT_RATIOS[size]}
      picture={isFeatured ? <FeaturedPicture scene={scene} aspectRatio={ASPECT_RATIOS[size]} /> : <ThumbnailPicture scene={scene} />}>
      <Row gap={3} minHeight={CAPTION_HEIGHT} style={{paddingRight: 2 * TILE_GAP}}>
        <CaptionText color="textSecondary" style={{flexShrink: 1}}>
          {isFeatured && <CaptionText weight="bold">{formatSceneTitle(intl, scene)}</CaptionText>}
          {isFeatured ? ` · ${day}` : day}
        </CaptionText>
        {isFavorite && <Icon name="heart" color="accent" size={MARK_SIZE} />}
        <Row gap={2} style={{marginLeft: 'auto'}}>
          {kind !== 'image' && <Icon name={kind === 'video' ? 'play' : 'film'} color="textSecondary" size={MARK_SIZE} />}
          <CaptionText color="textSecondary" weight="bold">
            {durationSeconds === null ? proMark : formatDuration(durationSeconds)}
          </CaptionText>
        </Row>
      </Row>
    </SelectableScene>
  );
}

export function JobTile({job}: {job: SceneJob}): ReactElement {
  const intl = useIntl();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const openProgress = useCallback(() => navigation.navigate('Progress', {sceneId: job.id}), [navigation, job.id]);
  const isOpen = isJobOpen(job);
  const label = isOpen ? formatJobTitle(intl, job) : intl.formatMessage({defaultMessage: 'Didn’t come out', description: 'Gallery tile of a scene that failed'});
  return (
    <Touchable label={label} onPress={openProgress}>
      <Box width="100%" align="center" justify="center" gap={8} padding={8} radius="thumbnail" background={isOpen ? 'tint' : 'warningBackground'} style={{aspectRatio: 1}}>
        {isOpen ? <ActivityIndicator color={colors.accent} aria-hidden /> : <Icon name="alert-circle-outline" color="warning" />}
        <CaptionText color={isOpen ? 'accent' : 'warning'} weight="bold" align="center" numberOfLines={3} maxFontSizeMultiplier={MAX_FONT_SCALES.compact}>
          {label}
        </CaptionText>
      </Box>
    </Touchable>
  );
}
