import type {ReactElement} from 'react';
import type {EdgeInsets} from 'react-native-safe-area-context';

import {Box, Icon, Row} from '@veduta/app/components/core';
import {SmallText} from '@veduta/app/components/text';
import {useIsOnline} from '@veduta/app/hooks/useIsOnline';
import {useStatusBarState} from '@veduta/dev/browser/controls/BrowserScreenFrame';

/** The status bar and home bar that a phone draws over the app. */
export function SystemBars({insets}: {insets: EdgeInsets}): ReactElement {
  const color = useStatusBarState(state => (state.style === 'light' ? 'onDarkArt' : 'onLightArt'));
  const isOnline = useIsOnline();
  const hasHomeBar = insets.bottom > 0;
  return (
    <Box flex={1} justify="space-between" align="center" paddingBottom={8}>
      <Row width="100%" height={insets.top} gap={5} paddingX={hasHomeBar ? 30 : 8} paddingTop={hasHomeBar ? 6 : 0}>
        <SmallText color={color} weight="black" flex={1}>
          Sample weather
        </SmallText>
        <Icon name={isOnline ? 'cellular' : 'airplane'} color={color} size={15} />
        {isOnline && <Icon name="wifi" color={color} size={17} />}
        <Icon name="battery-full" color={color} size={hasHomeBar ? 24 : 19} />
      </Row>
      {hasHomeBar && <Box width={134} height={5} radius="full" background="mutedMark" />}
    </Box>
  );
}
