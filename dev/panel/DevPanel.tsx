import type {ComponentType, ReactElement} from 'react';

import {AppIcon} from '@veduta/app/components/content';
import {Box, Row} from '@veduta/app/components/core';
import {SmallText, TitleText} from '@veduta/app/components/text';
import {NotificationsSection} from '@veduta/dev/panel/NotificationsSection';
import {PhoneSection} from '@veduta/dev/panel/PhoneSection';
import {ScenesSection} from '@veduta/dev/panel/ScenesSection';
import {StoreSection} from '@veduta/dev/panel/StoreSection';
import {WeatherSection} from '@veduta/dev/panel/WeatherSection';
import {WidgetsSection} from '@veduta/dev/panel/WidgetsSection';

/** One section per subject. The columns stack when the panel is narrow. */
const COLUMNS: ComponentType[][] = [
  [WeatherSection, ScenesSection, WidgetsSection],
  [StoreSection, PhoneSection, NotificationsSection],
];

const MIN_COLUMN_WIDTH = 320;

export function DevPanel(): ReactElement {
  return (
    <Box gap={16}>
      <Row gap={12}>
        <AppIcon size={52} />
        <Box flex={1}>
          <TitleText role="heading">Veduta Dev</TitleText>
          <SmallText color="textSecondary">The real app and painter, with a local weather feed and store.</SmallText>
        </Box>
      </Row>
      <Row wrap gap={12} align="flex-start">
        {COLUMNS.map((sections, columnIndex) => (
          <Box key={columnIndex} gap={12} style={{flexBasis: MIN_COLUMN_WIDTH, flexGrow: 1, flexShrink: 1}}>
            {sections.map((Section, sectionIndex) => (
              <Section key={sectionIndex} />
            ))}
          </Box>
        ))}
      </Row>
    </Box>
  );
}
