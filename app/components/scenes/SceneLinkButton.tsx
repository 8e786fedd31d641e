import {type ReactElement, useCallback} from 'react';

import {Button} from '@veduta/app/components/content';
import type {ButtonControlProps} from '@veduta/app/components/content/Button';
import type {IconName} from '@veduta/app/components/core';
import {useSceneNavigation} from '@veduta/app/hooks/useSceneNavigation';

interface SceneLinkButtonProps extends ButtonControlProps {
  sceneId: string;
  label: string;
  icon: IconName;
}

export function SceneLinkButton({Control = Button, sceneId, label, icon}: SceneLinkButtonProps): ReactElement {
  const {openScene} = useSceneNavigation();
  const openLinkedScene = useCallback(() => openScene(sceneId), [openScene, sceneId]);
  return <Control label={label} icon={icon} variant="outline" onPress={openLinkedScene} />;
}
