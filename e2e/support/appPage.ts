import { setTimeout } from 'node:timers/promises';

import { expect, type Locator, type Page } from '@playwright/test';

const SWIPE_HOLD_MS = 200;

export type TabName = 'Translate' | 'History' | 'Favorites' | 'Settings';

/** The app's controls by role and label, and the steps that several tests share. */
export class AppPage {
  readonly input: Locator;
  readonly output: Locator;
  readonly suggestionChips: Locator;
  readonly searchBox: Locator;
  /** The rows of the visible History or Favorites list, in DOM order. */
  readonly listRows: Locator;

  constructor(readonly page: Page) {
    this.input = page.getByRole('textbox', { name: 'Text to translate' });
    this.output = page.getByTestId('output-text');
    this.suggestionChips = page
      .getByRole('toolbar', { name: 'Word suggestions' })
      .getByRole('button');
    this.searchBox = page.getByRole('searchbox');
    this.listRows = page.getByRole('button').filter({ hasText: /(Hindi|Gujarati) → / });
  }

  getButton(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Starts or restarts the app. Storage persists for the duration of a test. */
  async launchApp(): Promise<void> {
    await this.page.goto('/');
    await expect(this.input).toBeVisible();
  }

  async tapButton(name: string): Promise<void> {
    await this.getButton(name).tap();
  }

  async openTab(name: TabName): Promise<void> {
    await this.page.getByRole('tab', { name }).tap();
    await expect(this.page.getByRole('tab', { name, selected: true })).toBeVisible();
  }

  async selectTheme(name: 'Default' | 'Dark' | 'System'): Promise<void> {
    await this.openTab('Settings');
    await this.page.getByRole('radio', { name }).tap();
    await expect(this.page.getByRole('radio', { name })).toBeChecked();
  }

  async submitText(text: string): Promise<void> {
    await this.input.fill(text);
    await this.tapButton('Translate');
  }

  /** Waits for the result and returns it. */
  async translateText(text: string): Promise<string> {
    await this.submitText(text);
    return this.output.innerText();
  }

  /** Drags `row` to the left, through the DevTools protocol: Playwright has no touch drag. */
  async swipeRow(row: Locator): Promise<void> {
    const { right, top } = await row.evaluate((element) => element.getBoundingClientRect());
    const session = await this.page.context().newCDPSession(this.page);
    for (let distance = 0; distance <= 200; distance += 20) {
      await session.send('Input.dispatchTouchEvent', {
        type: distance === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x: right - 80 - distance, y: top + 60 }],
      });
    }
    // Lifting a moving finger starts a fling, and Chromium then consumes the next tap to stop it.
    await setTimeout(SWIPE_HOLD_MS);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  /** Records Chromium's fake microphone, whose beeps pass the server's silence check. */
  async recordAudio(minSeconds = 3): Promise<void> {
    await this.tapButton('Voice input');
    const getElapsedSeconds = async () =>
      Number(/^0:(\d\d)/.exec(await this.page.getByRole('timer').innerText())?.[1]);
    await expect.poll(getElapsedSeconds).toBeGreaterThanOrEqual(minSeconds);
    await this.tapButton('Stop');
  }
}
