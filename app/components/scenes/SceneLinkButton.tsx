import {useCallback, type ReactElement} from 'react';

import {Button} from '@veduta/app/components/content';
import type {IconName} from '@veduta/app/components/core';
import {useSceneNavigation} from '@veduta/app/hooks/useSceneNavigation';

interface SceneLinkButtonProps {
  sceneId: string;
  label: string;
  icon: IconName;
}

export function SceneLinkButton({sceneId, label, icon}: SceneLinkButtonProps): ReactElement {
  const {openScene} = useSceneNavigation();
  const openLinkedScene = useCallback(() => openScene(sceneId), [openScene, sceneId]);
  return <Button label={label} icon={icon} variant="outline" onPress={openLinkedScene} />;
}
