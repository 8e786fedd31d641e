import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import {randomUUID} from 'expo-crypto';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

import type {Services} from '@veduta/app/services/services';
import {FakeStore} from '@veduta/dev/store/fakeStore';
import {createStoreAccount} from '@veduta/dev/store/storeAccount';

export const useStoreAccount = create(persist(() => createStoreAccount(randomUUID()), {name: 'veduta-dev/storeAccount', storage: createJSONStorage(() => AsyncStorage)}));

export function createDevStore({apiUrl, clock}: Services): FakeStore {
  return new FakeStore({account: useStoreAccount, http: axios.create({baseURL: apiUrl}), clock, generateId: randomUUID});
}
