import {z} from 'zod';

import {dailySceneSchema} from '@veduta/domain/dailyScene';
import type {Quality} from '@veduta/domain/sceneOptions';
import {subscriptionSchema} from '@veduta/domain/subscription';

export const JOB_TYPES = ['standard', 'pro', 'video', 'recap'] as const;
export type JobType = (typeof JOB_TYPES)[number];

export const COSTS: Record<JobType, number> = {standard: 1, pro: 3, video: 5, recap: 8};
export const PACK_CREDITS = 50;
export const MONTHLY_CREDITS = 150;
export const SUBSCRIPTION_CAP = 2 * MONTHLY_CREDITS;

/** In spending order. */
export const BUCKETS = ['subscription', 'pack'] as const;
export type Bucket = (typeof BUCKETS)[number];

/** In the only order in which a wallet moves through them. */
export const PRO_OFFER_STATES = ['never', 'pending', 'used'] as const;
export type ProOfferState = (typeof PRO_OFFER_STATES)[number];

const balanceSchema = z.object({subscription: z.int().min(0), pack: z.int().min(0)});
export type Balance = z.infer<typeof balanceSchema>;

/** The response of `GET /credits`. `purchaseUserId` is the wallet's id, which is not a credential. */
export const creditsSchema = z.object({
  purchaseUserId: z.uuid(),
  balance: balanceSchema,
  subscription: subscriptionSchema,
  pendingProOffer: z.boolean(),
  dailyScene: dailySceneSchema.default({dueAt: null, style: null}),
});
export type Credits = z.infer<typeof creditsSchema>;

/** The fields of a scene, or of a scene request, that decide its cost. */
export type PricedJob = {kind: 'image'; quality: Quality} | {kind: 'video' | 'recap'};

export function getJobType(job: PricedJob): JobType {
  return job.kind === 'image' ? job.quality : job.kind;
}

export function isProOfferApplied(job: PricedJob, pendingProOffer: boolean): boolean {
  return pendingProOffer && getJobType(job) === 'pro';
}

export function getCost(job: PricedJob, pendingProOffer: boolean): number {
  return isProOfferApplied(job, pendingProOffer) ? COSTS.standard : COSTS[getJobType(job)];
}

export function getTotalCredits(balance: Balance): number {
  return balance.subscription + balance.pack;
}

/** Returns how many more credits `cost` requires, or 0 if `balance` covers it. */
export function getShortfall(balance: Balance, cost: number): number {
  return Math.max(0, cost - getTotalCredits(balance));
}

/** Divides `cost` between the buckets, subscription credits first. `balance` must cover it. */
export function splitCost(balance: Balance, cost: number): Balance {
  const subscription = Math.min(balance.subscription, cost);
  return {subscription, pack: cost - subscription};
}

/** Returns how many of `subscriptionCredits` exceed the cap. */
export function getCapExcess(subscriptionCredits: number): number {
  return Math.max(0, subscriptionCredits - SUBSCRIPTION_CAP);
}

/** Returns the later of two states, so that merging wallets never renews a used offer. */
export function mergeProOffers(first: ProOfferState, second: ProOfferState): ProOfferState {
  return PRO_OFFER_STATES.indexOf(first) > PRO_OFFER_STATES.indexOf(second) ? first : second;
}
