import {act, screen, userEvent, waitFor} from '@testing-library/react-native';

import {loadRuntime} from '@veduta/app/runtime/runtime';
import {renderApp} from '@veduta/app/testing/renderApp';
import {createTestServices} from '@veduta/app/testing/testServices';
import {ApiError} from '@veduta/domain/apiError';
import {PRODUCT_IDS} from '@veduta/domain/purchase';
import {NO_SUBSCRIPTION} from '@veduta/domain/subscription';

const WALLET_ID = crypto.randomUUID();
const PACK_TIME = '2027-04-08T12:00:00.000Z';
const PACK_ENTRY = {id: crypto.randomUUID(), delta: 50, bucket: 'pack', reason: 'purchase', createdAt: PACK_TIME};
const PACK_EVENT = {id: 1, type: 'pack', holdStatus: null, sceneId: null, createdAt: PACK_TIME, entries: [PACK_ENTRY]};

let billing;
let transaction;
let services;
let server;

function setServerBalance(pack, overrides = {}) {
  const credits = {purchaseUserId: WALLET_ID, balance: {subscription: 0, pack}, subscription: NO_SUBSCRIPTION, pendingProOffer: false, ...overrides};
  server.setHandler('GET /credits', () => credits);
  server.setHandler('GET /credits/ledger', () => ({events: pack > 0 ? [PACK_EVENT] : [], nextCursor: null}));
  return credits;
}

function rejectWith(code) {
  return () => Promise.reject(new ApiError(code, 'Scripted failure'));
}

beforeEach(() => {
  transaction = {productId: PRODUCT_IDS.pack, proof: {store: 'app_store', kind: 'transaction', payload: 'signed'}, finish: jest.fn()};
  billing = {
    store: 'app_store',
    getProducts: jest.fn().mockResolvedValue([{id: PRODUCT_IDS.pack, displayPrice: '$4.49'}]),
    purchase: jest.fn().mockResolvedValue({status: 'purchased', transaction}),
    restore: jest.fn().mockResolvedValue([]),
    onEntitlementChange: jest.fn(() => () => {}),
  };
  services = createTestServices({billing});
  server = services.network;
  setServerBalance(0);
  server.setHandler('GET /purchases/stores', () => ({stores: ['app_store']}));
  server.setHandler('POST /purchases', () => ({outcome: 'granted', credits: setServerBalance(50)}));
});

async function openCredits(params = undefined) {
  await renderApp(await loadRuntime(services), [{name: 'Credits', params}]);
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', {name}));
}

it('says how many more credits a job needs', async () => {
  setServerBalance(1);
  await openCredits({cost: 3});
  expect(await screen.findByText('You need 2 more credits for this scene')).toBeOnTheScreen();
});

it('shows the last known balance and history after an offline restart', async () => {
  setServerBalance(50);
  await openCredits();
  await screen.findByLabelText(/^Pack of 50: \+50/);
  await screen.unmountAsync();
  server.setOnline(false);
  await openCredits();
  expect(await screen.findByLabelText('Balance: 50 credits')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Pack of 50: +50, 8 April · Pack')).toBeOnTheScreen();
});

it('loads prices on Retry after the store has failed', async () => {
  billing.getProducts.mockRejectedValueOnce(new Error('Store unavailable'));
  await openCredits();
  await pressButton('Retry');
  expect(await screen.findByRole('button', {name: 'Buy, $4.49'})).toBeEnabled();
});

it('offers nothing to buy when the server cannot verify the store', async () => {
  server.setHandler('GET /purchases/stores', () => ({stores: []}));
  await openCredits();
  await screen.findByText('Buying credits is unavailable in this version');
  expect(screen.queryByRole('button', {name: /^Buy/})).toBeNull();
});

it('says when the balance could not be refreshed', async () => {
  await openCredits();
  await screen.findByLabelText('Balance: 0 credits');
  await screen.unmountAsync();
  server.setHandler('GET /credits', rejectWith('internal_error'));
  await openCredits();

  expect(await screen.findByText('Couldn’t refresh. This is your last known balance.')).toBeOnTheScreen();
});

it('shows grace in Settings', async () => {
  setServerBalance(0, {subscription: {...NO_SUBSCRIPTION, status: 'grace'}});
  await renderApp(await loadRuntime(services), [{name: 'Tabs', params: {screen: 'Settings'}}]);

  expect(await screen.findByText(/^Payment due/)).toBeOnTheScreen();
});

describe('the Daily scene switch', () => {
  const pressSwitch = async () => userEvent.press(await screen.findByRole('switch', {name: /^Daily scene/}));

  it('says that it pauses at zero credits', async () => {
    server.setHandler('PUT /credits/daily-scene', () => setServerBalance(0, {dailyScene: {dueAt: '2027-04-15T06:00:00.000Z', style: null}}));
    await openCredits();
    await pressSwitch();

    expect(await screen.findByText('Daily scene is paused until you have credits')).toBeOnTheScreen();
  });

  it('stays off when the server does not store it', async () => {
    server.setHandler('PUT /credits/daily-scene', rejectWith('internal_error'));
    await openCredits();
    await pressSwitch();
    await screen.findByText('Something went wrong. Please try again.');

    expect(await screen.findByRole('switch', {name: /^Daily scene/, checked: false})).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  it('with an unknown outcome is finished', async () => {
    server.setHandler('POST /purchases', () => ({outcome: 'gifted', credits: setServerBalance(50)}));
    await openCredits();
    await pressButton('Buy, $4.49');
    await screen.findByText(/Your balance is up to date/);

    expect(transaction.finish).toHaveBeenCalledTimes(1);
  });

  it('does not start once the server has lost its verifier', async () => {
    await openCredits();
    await screen.findByRole('button', {name: 'Buy, $4.49'});
    server.setHandler('GET /purchases/stores', () => ({stores: []}));
    await pressButton('Buy, $4.49');
    await screen.findByText(/^Buying isn’t possible/);
    expect(billing.purchase).not.toHaveBeenCalled();
  });

  it('that the store answers with an expired period claims no credits', async () => {
    server.setHandler('POST /purchases', () => ({outcome: 'expired', credits: setServerBalance(0)}));
    await openCredits();
    await pressButton('Buy, $4.49');
    expect(await screen.findByText(/no credits were added/)).toBeOnTheScreen();
  });

  it('that meets a rate limit is granted without a restart', async () => {
    const redeemProof = jest.fn(() => ({outcome: 'granted', credits: setServerBalance(50)}));
    server.setHandler('POST /purchases', redeemProof.mockImplementationOnce(rejectWith('rate_limited')).mockImplementationOnce(rejectWith('rate_limited')));
    await openCredits();
    await pressButton('Buy, $4.49');
    expect(await screen.findByLabelText('Balance: 50 credits', {}, {timeout: 10_000})).toBeOnTheScreen();
  });

  it("gives the store the wallet's id", async () => {
    await openCredits();
    await pressButton('Buy, $4.49');
    await screen.findByText('Keep your credits safe');
    expect(billing.purchase).toHaveBeenCalledWith(PRODUCT_IDS.pack, WALLET_ID);
  });

  it('does not start while the server is failing', async () => {
    await openCredits();
    await screen.findByRole('button', {name: 'Buy, $4.49'});
    server.setHandler('GET /credits', rejectWith('internal_error'));
    await pressButton('Buy, $4.49');
    await screen.findByText('Something went wrong. Please try again.');
    expect(billing.purchase).not.toHaveBeenCalled();
  });

  it('stays unfinished when the server refuses its proof', async () => {
    server.setHandler('POST /purchases', rejectWith('invalid_proof'));
    await openCredits();
    await pressButton('Buy, $4.49');
    await screen.findByText(/^Your payment went through/);
    expect(transaction.finish).not.toHaveBeenCalled();
  });

  it('that loses its connection after payment is granted on reconnection', async () => {
    billing.purchase.mockImplementation(async () => {
      server.setOnline(false);
      return {status: 'purchased', transaction};
    });
    await openCredits();
    await pressButton('Buy, $4.49');
    await screen.findByText(/^Your payment went through/);
    await act(async () => server.setOnline(true));
    await screen.findByLabelText('Balance: 50 credits');
    await waitFor(() => expect(transaction.finish).toHaveBeenCalledTimes(1));
  });

  it('offers to save the recovery code only the first time', async () => {
    await openCredits();
    await pressButton('Buy, $4.49');
    await pressButton('Not now');
    await pressButton('Buy, $4.49');
    await waitFor(() => expect(transaction.finish).toHaveBeenCalledTimes(2));
    expect(screen.queryByText('Keep your credits safe')).toBeNull();
  });
});

describe('a restore', () => {
  it('with an unknown outcome shows its balance', async () => {
    server.setHandler('POST /purchases/restore', () => ({outcome: 'linked', credits: setServerBalance(50)}));
    await openCredits();
    await pressButton('Restore purchases');
    await pressButton('Restore');

    expect(await screen.findByLabelText('Balance: 50 credits')).toBeOnTheScreen();
  });

  it('does not claim scenes that failed to load', async () => {
    server.setHandler('POST /purchases/restore', () => ({outcome: 'restored', credits: setServerBalance(50)}));
    server.setHandler('GET /scenes/changes', rejectWith('internal_error'));
    await openCredits();
    await pressButton('Restore purchases');
    await pressButton('Restore');
    expect(await screen.findByText('Your credits are here, but your scenes couldn’t be loaded yet')).toBeOnTheScreen();
  });

  it('does nothing unless the user confirms it', async () => {
    await openCredits();
    await pressButton('Restore purchases');
    await pressButton('Cancel');
    expect(billing.restore).not.toHaveBeenCalled();
  });

  it.each([
    ['abcd', undefined, 'A recovery code has 20 letters and digits.'],
    ['0000 0000 0000 0000 0000', () => ({outcome: 'nothing_found', credits: setServerBalance(0)}), 'We don’t recognize this code. Check it for typos.'],
    ['1111 1111 1111 1111 1111', rejectWith('rate_limited'), 'Too many tries. Wait a little and try again.'],
  ])('keeps the refused code "%s" and names the cause', async (code, handleRequest, expectedMessage) => {
    server.setHandler('POST /purchases/restore', handleRequest);
    await openCredits();
    await pressButton('Enter a recovery code');
    await userEvent.paste(await screen.findByLabelText('Recovery code'), code);
    await pressButton('Restore');
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Recovery code')).toHaveDisplayValue(code);
  });
});
