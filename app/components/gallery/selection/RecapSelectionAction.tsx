import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';

import {SelectionAction, type SelectionActionProps} from '@veduta/app/components/gallery/selection/SelectionAction';
import {useToast} from '@veduta/app/hooks/useToast';
import {SCENE_MESSAGES} from '@veduta/app/scenes/messages';
import {getManualSelection} from '@veduta/app/scenes/rules/recap';
import {MAX_RECAP_FRAMES, MIN_RECAP_FRAMES} from '@veduta/domain/sceneRequest';

/** Opens Recap, which shows the cost, on the selected images. With too few or too many, it says so instead. */
export function RecapSelectionAction({scenes}: Pick<SelectionActionProps, 'scenes'>): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const {showToast} = useToast();
  const openRecap = useCallback(() => {
    const images = scenes.filter(scene => scene.kind === 'image');
    if (images.length >= MIN_RECAP_FRAMES && images.length <= MAX_RECAP_FRAMES) {
      navigation.navigate('Recap', {selection: getManualSelection(images)});
      return;
    }
    const message = intl.formatMessage(
      {defaultMessage: 'Select {min} to {max} pictures for a recap. Videos don’t count.', description: 'Toast when the selected scenes cannot make a recap'},
      {min: MIN_RECAP_FRAMES, max: MAX_RECAP_FRAMES},
    );
    showToast({tone: 'info', message});
  }, [intl, navigation, scenes, showToast]);
  return <SelectionAction label={intl.formatMessage(SCENE_MESSAGES.makeRecap)} icon="film-outline" isDisabled={scenes.length === 0} onPress={openRecap} />;
}
