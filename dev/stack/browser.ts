import { chromium, type BrowserContextOptions, type LaunchOptions, type Locator, type Page } from '@playwright/test';
import { MINUTE } from '../../src/domain/units/time';
import { DEV_PASSWORD } from '../seed/logins';
import { originOf, type StackAddress } from './addresses';
import { findChromium } from './prerequisites';

export const PHONE_SIZE = { width: 390, height: 844 };

/** The installed Chromium, unable to reach anything but this machine. */
export function chromiumOptions(...args: string[]): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1', ...args],
  };
}

type Name = string | RegExp;

/** The app as a user meets it. Where a sheet lies over a screen, the last match is the one on top. */
export class AppDriver {
  constructor(readonly page: Page) {}

  find(role: Parameters<Page['getByRole']>[0], name: Name): Locator {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  text(text: Name): Locator {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true })
      .last();
  }

  tap(name: Name): Promise<void> {
    return this.find('button', name).click();
  }

  tab(name: string): Promise<void> {
    return this.find('tab', new RegExp(`^${name}`)).click();
  }

  async fill(values: Record<string, string>): Promise<void> {
    for (const [label, value] of Object.entries(values)) await this.find('textbox', label).fill(value);
  }

  /** A tracker's row in the list. */
  row(serial: string): Locator {
    return this.page.getByRole('button').filter({ has: this.page.getByText(serial, { exact: true }) });
  }

  async signIn(userId: string, password = DEV_PASSWORD): Promise<void> {
    await this.page.goto('/sign-in');
    await this.fill({ 'User ID': userId, Password: password });
    await this.tap('Sign in');
    await this.page.waitForURL((url) => url.pathname !== '/sign-in');
  }
}

/** Runs `callback` against the app that `stack` serves, in a new phone-sized Chromium that is closed afterwards. */
export async function runInBrowser<Result>(
  stack: StackAddress,
  options: BrowserContextOptions,
  callback: (app: AppDriver) => Promise<Result>,
): Promise<Result> {
  const browser = await chromium.launch(chromiumOptions());
  try {
    const page = await browser.newPage({ baseURL: originOf(stack, 'app'), viewport: PHONE_SIZE, ...options });
    page.setDefaultTimeout(2 * MINUTE);
    return await callback(new AppDriver(page));
  } finally {
    await browser.close();
  }
}
