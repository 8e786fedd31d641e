import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {Screen, ScreenHeader, StatusMessage} from '@veduta/app/components/content';

export function MissingSceneView(): ReactElement {
  const intl = useIntl();
  return (
    <Screen background="surface">
      <ScreenHeader exit="back" />
      <StatusMessage
        icon="images-outline"
        title={intl.formatMessage({defaultMessage: 'This scene isn’t here', description: 'Title shown when a scene does not exist'})}
        message={intl.formatMessage({defaultMessage: 'It may have been deleted. Your other scenes are in Gallery.', description: 'Message shown when a scene does not exist'})}
      />
    </Screen>
  );
}
