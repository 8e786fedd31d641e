import {type ReactElement, useCallback, useEffect, useMemo} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView} from 'react-native';

import {CircleButton, Screen, ScreenFooter, ScreenHeader} from '@veduta/app/components/content';
import {Box, Row} from '@veduta/app/components/core';
import {BalanceChip} from '@veduta/app/components/credits/BalanceChip';
import {Filmstrip} from '@veduta/app/components/scenes/detail/Filmstrip';
import {SceneActions} from '@veduta/app/components/scenes/detail/SceneActions';
import {SceneFacts} from '@veduta/app/components/scenes/detail/SceneFacts';
import {getHeaderOverlay, SceneMedia} from '@veduta/app/components/scenes/detail/SceneMedia';
import {SceneMenu} from '@veduta/app/components/scenes/detail/SceneMenu';
import {MissingSceneView} from '@veduta/app/components/scenes/MissingSceneView';
import {useSavedScenes, useSceneActions} from '@veduta/app/hooks/useScenes';
import type {RootScreenProps} from '@veduta/app/routes';
import {matchesFilter} from '@veduta/app/scenes/rules/gallery';
import {RADII} from '@veduta/app/theme';

const SHEET_CORNERS = {borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet};

export function SceneScreen({route, navigation}: RootScreenProps<'Scene'>): ReactElement {
  const intl = useIntl();
  const sceneActions = useSceneActions();
  const allScenes = useSavedScenes();
  const {sceneId} = route.params;
  // The open scene stays although it no longer matches, as when it loses its heart among the favorites.
  const scenes = useMemo(() => allScenes.filter(scene => scene.id === sceneId || matchesFilter(scene, route.params)), [allScenes, sceneId, route.params]);
  const selectScene = useCallback((selectedId: string) => navigation.setParams({sceneId: selectedId}), [navigation]);
  const openViewer = useCallback(() => navigation.navigate('SceneViewer', {sceneId}), [navigation, sceneId]);
  useEffect(() => sceneActions.markSceneOpened(sceneId), [sceneActions, sceneId]);

  const selectedIndex = scenes.findIndex(({id}) => id === sceneId);
  if (selectedIndex < 0) {
    return <MissingSceneView />;
  }
  const scene = scenes[selectedIndex];
  const overlay = getHeaderOverlay(scene);
  const viewerLabel = intl.formatMessage({defaultMessage: 'Full screen', description: 'Button that shows a scene on the whole screen'});
  return (
    <Screen overlay={overlay} background="surface">
      <Box width="100%" style={{position: 'absolute', zIndex: 1}}>
        <ScreenHeader exit="back" overlay={overlay}>
          {scene.kind === 'image' && <BalanceChip overlay={overlay} />}
          <Row style={{marginRight: -4}}>
            <CircleButton label={viewerLabel} icon="expand-outline" overlay={overlay} onPress={openViewer} />
            <SceneMenu key={scene.id} scene={scene} overlay={overlay} />
          </Row>
        </ScreenHeader>
      </Box>
      <ScrollView bounces={false} showsVerticalScrollIndicator={false} contentContainerStyle={{flexGrow: 1}}>
        <SceneMedia scenes={scenes} selectedIndex={selectedIndex} onSelectScene={selectScene} />
        <Box minHeight={RADII.sheet} paddingTop={8} background="surface" overflow="hidden" style={[SHEET_CORNERS, {marginTop: -RADII.sheet}]}>
          {scenes.length > 1 && <Filmstrip scenes={scenes} selectedIndex={selectedIndex} onSelectScene={selectScene} />}
        </Box>
        {/* The key keeps an export or a press guard from carrying over to the next scene. */}
        <ScreenFooter key={scene.id} gap={2} paddingTop={2} background="surface">
          <SceneFacts scene={scene} />
          <SceneActions scene={scene} />
        </ScreenFooter>
      </ScrollView>
    </Screen>
  );
}
