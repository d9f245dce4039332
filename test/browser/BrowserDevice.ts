import type { Language } from '@harupum/domain/account';
import { getSignInMethod, sessionSchema } from '@harupum/domain/auth';
import { type Browser, type BrowserContextOptions, type Page, test } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createI18n } from '@/i18n/createI18n';
import type { namespaces } from '@/i18n/resources';
import { createUserIdStorage, createUserStorage } from '@/store/storage/userStorage';
import { FakeKeyValueStore } from '@/test/fakes/FakeKeyValueStore';
import type { RealServer } from '@/test/RealServer';
import { createHttpClient, DEFAULT_LOGIN } from '@/test/testBackend';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Takes keys with their namespace, such as `common:save`. */
export type Translate = TFunction<(keyof typeof namespaces)[]>;

export interface BrowserDeviceOptions {
  /** The user who is already signed in. Without it, the device is signed out. */
  identifier?: string;
  language?: Language;
  /** Grants the location permission and sets the position. */
  geolocation?: BrowserContextOptions['geolocation'];
}

function getPreviewUrl(): string {
  return test.info().project.use.baseURL ?? '';
}

/** Returns the localStorage items of a device on which `identifier` has just signed in. */
async function createSessionItems(
  server: RealServer,
  identifier: string,
): Promise<Map<string, string>> {
  const { body } = await createHttpClient(server).post('/dev/sessions', { identifier });
  const { token, user } = sessionSchema.parse(body);
  const { name, trade } = user.name === '' ? DEFAULT_LOGIN : user;
  const { body: account } = await createHttpClient(server, token).patch('/account', {
    name,
    trade,
  });

  const keyValueStore = new FakeKeyValueStore();
  await createUserStorage(keyValueStore, user.id).lists.writeValue('account', { account });
  await createUserIdStorage(keyValueStore).writeValue(user.id);
  return keyValueStore.items.set('sessionToken', token);
}

/** The preview in its own browser context, connected to `server`. */
export class BrowserDevice {
  private constructor(
    readonly page: Page,
    readonly t: Translate,
    private readonly server: RealServer,
  ) {}

  static async open(
    browser: Browser,
    server: RealServer,
    { identifier, language = 'en', geolocation }: BrowserDeviceOptions,
  ): Promise<BrowserDevice> {
    const items = identifier
      ? await createSessionItems(server, identifier)
      : new Map<string, string>();
    items.set('previewApiUrl', server.url);
    const localStorage = [...items].map(([name, value]) => ({ name, value }));
    const context = await browser.newContext({
      viewport: PHONE_VIEWPORT,
      locale: language,
      timezoneId: 'Asia/Seoul',
      geolocation,
      // A page served by the route in `setOnline` needs local-network-access to reach the API.
      permissions: ['camera', 'local-network-access', ...(geolocation ? ['geolocation'] : [])],
      storageState: { cookies: [], origins: [{ origin: getPreviewUrl(), localStorage }] },
    });
    return new BrowserDevice(await context.newPage(), createI18n(language).t, server);
  }

  /** Signs in through the sign-in screen. A new user arrives at the profile step. */
  async signIn(identifier: string): Promise<void> {
    const { page, t, server } = this;
    const method = getSignInMethod(identifier);
    await page.getByRole('tab', { name: t(`auth:methods.${method}`) }).click();
    await page.getByLabel(t(`auth:identifierLabels.${method}`)).fill(identifier);
    await page.getByRole('button', { name: t('auth:requestCode') }).click();
    const codeInput = page.getByRole('textbox', { name: t('auth:code.label') }).first();
    await codeInput.waitFor();
    await codeInput.fill(await server.readSignInCode(identifier));
    await codeInput.waitFor({ state: 'hidden' });
  }

  /** The preview's own files keep loading offline, as an installed app's would. */
  async setOnline(isOnline: boolean): Promise<void> {
    const context = this.page.context();
    const previewFiles = `${getPreviewUrl()}/**`;
    if (!isOnline) {
      await this.page.waitForFunction(() => document.fonts.status === 'loaded');
      await context.route(previewFiles, async (route) =>
        route.fulfill({ response: await route.fetch() }),
      );
    }
    await context.setOffline(!isOnline);
    if (isOnline) await context.unroute(previewFiles);
  }

  async close(): Promise<void> {
    await this.page.context().unrouteAll({ behavior: 'ignoreErrors' });
    await this.page.context().close();
  }
}
