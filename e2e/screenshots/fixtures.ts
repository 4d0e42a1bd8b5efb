import { type Page, test as base } from '@playwright/test';

import type { FakeApi, FakeBehavior } from '../../dev/fakeApi';
import { PROJECT_DIRECTORY } from '../../scripts/lib/environment.mjs';
import type { Settings } from '../../src/domain/settings';
import type { Translation } from '../../src/domain/translation';
import { AppPage } from '../support/appPage';

/** Longer than every animation. */
const SETTLE_DELAY_MS = 600;

declare global {
  var fakeApi: FakeApi;
}

export interface DisplayOptions {
  theme: Settings['theme'];
  safeArea: { top: number; bottom: number };
  fontScale: number;
}

interface LaunchOptions {
  settings?: Partial<Settings>;
  records?: Translation[];
  behavior?: FakeBehavior;
  voices?: string;
}

/** Drives the preview on the fake API. */
export class Preview extends AppPage {
  constructor(
    page: Page,
    private readonly display: DisplayOptions,
  ) {
    super(page);
  }

  override async launchApp({
    settings,
    records = [],
    behavior = {},
    voices = 'hi,gu',
  }: LaunchOptions = {}) {
    const { theme, safeArea, fontScale } = this.display;
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeArea });
    await this.page.addInitScript(seedStorage, { settings: { theme, ...settings }, records });
    await this.page.goto(`/?api=fake&voices=${voices}`);
    await this.page.getByRole('tablist').waitFor();
    await this.page.evaluate((value) => fakeApi.setBehavior(value), behavior);
    await this.page.evaluate(scaleFonts, fontScale);
  }

  async typeText(text: string) {
    await this.input.pressSequentially(text);
  }
}

function seedStorage({ settings, records }: { settings: object; records: Translation[] }) {
  localStorage.setItem('settings', JSON.stringify(settings));
  for (const record of records) {
    localStorage.setItem(`translation:${record.id}`, JSON.stringify({ version: 1, record }));
  }
}

/** Imitates a phone's font scale, which a browser lacks. Icons have inline sizes and keep them. */
function scaleFonts(fontScale: number) {
  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
  for (const { style } of rules.filter((rule) => rule instanceof CSSStyleRule)) {
    for (const property of ['font-size', 'line-height']) {
      const value = style.getPropertyValue(property);
      if (value.endsWith('px')) style.setProperty(property, `${parseFloat(value) * fontScale}px`);
    }
  }
}

const test = base.extend<DisplayOptions>({
  theme: ['default', { option: true }],
  safeArea: [{ top: 0, bottom: 0 }, { option: true }],
  fontScale: [1, { option: true }],
});

/** Declares a test that reaches a state, checks that it shows `expectedText`, and saves its image. */
export function captureState(
  name: string,
  expectedText: string,
  reachState: (preview: Preview) => Promise<void>,
) {
  test(name, async ({ page, theme, safeArea, fontScale }, { project }) => {
    await reachState(new Preview(page, { theme, safeArea, fontScale }));
    const matches = page.getByText(expectedText).or(page.getByLabel(expectedText));
    await test.expect(matches.last()).toBeVisible();
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: `${PROJECT_DIRECTORY}/screenshots/${project.name}/${name}.png` });
  });
}
