import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Box, Icon, Row, Touchable} from '@veduta/app/components/core';
import {CaptionText} from '@veduta/app/components/text';
import {useSceneFile} from '@veduta/app/hooks/useSceneFile';
import type {SavedScene} from '@veduta/app/scenes/schemas';
import {GUTTER, HEIGHTS, ICON_SIZES, MIN_TARGET_SIZE} from '@veduta/app/theme';

const LABELS = defineMessages({
  downloading: {defaultMessage: 'Downloading…', description: 'Shown on a scene while its full-size file downloads'},
  offline: {defaultMessage: 'Preview only. Connect to download.', description: 'Shown offline on a scene whose full-size file is not on the phone'},
  failed: {defaultMessage: 'Couldn’t download. Tap to retry.', description: 'Shown on a scene whose full-size file failed to download'},
  lost: {defaultMessage: 'The full size is no longer available', description: 'Shown on a scene whose full-size file neither the phone nor the server has'},
});

const ICONS = {downloading: 'cloud-download-outline', offline: 'cloud-offline-outline', failed: 'refresh-outline', lost: 'alert-circle-outline'} as const;

interface DownloadStatusChipProps {
  scene: SavedScene;
}

/** Says, under the screen's header, why the scene's full-size file is not shown. */
export function DownloadStatusChip({scene}: DownloadStatusChipProps): ReactElement | null {
  const intl = useIntl();
  const insets = useSafeAreaInsets();
  const {status, retryDownload} = useSceneFile(scene, 'original');
  if (status === 'stored') {
    return null;
  }
  const label = intl.formatMessage(LABELS[status]);
  const chip = (
    <Box minHeight={MIN_TARGET_SIZE} justify="center">
      <Row gap={6} paddingX={12} paddingY={6} radius="card" background="darkArtChip">
        <Icon name={ICONS[status]} color="onDarkArt" size={ICON_SIZES.chip} />
        <CaptionText color="onDarkArt" weight="bold" style={{flexShrink: 1}}>
          {label}
        </CaptionText>
      </Row>
    </Box>
  );
  return (
    <Box align="center" style={{position: 'absolute', top: insets.top + HEIGHTS.header, left: GUTTER, right: GUTTER}}>
      {status === 'failed' ? (
        <Touchable label={label} onPress={retryDownload}>
          {chip}
        </Touchable>
      ) : (
        chip
      )}
    </Box>
  );
}
