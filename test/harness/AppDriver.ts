import {expect, type Page} from '@playwright/test';

import {DEVICE_TOKEN_KEY} from '@veduta/dev/browser/storageKeys';
import type {PainterMode} from '@veduta/dev/painterMode';

/** The server's own limit for a job. */
export const JOB_TIMEOUT_MS = 180_000;

/** The steps that many browser tests share. */
export class AppDriver {
  /** The phone's screen. Dialogs are outside it: use `page.getByRole('dialog')`. */
  readonly screen;
  readonly panel;

  constructor(
    readonly page: Page,
    private readonly apiUrl: string,
  ) {
    this.screen = page.locator('#root');
    this.panel = page.getByRole('complementary', {name: 'Dev panel'});
  }

  getButton(name: string | RegExp) {
    return this.screen.getByRole('button', {name, exact: true});
  }

  /** Opens a fresh install and allows location, which is in Paris unless the test sets `geolocation`. */
  async completeOnboarding() {
    await this.page.goto('/');
    await this.getButton('Continue').click();
    await expect(this.screen.getByRole('tablist')).toBeVisible();
  }

  async openTab(name: string) {
    await this.screen.getByRole('tab', {name}).click();
  }

  /** Saves and selects the first search result for `name`, starting from Weather. */
  async addCity(name: string) {
    await this.getButton(/, change city$/).click();
    await this.screen.getByRole('searchbox').fill(name);
    await this.getButton(new RegExp(`^${name}, `))
      .first()
      .click();
    await expect(this.getButton(`${name}, change city`)).toBeVisible();
  }

  /** Sends a request as the app's device, and returns the response body. */
  async sendRequest(method: string, path: string, data?: object) {
    const token = await this.page.evaluate(key => localStorage.getItem(key), DEVICE_TOKEN_KEY);
    const response = await this.page.request.fetch(this.apiUrl + path, {method, data, headers: {Authorization: `Bearer ${token}`}, failOnStatusCode: true});
    return response.status() === 204 ? null : response.json();
  }

  /** Reloads the app, so that it reads the new balance. */
  async addPackCredits(count: number) {
    await this.sendRequest('POST', '/dev/credits', {pack: count});
    await this.page.reload();
  }

  /** Adds a device without an app to the app's wallet. */
  async addOtherDevice() {
    const data = await this.sendRequest('POST', '/credits/recovery-code', {});
    const {token} = await (await this.page.request.post(`${this.apiUrl}/devices`)).json();
    await this.page.request.post(`${this.apiUrl}/purchases/restore`, {data, headers: {Authorization: `Bearer ${token}`}, failOnStatusCode: true});
  }

  async setPainterMode(mode: PainterMode) {
    await this.page.request.put(`${this.apiUrl}/dev/painter`, {data: {mode}, failOnStatusCode: true});
  }

  async expectBalance(creditCount: number) {
    await expect(this.getButton(new RegExp(`^Balance: ${creditCount} credit`))).toBeVisible();
  }

  /** Waits until a job's progress screen has given way to Scene detail. */
  async waitForScene() {
    await expect(this.getButton('Full screen')).toBeVisible({timeout: JOB_TIMEOUT_MS});
  }

  async generateScene() {
    await this.openTab('Create');
    await this.getButton(/^Generate, \d credit/).click();
    await this.waitForScene();
  }
}
