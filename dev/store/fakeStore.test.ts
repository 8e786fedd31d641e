import axios from 'axios';
import {afterAll} from 'vitest';
import {createStore} from 'zustand/vanilla';

import {FakeStore} from '@veduta/dev/store/fakeStore';
import {registerStoreRoutes} from '@veduta/dev/store/routes';
import {createStoreAccount} from '@veduta/dev/store/storeAccount';
import {createStoreSigner} from '@veduta/dev/store/storeSigner';
import {describeBillingContract} from '@veduta/dev/store/testing/billingContract';
import {systemClock} from '@veduta/domain/time';
import {startTestServer} from '@veduta/server/testing/testServer';

const signer = await createStoreSigner(systemClock);
const server = await startTestServer({
  services: {clock: systemClock},
  apiServices: {purchaseVerifiers: [signer.verifier]},
  extendApi: (api, context) => registerStoreRoutes(api, context, signer),
});
afterAll(server.stop);

describeBillingContract('FakeStore', () => {
  const account = createStore(() => createStoreAccount(crypto.randomUUID()));
  let store;
  return {
    verifier: signer.verifier,
    launchBilling() {
      store = new FakeStore({account, http: axios.create({baseURL: server.url, proxy: false}), clock: systemClock, generateId: () => crypto.randomUUID()});
      return store;
    },
    setCheckoutResult: checkoutResult => account.setState({checkoutResult}),
    approvePendingPurchase: () => store.approvePendingPurchase(),
    renewSubscription: () => store.renewSubscription(),
  };
});
