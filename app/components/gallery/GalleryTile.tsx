import {useNavigation} from '@react-navigation/native';
import {useCallback, type ReactElement, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {ActivityIndicator} from 'react-native';

import {Box, Icon, Row, Touchable, type IconName} from '@veduta/app/components/core';
import {SceneImage} from '@veduta/app/components/scenes/SceneImage';
import {CaptionText} from '@veduta/app/components/text';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {useSceneLabel} from '@veduta/app/hooks/useSceneLabel';
import {formatJobTitle, SCENE_MESSAGES} from '@veduta/app/scenes/messages';
import {isJobOpen, type SavedScene, type SceneJob} from '@veduta/app/scenes/schemas';
import {MAX_FONT_SCALES, useTheme} from '@veduta/app/theme';

export const TILE_GAP = 4;

interface TileFrameProps {
  label: string;
  screen: 'Scene' | 'Progress';
  sceneId: string;
  children: ReactNode;
}

function TileFrame({label, screen, sceneId, children}: TileFrameProps): ReactElement {
  const navigation = useNavigation();
  const openScene = useCallback(() => navigation.navigate(screen, {sceneId}), [navigation, screen, sceneId]);
  return (
    <Touchable label={label} onPress={openScene} style={{padding: TILE_GAP / 2}}>
      <Box width="100%" radius="thumbnail" overflow="hidden" background="tint" style={{aspectRatio: 1}}>
        {children}
      </Box>
    </Touchable>
  );
}

function TileBadge({icon, text}: {icon: IconName; text: string}): ReactElement {
  return (
    <Row gap={4} paddingX={8} paddingY={3} radius="full" background="darkArtChip" style={{position: 'absolute', top: 6, left: 6}}>
      <Icon name={icon} color="onDarkArt" size={12} />
      <CaptionText color="onDarkArt" weight="bold">
        {text}
      </CaptionText>
    </Row>
  );
}

function formatDuration(durationSeconds: number): string {
  const seconds = Math.round(durationSeconds);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function SceneTile({scene}: {scene: SavedScene}): ReactElement {
  const intl = useIntl();
  const {formatDate} = useFormatter();
  return (
    <TileFrame label={`${useSceneLabel(scene)}. ${formatDate(scene.createdAt, 'full')}`} screen="Scene" sceneId={scene.id}>
      <SceneImage scene={scene} fileName="thumbnail" />
      {scene.kind === 'video' && <TileBadge icon="play-outline" text={formatDuration(scene.durationSeconds ?? 0)} />}
      {scene.kind === 'recap' && <TileBadge icon="film-outline" text={intl.formatMessage(SCENE_MESSAGES.recap)} />}
    </TileFrame>
  );
}

export function JobTile({job}: {job: SceneJob}): ReactElement {
  const intl = useIntl();
  const {colors} = useTheme();
  const isOpen = isJobOpen(job);
  const label = isOpen ? formatJobTitle(intl, job) : intl.formatMessage({defaultMessage: 'Didn’t come out', description: 'Gallery tile of a scene that failed'});
  return (
    <TileFrame label={label} screen="Progress" sceneId={job.id}>
      <Box flex={1} align="center" justify="center" gap={8} padding={8} background={isOpen ? 'tint' : 'warningBackground'}>
        {isOpen ? <ActivityIndicator color={colors.accent} aria-hidden /> : <Icon name="alert-circle-outline" color="warning" />}
        <CaptionText color={isOpen ? 'accent' : 'warning'} weight="bold" align="center" numberOfLines={3} maxFontSizeMultiplier={MAX_FONT_SCALES.compact}>
          {label}
        </CaptionText>
      </Box>
    </TileFrame>
  );
}
