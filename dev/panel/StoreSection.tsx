import {type ReactElement, useMemo} from 'react';

import {CaptionText, SmallText} from '@veduta/app/components/text';
import {useRuntime} from '@veduta/app/hooks/useRuntime';
import type {Runtime} from '@veduta/app/runtime/runtime';
import {PanelActions, PanelButton, PanelChoice, PanelSection} from '@veduta/dev/panel/controls';
import {useStoreAccount} from '@veduta/dev/store/devStore';
import {FakeStore} from '@veduta/dev/store/fakeStore';
import type {CheckoutResult} from '@veduta/dev/store/storeAccount';
import {type Balance, creditsSchema} from '@veduta/domain/credits';

const CHECKOUT_LABELS: Record<CheckoutResult, string> = {paid: 'Paid', refused: 'Refused', cancelled: 'Cancelled', pending: 'Pending', interrupted: 'Paid, stuck until reload'};

const setCheckoutResult = (checkoutResult: CheckoutResult) => void useStoreAccount.setState({checkoutResult});

async function addCredits(runtime: Runtime, body: Partial<Balance>): Promise<void> {
  await runtime.credits.setCredits(await runtime.api.sendRequest({method: 'POST', path: '/dev/credits', body, schema: creditsSchema}));
}

/** Each group maps button labels to actions. */
function listActionGroups(runtime: Runtime, store: FakeStore): Record<string, () => Promise<void>>[] {
  return [
    {
      'Add 5 credits': () => addCredits(runtime, {pack: 5}),
      'Add 50 credits': () => addCredits(runtime, {pack: 50}),
      'Add 50 to subscription': () => addCredits(runtime, {subscription: 50}),
    },
    {
      Renew: () => store.renewSubscription(),
      'Start grace': () => store.startGrace(),
      'Stop renewing': () => store.cancelRenewal(),
      Expire: () => store.expireSubscription(),
    },
    {'Approve pending': () => store.approvePendingPurchase(), 'Refund last purchase': () => store.refundLatestPurchase()},
  ];
}

function StoreControls({store}: {store: FakeStore}): ReactElement {
  const runtime = useRuntime();
  const {checkoutResult, unfinishedIds} = useStoreAccount();
  const actionGroups = useMemo(() => listActionGroups(runtime, store), [runtime, store]);

  return (
    <>
      {actionGroups.map((actions, index) => (
        <PanelActions key={index}>
          {Object.entries(actions).map(([label, runAction]) => (
            <PanelButton key={label} label={label} onPress={runAction} />
          ))}
        </PanelActions>
      ))}
      <PanelChoice label="Purchases are" options={CHECKOUT_LABELS} value={checkoutResult} onChange={setCheckoutResult} />
      <CaptionText color="textSecondary">Unfinished transactions: {unfinishedIds.length}</CaptionText>
    </>
  );
}

export function StoreSection(): ReactElement {
  const {billing} = useRuntime().services;
  return (
    <PanelSection title="Store" icon="diamond-outline">
      {billing instanceof FakeStore ? <StoreControls store={billing} /> : <SmallText>This launch has no Billing, like the release app.</SmallText>}
    </PanelSection>
  );
}
