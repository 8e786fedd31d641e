import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {CircleButtonFace} from '@veduta/app/components/content/CircleButton';
import type {MenuItem} from '@veduta/app/components/platform/PhoneMenu';
import {usePlatformControls} from '@veduta/app/components/platform/platformControls';
import {useDeleteScene} from '@veduta/app/hooks/useDeleteScene';
import {useSaveScene} from '@veduta/app/hooks/useSaveScene';
import type {SavedScene} from '@veduta/app/scenes/schemas';
import type {OverlayColor} from '@veduta/app/theme';

interface SceneMenuProps {
  scene: SavedScene;
  overlay: OverlayColor;
}

export function SceneMenu({scene, overlay}: SceneMenuProps): ReactElement {
  const intl = useIntl();
  const {Menu} = usePlatformControls();
  const {label: saveLabel, startExport} = useSaveScene(scene, scene.kind === 'image' ? 'original' : 'video');
  const deleteScene = useDeleteScene(scene);
  const deleteLabel = intl.formatMessage({defaultMessage: 'Delete…', description: 'Menu item that deletes a scene after a confirmation'});
  const items: MenuItem[] = [
    {label: saveLabel, symbol: 'square.and.arrow.down', onSelect: startExport},
    {label: deleteLabel, symbol: 'trash', isDestructive: true, onSelect: deleteScene},
  ];
  return (
    <Menu label={intl.formatMessage({defaultMessage: 'More actions', description: 'Screen reader label of a scene’s menu'})} items={items}>
      <CircleButtonFace icon="ellipsis-horizontal" overlay={overlay} />
    </Menu>
  );
}
