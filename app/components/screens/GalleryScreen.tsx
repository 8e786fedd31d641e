import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {Screen, ScreenHeader} from '@veduta/app/components/content';

export function GalleryScreen(): ReactElement {
  const intl = useIntl();
  return (
    <Screen background="surface">
      <ScreenHeader title={intl.formatMessage({defaultMessage: 'Gallery', description: 'Title of the screen with past scenes'})} />
    </Screen>
  );
}
