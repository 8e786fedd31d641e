import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView} from 'react-native';

import {STYLE_SAMPLES} from '@veduta/app/assets/samples';
import {Row} from '@veduta/app/components/core';
import {CREATE_MESSAGES} from '@veduta/app/components/create/messages';
import {getTileWidth, PictureOption} from '@veduta/app/components/create/PictureOption';
import {TownPreviewThumbnail} from '@veduta/app/components/town/TownPreviewThumbnail';
import {useLayoutSize} from '@veduta/app/hooks/useLayoutSize';
import type {TownPreviewRequest} from '@veduta/app/previews/previewFiles';
import {STYLE_NAMES} from '@veduta/app/scenes/messages';
import {getBodyFontScale, GUTTER, MAX_FONT_SCALES} from '@veduta/app/theme';
import {type Style, STYLES} from '@veduta/domain/sceneOptions';

const TILE_HEIGHT = 74;
const TILE_GAP = 8;
/** A narrow screen scrolls the row instead of shrinking its tiles further. */
const MIN_TILE_WIDTH = 64;
const LARGE_TEXT_COLUMN_COUNT = 3;

interface StyleChoiceProps {
  /** Null while the town is unknown. */
  town: Pick<TownPreviewRequest, 'placeId' | 'time'> | null;
  selectedStyle: Style;
  onSelect: (style: Style) => void;
}

export function StyleChoice({town, selectedStyle, onSelect}: StyleChoiceProps): ReactElement {
  const intl = useIntl();
  const [{width}, handleLayout] = useLayoutSize();
  const isWrapped = getBodyFontScale() > MAX_FONT_SCALES.bar;
  const columnCount = isWrapped ? LARGE_TEXT_COLUMN_COUNT : STYLES.length;
  const tileStyle = {minWidth: Math.max(MIN_TILE_WIDTH, getTileWidth(width, columnCount, TILE_GAP))};

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} alwaysBounceHorizontal={false} onLayout={handleLayout}>
      <Row
        role="radiogroup"
        aria-label={intl.formatMessage(CREATE_MESSAGES.style)}
        wrap={isWrapped}
        width={isWrapped ? width : undefined}
        gap={TILE_GAP}
        align="flex-start"
        paddingX={GUTTER}
        paddingTop={12}>
        {STYLES.map(style => (
          <PictureOption
            key={style}
            value={style}
            label={intl.formatMessage(STYLE_NAMES[style])}
            isSelected={style === selectedStyle}
            onSelect={onSelect}
            shape="tile"
            pictureHeight={TILE_HEIGHT}
            style={tileStyle}>
            <TownPreviewThumbnail subject={town && {...town, style, view: 'town', quality: 'standard'}} sample={STYLE_SAMPLES[style]} />
          </PictureOption>
        ))}
      </Row>
    </ScrollView>
  );
}
