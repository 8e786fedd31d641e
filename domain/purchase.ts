import {z} from 'zod';

import {creditsSchema} from '@veduta/domain/credits';
import {recoveryCodeSchema} from '@veduta/domain/recoveryCode';

export const PRODUCT_IDS = {pack: 'veduta.credits.pack50', subscription: 'veduta.credits.monthly'} as const;
export const productIdSchema = z.enum(PRODUCT_IDS);
export type ProductId = z.infer<typeof productIdSchema>;

/** The `store` of proofs from Apple. */
export const APP_STORE = 'app_store';

const MAX_PROOF_LENGTH = 16_384;
export const MAX_RESTORE_PROOFS = 20;

/** A store's signed statement about one `transaction`, or about the store `account` that is signed in on the phone. */
export const storeProofSchema = z.object({
  store: z.string().regex(/^\w{1,32}$/),
  kind: z.enum(['transaction', 'account']),
  payload: z.string().min(1).max(MAX_PROOF_LENGTH),
});
export type StoreProof = z.infer<typeof storeProofSchema>;

/** The body of `POST /purchases`. */
export const purchaseRequestSchema = z.object({proof: storeProofSchema.extend({kind: z.literal('transaction')})});

/** `credits` are always the caller's. Only `granted` means that they include the purchase. */
export const purchaseResponseSchema = z.object({outcome: z.enum(['granted', 'refunded', 'other_wallet', 'expired', 'family_shared', 'sandbox_limit']), credits: creditsSchema});
export type PurchaseResponse = z.infer<typeof purchaseResponseSchema>;

/** The body of `POST /purchases/restore`. */
export const restoreRequestSchema = z.union(
  [z.object({proofs: z.array(storeProofSchema).max(MAX_RESTORE_PROOFS)}), z.object({recoveryCode: recoveryCodeSchema})],
  'must be {recoveryCode} or {proofs: [{store, kind, payload}]}',
);
export type RestoreRequest = z.infer<typeof restoreRequestSchema>;

/** `unchanged` means that the caller already had everything that the request proves. */
export const restoreResponseSchema = z.object({outcome: z.enum(['restored', 'unchanged', 'nothing_found']), credits: creditsSchema});
export type RestoreResponse = z.infer<typeof restoreResponseSchema>;

/** The response of `GET /purchases/stores`: the stores whose proofs the server can verify. */
export const supportedStoresSchema = z.object({stores: z.array(z.string())});
