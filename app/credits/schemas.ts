import {z} from 'zod';

import {creditsSchema} from '@veduta/domain/credits';
import {LEDGER_EVENT_TYPES, ledgerPageSchema} from '@veduta/domain/ledger';
import {purchaseResponseSchema, restoreResponseSchema} from '@veduta/domain/purchase';
import {subscriptionSchema} from '@veduta/domain/subscription';

// These schemas read responses. Each enum falls back when a newer server sends an unknown value.

export const tolerantCreditsSchema = creditsSchema.extend({subscription: subscriptionSchema.extend({status: subscriptionSchema.shape.status.catch('none')})});

const ledgerEventSchema = ledgerPageSchema.shape.events.element;

const historyEventSchema = ledgerEventSchema.extend({
  type: z.enum([...LEDGER_EVENT_TYPES, 'unknown']).catch('unknown'),
  holdStatus: ledgerEventSchema.shape.holdStatus.catch(null),
  entries: z.array(ledgerEventSchema.shape.entries.element.extend({bucket: z.string(), reason: z.string()})),
});
export type HistoryEvent = z.infer<typeof historyEventSchema>;

export const historyPageSchema = ledgerPageSchema.extend({events: z.array(historyEventSchema)});
export type HistoryPage = z.infer<typeof historyPageSchema>;

export const tolerantPurchaseSchema = z.object({outcome: z.enum([...purchaseResponseSchema.shape.outcome.options, 'unknown']).catch('unknown'), credits: tolerantCreditsSchema});

export const tolerantRestoreSchema = z.object({outcome: z.enum([...restoreResponseSchema.shape.outcome.options, 'unknown']).catch('unknown'), credits: tolerantCreditsSchema});
