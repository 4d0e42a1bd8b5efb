import { AxeBuilder } from '@axe-core/playwright';

import type { AppPage } from './support/appPage';
import { expect, test } from './support/fixtures';

async function openListWithFavorite(app: AppPage, tabName: 'History' | 'Favorites'): Promise<void> {
  await app.translateText('पानी');
  await app.tapButton('Add to favorites');
  await app.openTab(tabName);
  await expect(app.listRows).toHaveCount(1);
}

/** Each function starts on the empty Translate screen. */
const SCREENS: Record<string, (app: AppPage) => Promise<unknown>> = {
  'empty Translate': (app) => expect(app.input).toBeEmpty(),
  'Translate with a result': (app) => app.translateText('आप कैसे हैं?'),
  async 'Translate with suggestions'(app) {
    await app.tapButton('Swap languages');
    await app.input.pressSequentially('नमस ');
    await expect(app.suggestionChips.first()).toBeVisible();
  },
  async 'Translate with an error'(app) {
    await app.submitText('Where is the nearest railway station?');
    await expect(app.page.getByRole('alert')).toBeVisible();
  },
  async 'Listening sheet'(app) {
    await app.tapButton('Voice input');
    await expect(app.getButton('Stop')).toBeEnabled();
  },
  History: (app) => openListWithFavorite(app, 'History'),
  async 'Clear all dialog'(app) {
    await openListWithFavorite(app, 'History');
    await app.tapButton('Clear all');
    await expect(app.getButton('Clear history')).toBeVisible();
  },
  Favorites: (app) => openListWithFavorite(app, 'Favorites'),
  Settings: (app) => app.openTab('Settings'),
};

// Contrast is lower during a fade.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const theme of ['Default', 'Dark'] as const) {
  for (const [screenName, openScreen] of Object.entries(SCREENS)) {
    test(`${screenName} has no axe violation in the ${theme} theme`, async ({ app, page }) => {
      await app.selectTheme(theme);
      await app.openTab('Translate');
      await openScreen(app);

      const { violations } = await new AxeBuilder({ page })
        // A phone detaches the screens of inactive tabs. The browser keeps them behind the active one.
        .exclude('[aria-hidden="true"]:has(main)')
        // Native headings have no level.
        .disableRules('page-has-heading-one')
        .analyze();

      const descriptions = violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
      );
      expect(descriptions).toEqual([]);
    });
  }
}
