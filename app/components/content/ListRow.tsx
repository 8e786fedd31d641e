import type {ReactElement, ReactNode} from 'react';

import {Box, Icon, Row, Touchable, type IconName} from '@veduta/app/components/core';
import {BodyText, SmallText} from '@veduta/app/components/text';
import {HEIGHTS, ICON_SIZES} from '@veduta/app/theme';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Secondary text at the trailing edge. */
  value?: string;
  icon?: IconName;
  /** Colours the title of a row that performs an action. Such a row has no chevron. */
  tone?: 'accent' | 'danger';
  onPress?: () => void;
  /** Marks a row that leaves the app. */
  isExternal?: boolean;
  /** Custom content before the title and after the value, such as a thumbnail or a switch. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ListRow({title, subtitle, value, icon, tone, onPress, isExternal = false, leading, trailing}: ListRowProps): ReactElement {
  const content = (
    <Row gap={12} minHeight={HEIGHTS.row} paddingY={subtitle === undefined ? 2 : 8}>
      {icon && <Icon name={icon} color={tone ?? 'accent'} />}
      {leading}
      <Row flex={1} wrap justify="space-between" style={{columnGap: 12}}>
        <Box style={{flexShrink: 1}}>
          <BodyText color={tone} weight={tone ? 'bold' : 'regular'}>
            {title}
          </BodyText>
          {subtitle !== undefined && <SmallText color="textSecondary">{subtitle}</SmallText>}
        </Box>
        {value !== undefined && <BodyText color="textSecondary">{value}</BodyText>}
      </Row>
      {trailing}
      {isExternal && <Icon name="open-outline" color="textSecondary" size={ICON_SIZES.chip} />}
      {onPress && !isExternal && !tone && <Icon name="chevron-forward" color="textSecondary" size={ICON_SIZES.chip} />}
    </Row>
  );
  if (!onPress) {
    return content;
  }
  return (
    <Touchable label={[title, subtitle, value].filter(Boolean).join(', ')} role={isExternal ? 'link' : 'button'} onPress={onPress}>
      {content}
    </Touchable>
  );
}
