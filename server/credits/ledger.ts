import type {LedgerEntry} from '@veduta/domain/ledger';
import type {LockedWallet} from '@veduta/server/credits/lockedWallet';
import {ledgerEntries, ledgerEvents} from '@veduta/server/credits/tables';

export type NewEntry = Pick<LedgerEntry, 'bucket' | 'reason' | 'delta'>;
type NewEvent = Pick<typeof ledgerEvents.$inferInsert, 'type' | 'holdStatus' | 'sceneId' | 'lapsedAt'> & {createdAt?: Date};

/** Writes `entries` and moves the balance by their sum. A check constraint rejects a negative bucket. */
export async function appendEntries(wallet: LockedWallet, eventId: number, entries: NewEntry[]): Promise<void> {
  const balance = {...wallet.balance};
  for (const {bucket, delta} of entries) {
    balance[bucket] += delta;
  }
  await wallet.transaction.insert(ledgerEntries).values(entries.map(entry => ({...entry, eventId, createdAt: wallet.now})));
  await wallet.updateState({balance});
}

export async function recordEvent(wallet: LockedWallet, event: NewEvent, entries: NewEntry[]): Promise<void> {
  const [{id}] = await wallet.transaction
    .insert(ledgerEvents)
    .values({walletId: wallet.id, createdAt: wallet.now, ...event})
    .returning({id: ledgerEvents.id});
  await appendEntries(wallet, id, entries);
}
