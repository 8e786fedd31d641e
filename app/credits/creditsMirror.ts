import {z} from 'zod';

import type {PersistedStore, Storage} from '@veduta/app/storage/storage';
import {creditsSchema} from '@veduta/domain/credits';
import {ledgerPageSchema} from '@veduta/domain/ledger';

const mirrorSchema = z.object({credits: creditsSchema.nullable(), latestLedgerPage: ledgerPageSchema.nullable()});

/** The server's last answers, for reading offline. Nothing is ever spent from this copy. */
export type CreditsMirror = PersistedStore<z.infer<typeof mirrorSchema>>;

export function openCreditsMirror(storage: Storage): Promise<CreditsMirror> {
  return storage.openStore({key: 'credits', version: 1, schema: mirrorSchema, initialState: {credits: null, latestLedgerPage: null}});
}
