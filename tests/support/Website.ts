import { randomInt } from 'node:crypto';

import type { Page } from '@playwright/test';

import { API_URL } from './environment';

/** The website and its staff view, in one browser tab. */
export class Website {
  constructor(readonly page: Page) {}

  async openPage(path: string) {
    await this.page.goto(API_URL + path);
  }

  async fillFields(valueByLabel: Record<string, string>) {
    for (const [label, value] of Object.entries(valueByLabel)) {
      await this.page.getByLabel(label).fill(value);
    }
  }

  async clickButton(name: string) {
    await this.page.getByRole('button', { name }).click();
    await this.page.waitForLoadState();
  }

  async clickLink(name: string) {
    await this.page.getByRole('link', { name }).click();
    await this.page.waitForLoadState();
  }

  /** Each form is sent from its own IPv6 prefix, so that tests do not share a rate limit. */
  private async openShopForm(path: string) {
    const clientAddress = `2001:db8:${randomInt(10_000)}:${randomInt(10_000)}::1`;
    await this.page.route(API_URL + path, (route, request) =>
      route.continue({ headers: { ...request.headers(), 'X-Forwarded-For': clientAddress } }),
    );
    await this.openPage(path);
  }

  async suggestShop(name: string) {
    await this.openShopForm('/shops/suggest');
    await this.fillFields({ 'Shop name': name, 'Street and town': 'Musterweg 1, Berlin' });
    await this.page.getByLabel('Country').selectOption('Germany');
    await this.clickButton('Send suggestion');
  }

  async correctShop(shopId: string, valueByLabel: Record<string, string>) {
    await this.openShopForm(`/shops/${shopId}/correct`);
    await this.fillFields(valueByLabel);
    await this.clickButton('Send correction');
  }

  async signInAsStaff() {
    await this.openPage('/admin');
    await this.fillFields({ Email: 'staff@example.com', Password: 'tinlet-staff-test' });
    await this.clickButton('Sign in');
  }
}
