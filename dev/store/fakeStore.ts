import type {AxiosInstance} from 'axios';
import {addDays, addMonths} from 'date-fns';
import type {StoreApi} from 'zustand';

import type {Billing, Product, PurchaseResult, StoreTransaction} from '@veduta/app/services/billing';
import {findCurrentPeriod, findLatestPeriod, type StoreAccount} from '@veduta/dev/store/storeAccount';
import {type NotificationRecord, SUBSCRIPTION_STATUSES, type TransactionRecord} from '@veduta/dev/store/storeRecords';
import {APP_STORE, PRODUCT_IDS, type ProductId, type StoreProof, storeProofSchema} from '@veduta/domain/purchase';
import type {Clock} from '@veduta/domain/time';

const GRACE_DAYS = 16;
const PRODUCTS: Product[] = [
  {id: PRODUCT_IDS.pack, displayPrice: '€3.99', price: {amount: 3.99, currencyCode: 'EUR'}},
  {id: PRODUCT_IDS.subscription, displayPrice: '€5.99', price: {amount: 5.99, currencyCode: 'EUR'}},
];

interface FakeStoreOptions {
  account: Pick<StoreApi<StoreAccount>, 'getState' | 'setState'>;
  /** Reaches the dev server, which signs proofs and delivers server notifications. */
  http: AxiosInstance;
  clock: Clock;
  generateId: () => string;
}

type Listener = (transaction: StoreTransaction) => void;

/** A local app store: a `Billing`, followed by the events that a real store would cause over time. */
export class FakeStore implements Billing {
  readonly store = APP_STORE;
  private readonly options: FakeStoreOptions;
  private readonly listeners = new Set<Listener>();

  constructor(options: FakeStoreOptions) {
    this.options = options;
  }

  getProducts(): Promise<Product[]> {
    return Promise.resolve(PRODUCTS);
  }

  async purchase(productId: ProductId, purchaseUserId: string): Promise<PurchaseResult> {
    const {account} = this.options;
    const {checkoutResult} = account.getState();
    switch (checkoutResult) {
      case 'paid':
        return {status: 'purchased', transaction: await this.signTransaction(this.sellProduct(productId, purchaseUserId))};
      case 'interrupted':
        this.sellProduct(productId, purchaseUserId);
        return new Promise(() => {});
      case 'pending':
        account.setState({pendingPurchase: {productId, purchaseUserId}});
        return {status: checkoutResult};
      default:
        return {status: checkoutResult};
    }
  }

  async restore(): Promise<StoreProof[]> {
    const account = this.options.account.getState();
    const accountProof = await this.requestProof('accounts', {appTransactionId: account.id});
    const period = findCurrentPeriod(account, this.options.clock.now());
    return period ? [accountProof, await this.requestProof('transactions', period)] : [accountProof];
  }

  onEntitlementChange(listener: Listener): () => void {
    const {transactions, unfinishedIds} = this.options.account.getState();
    this.listeners.add(listener);
    // If the dev server is unreachable, the transactions stay unfinished until the next launch.
    void Promise.allSettled(transactions.filter(({transactionId}) => unfinishedIds.includes(transactionId)).map(record => this.notifyListeners(record)));
    return () => this.listeners.delete(listener);
  }

  async approvePendingPurchase(): Promise<void> {
    const {pendingPurchase} = this.options.account.getState();
    if (!pendingPurchase) {
      throw new Error('No purchase is pending.');
    }
    this.options.account.setState({pendingPurchase: null});
    await this.notifyListeners(this.sellProduct(pendingPurchase.productId, pendingPurchase.purchaseUserId));
  }

  /** Charges the next period now. */
  async renewSubscription(): Promise<void> {
    const {revocationDate: _revocationDate, expiresDate = 0, ...period} = this.getLatestPeriod();
    const purchaseDate = this.getTime();
    const transaction = {...period, transactionId: this.options.generateId(), purchaseDate, expiresDate: addMonths(Math.max(expiresDate, purchaseDate), 1).getTime()};
    this.addTransaction(transaction);
    await this.publishChange({notificationType: 'DID_RENEW', transaction, renewal: {status: SUBSCRIPTION_STATUSES.active, willRenew: true}});
  }

  async cancelRenewal(): Promise<void> {
    const renewal = {status: SUBSCRIPTION_STATUSES.active, willRenew: false};
    await this.publishChange({notificationType: 'DID_CHANGE_RENEWAL_STATUS', transaction: this.getCurrentPeriod(), renewal});
  }

  /** Ends the period now, with a failed charge. */
  async startGrace(): Promise<void> {
    const expiresDate = this.getTime();
    const renewal = {status: SUBSCRIPTION_STATUSES.grace, willRenew: true, gracePeriodExpiresDate: addDays(expiresDate, GRACE_DAYS).getTime()};
    await this.publishChange({notificationType: 'DID_FAIL_TO_RENEW', transaction: {...this.getCurrentPeriod(), expiresDate}, renewal});
  }

  /** Ends the period or its grace now. */
  async expireSubscription(): Promise<void> {
    const transaction = {...this.getLatestPeriod(), expiresDate: this.getTime()};
    await this.publishChange({notificationType: 'EXPIRED', transaction, renewal: {status: SUBSCRIPTION_STATUSES.expired, willRenew: false}});
  }

  async refundLatestPurchase(): Promise<void> {
    const transaction = this.options.account.getState().transactions.findLast(({revocationDate}) => !revocationDate);
    if (!transaction) {
      throw new Error('There is no purchase to refund.');
    }
    await this.publishChange({notificationType: 'REFUND', transaction: {...transaction, revocationDate: this.getTime()}});
  }

  private getTime(): number {
    return this.options.clock.now().getTime();
  }

  private getLatestPeriod(): TransactionRecord {
    const period = findLatestPeriod(this.options.account.getState());
    if (!period) {
      throw new Error('Subscribe on the Credits screen first.');
    }
    return period;
  }

  private getCurrentPeriod(): TransactionRecord {
    const period = findCurrentPeriod(this.options.account.getState(), this.options.clock.now());
    if (!period) {
      throw new Error('There is no active subscription.');
    }
    return period;
  }

  /** A subscriber who subscribes again gets the current period and is not charged, as in the App Store. */
  private sellProduct(productId: ProductId, appAccountToken: string): TransactionRecord {
    const {account, clock, generateId} = this.options;
    const isSubscription = productId === PRODUCT_IDS.subscription;
    const currentPeriod = findCurrentPeriod(account.getState(), clock.now());
    if (isSubscription && currentPeriod) {
      return currentPeriod;
    }
    const transactionId = generateId();
    const purchaseDate = this.getTime();
    const expiresDate = isSubscription ? addMonths(purchaseDate, 1).getTime() : undefined;
    const transaction = {transactionId, originalTransactionId: transactionId, appTransactionId: account.getState().id, appAccountToken, productId, purchaseDate, expiresDate};
    this.addTransaction(transaction);
    return transaction;
  }

  private addTransaction(transaction: TransactionRecord): void {
    this.options.account.setState(state => ({transactions: [...state.transactions, transaction], unfinishedIds: [...state.unfinishedIds, transaction.transactionId]}));
  }

  /** Stores the changed transaction, and reports it to the server and then to the app. */
  private async publishChange(notification: NotificationRecord): Promise<void> {
    const {transaction} = notification;
    this.options.account.setState(state => ({transactions: state.transactions.map(record => (record.transactionId === transaction.transactionId ? transaction : record))}));
    await this.options.http.post('/dev/store/notifications', notification);
    await this.notifyListeners(transaction);
  }

  private async notifyListeners(record: TransactionRecord): Promise<void> {
    const transaction = await this.signTransaction(record);
    this.listeners.forEach(listener => listener(transaction));
  }

  private async signTransaction(record: TransactionRecord): Promise<StoreTransaction> {
    const {account} = this.options;
    return {
      productId: record.productId,
      proof: await this.requestProof('transactions', record),
      finish: () => Promise.resolve(account.setState(state => ({unfinishedIds: state.unfinishedIds.filter(id => id !== record.transactionId)}))),
    };
  }

  private async requestProof(resource: 'accounts' | 'transactions', body: object): Promise<StoreProof> {
    return storeProofSchema.parse((await this.options.http.post(`/dev/store/${resource}`, body)).data);
  }
}
