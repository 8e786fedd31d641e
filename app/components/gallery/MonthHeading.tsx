import {type ReactElement, useCallback, useContext, useMemo} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {TextButton} from '@veduta/app/components/content';
import {Box, Row} from '@veduta/app/components/core';
import {GalleryContext} from '@veduta/app/components/gallery/galleryContext';
import {TILE_GAP} from '@veduta/app/components/gallery/GalleryTile';
import {HeadingText, SmallText} from '@veduta/app/components/text';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {formatSceneCount} from '@veduta/app/scenes/messages';
import type {SavedScene} from '@veduta/app/scenes/schemas';
import {MIN_TARGET_SIZE} from '@veduta/app/theme';
import {capitalizeText} from '@veduta/app/utils/capitalizeText';

const MESSAGES = defineMessages({
  selectAll: {defaultMessage: 'Select all', description: 'Button that selects every scene of a month'},
  deselectAll: {defaultMessage: 'Deselect all', description: 'Button that deselects every scene of a month'},
});

interface MonthHeadingProps {
  /** Every scene of the month. */
  scenes: SavedScene[];
}

export function MonthHeading({scenes}: MonthHeadingProps): ReactElement {
  const intl = useIntl();
  const monthName = useFormatter().formatDate(scenes[0].createdAt, 'monthYear');
  const {selectedIds, setSelected} = useContext(GalleryContext);
  const sceneIds = useMemo(() => scenes.map(scene => scene.id), [scenes]);
  const isMonthSelected = sceneIds.every(id => selectedIds?.has(id));
  const toggleMonth = useCallback(() => setSelected(sceneIds, !isMonthSelected), [setSelected, sceneIds, isMonthSelected]);
  return (
    <Row wrap justify="space-between" paddingX={TILE_GAP / 2} style={{columnGap: 8}}>
      <Box minHeight={MIN_TARGET_SIZE} justify="center">
        <HeadingText role="heading">{capitalizeText(monthName)}</HeadingText>
      </Box>
      {selectedIds ? (
        <TextButton size="medium" label={intl.formatMessage(isMonthSelected ? MESSAGES.deselectAll : MESSAGES.selectAll)} onPress={toggleMonth} />
      ) : (
        <SmallText color="textSecondary">{formatSceneCount(intl, scenes.length)}</SmallText>
      )}
    </Row>
  );
}
