import {z} from 'zod';

import {BUCKETS, JOB_TYPES} from '@veduta/domain/credits';

export const LEDGER_REASONS = ['grant', 'purchase', 'hold', 'capture', 'refund', 'expire'] as const;

/** A `lapse` zeroes the subscription bucket when coverage ends; a `revocation` is a refund by the store; a `transfer` moves a purchase between wallets. */
export const LEDGER_EVENT_TYPES = [...JOB_TYPES, 'daily', 'pack', 'renewal', 'cap_expiry', 'lapse', 'lapse_reversal', 'revocation', 'revocation_reversal', 'transfer'] as const;

/** Both `failed` and `cancelled` holds have been refunded. */
export const HOLD_STATUSES = ['open', 'captured', 'failed', 'cancelled'] as const;
export type HoldStatus = (typeof HOLD_STATUSES)[number];

/** One change to one bucket. A capture has a `delta` of 0, because its hold has already taken the credits. */
const ledgerEntrySchema = z.object({id: z.uuid(), delta: z.int(), bucket: z.enum(BUCKETS), reason: z.enum(LEDGER_REASONS), createdAt: z.iso.datetime()});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

/** One job, purchase or expiry with all of its entries. The app shows it as one line. */
const ledgerEventSchema = z.object({
  id: z.int(),
  type: z.enum(LEDGER_EVENT_TYPES),
  /** Null unless the event is a job. */
  holdStatus: z.enum(HOLD_STATUSES).nullable(),
  /** Null unless the event is a job, and after a purge. */
  sceneId: z.uuid().nullable(),
  createdAt: z.iso.datetime(),
  entries: z.array(ledgerEntrySchema),
});
export type LedgerEvent = z.infer<typeof ledgerEventSchema>;

/** The response of `GET /credits/ledger`, newest first. */
export const ledgerPageSchema = z.object({events: z.array(ledgerEventSchema), nextCursor: z.string().nullable()});
export type LedgerPage = z.infer<typeof ledgerPageSchema>;

export function sumDeltas(entries: Pick<LedgerEntry, 'delta'>[]): number {
  return entries.reduce((total, {delta}) => total + delta, 0);
}

export function isRefundedJob({holdStatus}: Pick<LedgerEvent, 'holdStatus'>): boolean {
  return holdStatus === 'failed' || holdStatus === 'cancelled';
}
