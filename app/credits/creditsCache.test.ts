import {loadRuntime} from '@veduta/app/runtime/runtime';
import {waitForBackgroundWork} from '@veduta/app/scenes/testing/sceneRuntime';
import {createTestServices} from '@veduta/app/testing/testServices';
import {NO_SUBSCRIPTION} from '@veduta/domain/subscription';

const CREATED_AT = '2027-04-14T12:00:00Z';
const CREDITS = {
  purchaseUserId: crypto.randomUUID(),
  balance: {subscription: 0, pack: 7},
  subscription: NO_SUBSCRIPTION,
  pendingProOffer: false,
  dailyScene: {style: null, dueAt: null},
};
const ENTRY = {id: crypto.randomUUID(), delta: 7, bucket: 'pack', reason: 'purchase', createdAt: CREATED_AT};
const EVENT = {id: 1, type: 'pack', holdStatus: null, sceneId: null, createdAt: CREATED_AT, entries: [ENTRY]};

const getCredits = ({credits, queryClient}) => queryClient.getQueryData(credits.creditsQuery.queryKey);
const getLedgerPages = ({credits, queryClient}) => queryClient.getQueryData(credits.ledgerQuery.queryKey).pages;

/** Fetches the balance and two pages of the ledger. */
async function fetchWallet({credits = CREDITS, event = EVENT} = {}) {
  const services = createTestServices();
  services.network.setHandler('GET /credits', () => credits);
  services.network.setHandler('GET /credits/ledger', () => ({events: [event], nextCursor: 'older'}));
  const runtime = await loadRuntime(services);
  await runtime.queryClient.fetchQuery(runtime.credits.creditsQuery);
  await runtime.queryClient.fetchInfiniteQuery({...runtime.credits.ledgerQuery, pages: 2});

  async function restartApp() {
    await waitForBackgroundWork();
    return loadRuntime(services);
  }
  return {runtime, server: services.network, restartApp};
}

describe('after a restart', () => {
  test('the fetched balance is available without a request', async () => {
    const {restartApp} = await fetchWallet();
    expect(getCredits(await restartApp())).toEqual(CREDITS);
  });

  test('the balance of a purchase response is available', async () => {
    const {runtime, restartApp} = await fetchWallet();
    await runtime.credits.setCredits({...CREDITS, balance: {subscription: 0, pack: 57}});
    expect(getCredits(await restartApp()).balance.pack).toBe(57);
  });

  test('the stored balance is stale', async () => {
    const {server, restartApp} = await fetchWallet();
    const {credits, queryClient} = await restartApp();
    await queryClient.fetchQuery(credits.creditsQuery);
    expect(server.getRequests('GET /credits')).toHaveLength(2);
  });

  test('the ledger has only its newest page', async () => {
    const {restartApp} = await fetchWallet();
    expect(getLedgerPages(await restartApp())).toEqual([{events: [EVENT], nextCursor: 'older'}]);
  });
});

test('an unknown subscription status keeps the balance', async () => {
  const {runtime} = await fetchWallet({credits: {...CREDITS, subscription: {...NO_SUBSCRIPTION, status: 'paused'}}});
  expect(getCredits(runtime).balance).toEqual(CREDITS.balance);
});

test('an event with unknown enum values keeps its amount', async () => {
  const {runtime} = await fetchWallet({event: {...EVENT, type: 'gift', holdStatus: 'disputed', entries: [{...ENTRY, bucket: 'bonus', reason: 'gift'}]}});
  expect(getLedgerPages(runtime)[0].events).toMatchObject([{type: 'unknown', entries: [{delta: 7}]}]);
});
