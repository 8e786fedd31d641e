import {z} from 'zod';

import {productIdSchema} from '@veduta/domain/purchase';

/** The fields of an App Store transaction that vary, under Apple's names. Dates are epoch milliseconds. */
export const transactionRecordSchema = z.object({
  transactionId: z.string(),
  originalTransactionId: z.string(),
  appTransactionId: z.string(),
  appAccountToken: z.string().optional(),
  productId: productIdSchema,
  purchaseDate: z.number(),
  expiresDate: z.number().optional(),
  revocationDate: z.number().optional(),
});
export type TransactionRecord = z.infer<typeof transactionRecordSchema>;

/** The values of a notification's `data.status`. */
export const SUBSCRIPTION_STATUSES = {active: 1, expired: 2, billingRetry: 3, grace: 4} as const;

export const notificationRecordSchema = z.object({
  notificationType: z.string(),
  transaction: transactionRecordSchema,
  renewal: z.object({status: z.enum(SUBSCRIPTION_STATUSES), willRenew: z.boolean(), gracePeriodExpiresDate: z.number().optional()}).optional(),
});
export type NotificationRecord = z.infer<typeof notificationRecordSchema>;
