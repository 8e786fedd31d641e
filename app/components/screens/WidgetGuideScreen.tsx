import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Platform} from 'react-native';

import {ListSection, Screen, ScreenHeader, ScrollContent} from '@veduta/app/components/content';
import {Box, Row} from '@veduta/app/components/core';
import {WidgetCityRow} from '@veduta/app/components/settings/WidgetCityRow';
import {HeadingText, SmallText} from '@veduta/app/components/text';
import {ANDROID_STEPS, type GuideStep, IOS_STEPS} from '@veduta/app/components/widgets/guideSteps';
import {getBodyFontScale} from '@veduta/app/theme';

/** With less room than this at the default text size, a step's text moves under its illustration. */
const MIN_TEXT_WIDTH = 124;

function StepRow({step: {title, instruction, Illustration}, stepNumber}: {step: GuideStep; stepNumber: number}): ReactElement {
  const intl = useIntl();
  return (
    <Row accessible wrap paddingY={12} style={{columnGap: 16, rowGap: 12}}>
      <Illustration />
      <Box gap={4} style={{flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH * getBodyFontScale()}}>
        <Box width={24} height={24} justify="center" radius="full" background="accent">
          <SmallText color="onAccent" weight="black" align="center" allowFontScaling={false}>
            {stepNumber}
          </SmallText>
        </Box>
        <HeadingText role="heading">{intl.formatMessage(title)}</HeadingText>
        <SmallText color="textSecondary">{intl.formatMessage(instruction)}</SmallText>
      </Box>
    </Row>
  );
}

export function WidgetGuideScreen(): ReactElement {
  const intl = useIntl();
  const steps = Platform.OS === 'android' ? ANDROID_STEPS : IOS_STEPS;

  return (
    <Screen>
      <ScreenHeader title={intl.formatMessage({defaultMessage: 'Add a widget', description: 'Title of the widget guide'})} exit="back" />
      <ScrollContent>
        <ListSection paddingTop={4} paddingBottom={4}>
          {steps.map((step, index) => (
            <StepRow key={index} step={step} stepNumber={index + 1} />
          ))}
        </ListSection>
        <ListSection>
          <WidgetCityRow />
        </ListSection>
      </ScrollContent>
    </Screen>
  );
}
