import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {Button, StatusMessage} from '@veduta/app/components/content';
import {Box} from '@veduta/app/components/core';
import type {GalleryFilter} from '@veduta/app/scenes/rules/gallery';

const MESSAGES = {
  favorites: defineMessages({
    title: {defaultMessage: 'No favorites here yet', description: 'Title shown when the Favorites filter matches no scene'},
    message: {defaultMessage: 'Tap the heart on a scene to keep it here.', description: 'Message shown when the Favorites filter matches no scene'},
  }),
  other: defineMessages({
    title: {defaultMessage: 'No scenes match', description: 'Title shown when the Gallery’s filters match no scene'},
    message: {defaultMessage: 'Try another city or style.', description: 'Message shown when the Gallery’s filters match no scene'},
  }),
};

interface NoMatchingScenesProps {
  filter: GalleryFilter;
  onClearFilter: () => void;
}

export function NoMatchingScenes({filter, onClearFilter}: NoMatchingScenesProps): ReactElement {
  const intl = useIntl();
  const {title, message} = filter.isFavorite ? MESSAGES.favorites : MESSAGES.other;
  return (
    <Box paddingTop={64}>
      <StatusMessage icon={filter.isFavorite ? 'heart-outline' : 'images-outline'} title={intl.formatMessage(title)} message={intl.formatMessage(message)}>
        <Button label={intl.formatMessage({defaultMessage: 'Show all scenes', description: 'Button that clears the Gallery’s filters'})} variant="plain" onPress={onClearFilter} />
      </StatusMessage>
    </Box>
  );
}
