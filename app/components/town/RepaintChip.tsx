import type {ReactElement, ReactNode} from 'react';
import {defineMessage, useIntl} from 'react-intl';

import type {City} from '@veduta/app/cities/city';
import {Touchable} from '@veduta/app/components/core';
import {formatRetryWait} from '@veduta/app/components/jobs/messages';
import {SmallText} from '@veduta/app/components/text';
import {ArtPill} from '@veduta/app/components/town/ArtPill';
import {JobChip} from '@veduta/app/components/town/JobChip';
import {ConditionIcon} from '@veduta/app/components/weather/ConditionIcon';
import type {ImageOrder} from '@veduta/app/creation/imagePlan';
import {useImageOrder} from '@veduta/app/hooks/useImageOrder';
import {useIsOnline} from '@veduta/app/hooks/useIsOnline';
import {useIsPressGuarded} from '@veduta/app/hooks/useIsPressGuarded';
import {usePreference} from '@veduta/app/hooks/usePreference';
import {useSpend} from '@veduta/app/hooks/useSpend';
import {formatCreditCount} from '@veduta/app/lang/commonMessages';
import {NO_BREAK_SPACE} from '@veduta/app/lang/unitFormatter';
import type {WeatherChange} from '@veduta/app/scenes/rules/weatherChange';
import type {SceneJob} from '@veduta/app/scenes/schemas';
import {hasDaylight} from '@veduta/domain/weather/derivePhrase';
import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';

const CHANGE_MESSAGE = defineMessage<{weather: string}>({
  defaultMessage:
    '{weather, select, thunderstorm {It’s storming now.} snow {It’s snowing now.} sleet {It’s sleeting now.} rain {It’s raining now.} dry {It’s dry now.} fog {It’s foggy now.} overcast {It’s cloudy now.} night {It’s dark now.} light {It’s light now.} other {It has cleared up.}}',
  description: 'How the weather differs from the latest scene; keep it short',
});

interface RepaintChipProps {
  city: City;
  change: WeatherChange;
  /** The city's open or failed image job. */
  job: SceneJob | undefined;
}

/** Returns the `weather` of `CHANGE_MESSAGE`. */
function getChangeName(change: WeatherChange, {precipitation, sky, time}: WeatherPhrase): string {
  if (change === 'daylight') return time === 'night' ? 'night' : 'light';
  if (precipitation === 'drizzle' || precipitation === 'downpour') return 'rain';
  if (precipitation !== 'none') return precipitation;
  return change === 'precipitation' ? 'dry' : sky;
}

/** It has its own press guard, because it appears again in place of Cancel. */
function OfferButton({label, isDisabled, onPress, children}: {label: string; isDisabled: boolean; onPress: () => void; children: ReactNode}): ReactElement {
  const isPressGuarded = useIsPressGuarded();
  return (
    <Touchable label={label} disabled={isDisabled || isPressGuarded} onPress={onPress}>
      <ArtPill>{children}</ArtPill>
    </Touchable>
  );
}

function RepaintOffer({order, change, job}: Omit<RepaintChipProps, 'city'> & {order: ImageOrder}): ReactElement {
  const intl = useIntl();
  const {cost, spendCredits, isSubmitting, retryWaitSeconds} = useSpend(order, {opensProgress: false});
  // The offer stays mounted behind its job, so that it learns of a refusal.
  if (job) return <JobChip job={job} />;

  const {conditionCode, phrase} = order.request.weather;
  const statement = intl.formatMessage(CHANGE_MESSAGE, {weather: getChangeName(change, phrase)});
  const action =
    retryWaitSeconds > 0
      ? formatRetryWait(intl, retryWaitSeconds)
      : intl.formatMessage(
          {defaultMessage: 'Paint it, {cost}', description: 'Button that paints the current weather; cost is such as "1 credit"'},
          {cost: formatCreditCount(intl, cost)},
        );

  return (
    <OfferButton label={`${statement} ${action}`} isDisabled={isSubmitting || retryWaitSeconds > 0} onPress={spendCredits}>
      <ConditionIcon conditionCode={conditionCode} isDaylight={hasDaylight(phrase)} />
      <SmallText weight="bold" style={{flexShrink: 1}}>
        {`${statement} `}
        <SmallText weight="black" color="accent">
          {action.replaceAll(' ', NO_BREAK_SPACE)}
        </SmallText>
      </SmallText>
    </OfferButton>
  );
}

/** Says how the weather has changed, and paints it in one tap: Standard, in the last style. It hides offline and without current weather. */
export function RepaintChip({city, change, job}: RepaintChipProps): ReactElement | null {
  const [style] = usePreference('style');
  const isOnline = useIsOnline();
  const {order} = useImageOrder(city, {style, quality: 'standard'});

  if (order && isOnline) return <RepaintOffer order={order} change={change} job={job} />;
  return job ? <JobChip job={job} /> : null;
}
