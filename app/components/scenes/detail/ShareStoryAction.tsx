import {useRef, useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import type {View} from 'react-native';

import {SceneAction} from '@veduta/app/components/scenes/detail/SceneAction';
import {StoryCard} from '@veduta/app/components/scenes/detail/StoryCard';
import {useSceneExport} from '@veduta/app/hooks/useSceneExport';
import {useServices} from '@veduta/app/hooks/useServices';
import {createStoryCardFile} from '@veduta/app/scenes/export';
import type {SavedScene} from '@veduta/app/scenes/schemas';

interface MountedCard {
  imageUri: string;
  onDisplay: () => void;
  onError: (error: unknown) => void;
}

interface ShareStoryActionProps {
  scene: SavedScene;
}

/** Mounts a `StoryCard` only for as long as it takes to capture it. */
export function ShareStoryAction({scene}: ShareStoryActionProps): ReactElement {
  const intl = useIntl();
  const {mediaExporter} = useServices();
  const cardRef = useRef<View>(null);
  const [mountedCard, setMountedCard] = useState<MountedCard | null>(null);

  async function captureCard(imageUri: string): Promise<string> {
    try {
      await new Promise<void>((resolve, reject) => setMountedCard({imageUri, onDisplay: resolve, onError: reject}));
      return await mediaExporter.captureView(cardRef);
    } finally {
      setMountedCard(null);
    }
  }

  const {startExport, isExporting} = useSceneExport(scene, async (originalUri, mediaType) => {
    const cardUri = await createStoryCardFile(await captureCard(originalUri));
    await mediaExporter.shareFile(cardUri, mediaType);
  });

  const label = intl.formatMessage({defaultMessage: 'Share Story card', description: 'Action that shares a scene with its caption, sized for social media stories'});
  return (
    <>
      <SceneAction label={label} icon="share-outline" isBusy={isExporting} onPress={startExport} />
      {mountedCard && <StoryCard ref={cardRef} scene={scene} {...mountedCard} />}
    </>
  );
}
