import type {ReactElement} from 'react';
import {type MessageDescriptor, useIntl} from 'react-intl';

import {Screen, ScreenHeader, ScrollContent, Section} from '@veduta/app/components/content';
import {Icon, type IconName, Row} from '@veduta/app/components/core';
import {BodyText, HeadingText} from '@veduta/app/components/text';

export interface LegalSection {
  icon: IconName;
  heading: MessageDescriptor;
  body: MessageDescriptor;
}

interface LegalDocumentProps {
  title: string;
  sections: LegalSection[];
  /** The values of the placeholders in the sections' bodies. */
  values?: Record<string, string | number>;
}

export function LegalDocument({title, sections, values}: LegalDocumentProps): ReactElement {
  const intl = useIntl();
  return (
    <Screen>
      <ScreenHeader title={title} exit="back" />
      {/* The text holds no control, so a keyboard needs to focus the scroll view itself. */}
      <ScrollContent>
        {sections.map(({icon, heading, body}) => (
          <Section key={icon} paddingY={16}>
            <Row gap={12}>
              <Icon name={icon} color="accent" />
              <HeadingText role="heading" flex={1}>
                {intl.formatMessage(heading)}
              </HeadingText>
            </Row>
            <BodyText color="textSecondary" selectable>
              {intl.formatMessage(body, values)}
            </BodyText>
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  );
}
