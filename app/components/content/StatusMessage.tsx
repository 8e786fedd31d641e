import type {ReactElement, ReactNode} from 'react';

import {Box, Icon, type IconName} from '@veduta/app/components/core';
import {BodyText, HeadingText, LargeTitleText} from '@veduta/app/components/text';
import {GUTTER} from '@veduta/app/theme';

const MAX_TEXT_WIDTH = 288;

interface StatusMessageProps {
  title: string;
  message: string;
  /** A picture above the title. Pass this or `icon`. */
  illustration?: ReactNode;
  icon?: IconName;
  /** What the user can do next. */
  children?: ReactNode;
}

/** A centred explanation of an empty or failed state. */
export function StatusMessage({title, message, illustration, icon, children}: StatusMessageProps): ReactElement {
  const Title = illustration ? LargeTitleText : HeadingText;
  return (
    <Box justify="center" gap={24} padding={GUTTER} style={{flexGrow: 1}}>
      <Box align="center" gap={illustration ? 24 : 16}>
        {illustration}
        {icon && (
          <Box background="tint" radius="full" padding={20}>
            <Icon name={icon} color="accent" size={32} />
          </Box>
        )}
        <Box gap={8} style={{maxWidth: MAX_TEXT_WIDTH}}>
          <Title role="heading" align="center">
            {title}
          </Title>
          <BodyText color="textSecondary" align="center">
            {message}
          </BodyText>
        </Box>
      </Box>
      {children}
    </Box>
  );
}
