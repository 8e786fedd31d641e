import {expect, type Page} from '@playwright/test';

import type {Balance} from '@veduta/domain/credits';
import type {AppDriver} from '@veduta/test/harness/AppDriver';

export const BUY_LABELS = {pack: 'Buy, €3.99', subscription: 'Subscribe, €5.99 a month'};

/** Opens Credits through the balance chip of the current screen. */
export async function openCredits(app: AppDriver) {
  await app.getButton(/^Balance: /).click();
}

export async function pressPanelButton(app: AppDriver, name: string) {
  await app.panel.getByRole('button', {name, exact: true}).click();
}

export async function pressDialogButton(page: Page, name: string) {
  await page.getByRole('dialog').getByRole('button', {name, exact: true}).click();
}

/** Buys on the Credits screen, and declines the offer to save the recovery code. */
export async function makeFirstPurchase(app: AppDriver, product: keyof typeof BUY_LABELS) {
  await app.getButton(BUY_LABELS[product]).click();
  await pressDialogButton(app.screen.page(), 'Not now');
}

/** Finds a bucket or a line of the history on the Credits screen. */
export async function expectCreditsRow(app: AppDriver, title: string, amount: number | string) {
  await expect(app.screen.getByRole('group', {name: `${title}: ${amount},`})).toBeVisible();
}

export async function expectBuckets(app: AppDriver, expected: Balance) {
  await expectCreditsRow(app, 'Subscription', expected.subscription);
  await expectCreditsRow(app, 'Pack', expected.pack);
}
