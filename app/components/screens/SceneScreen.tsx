import {useCallback, useEffect, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView} from 'react-native';

import {CircleButton, Screen, ScreenFooter, ScreenHeader} from '@veduta/app/components/content';
import {Box, Row} from '@veduta/app/components/core';
import {BalanceChip} from '@veduta/app/components/credits/BalanceChip';
import {DeleteAction} from '@veduta/app/components/scenes/detail/DeleteAction';
import {SaveAction} from '@veduta/app/components/scenes/detail/SaveAction';
import {SceneFacts} from '@veduta/app/components/scenes/detail/SceneFacts';
import {SceneMedia} from '@veduta/app/components/scenes/detail/SceneMedia';
import {ShareStoryAction} from '@veduta/app/components/scenes/detail/ShareStoryAction';
import {ShareVideoAction} from '@veduta/app/components/scenes/detail/ShareVideoAction';
import {VideoLinkButton} from '@veduta/app/components/scenes/detail/VideoLinkButton';
import {MissingSceneView} from '@veduta/app/components/scenes/MissingSceneView';
import {useSavedScene, useSceneActions} from '@veduta/app/hooks/useScenes';
import type {RootScreenProps} from '@veduta/app/routes';
import {RADII} from '@veduta/app/theme';

const SHEET_STYLE = {marginTop: -RADII.sheet, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet};

export function SceneScreen({route, navigation}: RootScreenProps<'Scene'>): ReactElement {
  const intl = useIntl();
  const sceneActions = useSceneActions();
  const {sceneId} = route.params;
  const scene = useSavedScene(sceneId);
  const openViewer = useCallback(() => navigation.navigate('SceneViewer', {sceneId}), [navigation, sceneId]);
  useEffect(() => sceneActions.markSceneOpened(sceneId), [sceneActions, sceneId]);

  if (!scene) {
    return <MissingSceneView />;
  }
  const isImage = scene.kind === 'image';
  const overlay = scene.kind === 'recap' ? 'white' : scene.inks.weather.color;
  return (
    <Screen key={scene.id} overlay={overlay} background="surface">
      <Box width="100%" style={{position: 'absolute', zIndex: 1}}>
        <ScreenHeader exit="back" overlay={overlay}>
          <Row style={!isImage && {marginRight: -4}}>
            {isImage && <SaveAction scene={scene} output="original" />}
            <CircleButton
              label={intl.formatMessage({defaultMessage: 'Full screen', description: 'Button that shows a scene on the whole screen'})}
              icon="expand-outline"
              overlay={overlay}
              onPress={openViewer}
            />
          </Row>
          {isImage && <BalanceChip overlay={overlay} />}
        </ScreenHeader>
      </Box>
      <ScrollView bounces={false} showsVerticalScrollIndicator={false} contentContainerStyle={{flexGrow: 1}}>
        <SceneMedia scene={scene} />
        <ScreenFooter background="surface" paddingTop={16} style={SHEET_STYLE}>
          <SceneFacts scene={scene} />
          <VideoLinkButton scene={scene} />
          <Row gap={16} align="flex-start" paddingTop={4}>
            <SaveAction scene={scene} output={isImage ? 'wallpaper' : 'video'} />
            {isImage ? <ShareStoryAction scene={scene} /> : <ShareVideoAction scene={scene} />}
            <DeleteAction scene={scene} />
          </Row>
        </ScreenFooter>
      </ScrollView>
    </Screen>
  );
}
