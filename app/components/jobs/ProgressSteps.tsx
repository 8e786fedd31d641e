import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {Animated} from 'react-native';

import {Box, Row} from '@veduta/app/components/core';
import {SmallText} from '@veduta/app/components/text';
import {useAnnouncement} from '@veduta/app/hooks/useAnnouncement';
import {useLayoutSize} from '@veduta/app/hooks/useLayoutSize';
import {useLoopProgress} from '@veduta/app/hooks/useLoopProgress';
import {MAX_FONT_SCALES} from '@veduta/app/theme';

const STEP_NAMES = defineMessages({
  sending: {defaultMessage: 'Sending', description: 'Progress step: the server has not confirmed the request'},
  queued: {defaultMessage: 'Queued', description: 'Progress step: the scene is waiting to be drawn'},
  drawing: {defaultMessage: 'Drawing', description: 'Progress step: the scene is being drawn'},
  ready: {defaultMessage: 'Ready', description: 'Progress step: the scene is finished'},
});
export type ProgressStep = keyof typeof STEP_NAMES;

const TRACK_HEIGHT = 6;
const SWEEP_MS = 1300;
const BAR_FRACTION = 0.6;

/** It sweeps instead of filling, because the server reports no percentage. */
function SweepingBar(): ReactElement {
  const [{width}, handleLayout] = useLayoutSize();
  // With Reduce Motion the bar stays at the start of its track.
  const loopProgress = useLoopProgress(SWEEP_MS, BAR_FRACTION / (1 + BAR_FRACTION));
  const translateX = loopProgress.interpolate({inputRange: [0, 1], outputRange: [-BAR_FRACTION * width, width]});
  return (
    <Animated.View onLayout={handleLayout} style={{transform: [{translateX}]}}>
      <Box width={BAR_FRACTION * width} height={TRACK_HEIGHT} radius="full" background="onBrand" />
    </Animated.View>
  );
}

interface ProgressStepsProps {
  activeStep: ProgressStep;
}

export function ProgressSteps({activeStep}: ProgressStepsProps): ReactElement {
  const intl = useIntl();
  const steps: ProgressStep[] = [activeStep === 'sending' ? 'sending' : 'queued', 'drawing', 'ready'];
  const activeIndex = steps.indexOf(activeStep);
  const activeStepName = intl.formatMessage(STEP_NAMES[activeStep]);
  useAnnouncement(activeStepName);
  return (
    <Row accessible role="progressbar" aria-label={activeStepName} gap={4} align="flex-start">
      {steps.map((step, index) => (
        <Box key={step} flex={1} gap={8}>
          <Box height={TRACK_HEIGHT} radius="full" overflow="hidden" background={index < activeIndex ? 'onBrand' : 'onBrandDivider'}>
            {index === activeIndex && <SweepingBar />}
          </Box>
          <SmallText maxFontSizeMultiplier={MAX_FONT_SCALES.compact} color="onBrand" weight={index === activeIndex ? 'black' : 'regular'} align="center">
            {intl.formatMessage(STEP_NAMES[step])}
          </SmallText>
        </Box>
      ))}
    </Row>
  );
}
