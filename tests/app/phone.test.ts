import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import * as SplashScreen from 'expo-splash-screen';
import { AccessibilityInfo, Keyboard, ScrollView, StyleSheet } from 'react-native';

import {
  createDeferredResponse,
  getButton,
  launchApp,
  launchWithResult,
  openTab,
  pressButton,
  queryRows,
  translateText,
  typeText,
} from '../support/app';
import { SAFE_AREA_INSETS } from '../support/device';
import { createRecord, createRecords } from '../support/records';

describe('launch', () => {
  test('the splash screen stays until the stored theme is known', async () => {
    const storedSettings = createDeferredResponse<string>();
    jest.mocked(AsyncStorage.getItem).mockReturnValueOnce(storedSettings.promise);
    await launchApp();
    expect(screen.queryByTestId('screen')).toBeNull();
    expect(SplashScreen.hide).not.toHaveBeenCalled();

    await storedSettings.resolve('{"theme":"dark"}');

    expect(screen.getByTestId('screen')).toHaveStyle({ backgroundColor: '#151718' });
    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  test('Restart recovers from a rendering error and keeps History', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const api = await launchApp({ records: createRecords(1) });
    api.translateText.mockResolvedValueOnce(null as never);
    await translateText();

    await pressButton('Restart Mitthu');

    await openTab('History');
    expect(queryRows()).toHaveLength(1);
  });
});

describe('layout', () => {
  test('content stays clear of the status bar and the home indicator', async () => {
    await launchApp();
    expect(screen.getByTestId('screen')).toHaveStyle({ paddingTop: SAFE_AREA_INSETS.top });
    expect(screen.getByTestId('tab-bar')).toHaveStyle({ paddingBottom: SAFE_AREA_INSETS.bottom });
  });

  test('the chips and Translate are inside the area that avoids the keyboard', async () => {
    await launchApp({ settings: { direction: 'gu-hi' } });
    await typeText('पानि ');
    const area = screen.getByTestId('keyboard-avoiding-area');
    expect(area).toContainElement(getButton('પાણી'));
    expect(area).toContainElement(getButton('Translate'));
  });

  test('Translate dismisses the keyboard', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await launchWithResult();
    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test.each([
    ['fits below the input', 100, 0],
    ['ends below the viewport', 200, 78],
    ['is taller than the viewport', 3000, 262],
  ])('a result that %s is scrolled into view', async (_, height, expectedOffset) => {
    await launchWithResult();
    await fireEvent(screen.getByTestId('translate-scroll-view'), 'layout', {
      nativeEvent: { layout: { height: 400 } },
    });
    await fireEvent(screen.getByTestId('output-card'), 'layout', {
      nativeEvent: { layout: { y: 270, height } },
    });
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
      y: expectedOffset,
      animated: true,
    });
  });
});

describe('controls', () => {
  test.each(['Translate', 'History', 'Favorites', 'Settings'])(
    'each control in %s has a label and a 48-point target',
    async (tabName) => {
      await launchWithResult({ records: [createRecord({ isFavorite: true })] });
      await openTab(tabName);

      for (const control of screen.getAllByRole(/^(button|tab|radio|switch)$/)) {
        const { minWidth, minHeight } = StyleSheet.flatten(control.props.style);
        expect(control).toHaveAccessibleName();
        expect(Math.min(minWidth, minHeight)).toBeGreaterThanOrEqual(48);
      }
    },
  );

  test('a tap gives light haptic feedback', async () => {
    await launchApp();
    await pressButton('Swap languages');
    expect(Haptics.impactAsync).toHaveBeenCalledWith('light');
  });

  test('a result is announced to screen readers', async () => {
    await launchWithResult();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Gujarati translation ready',
    );
  });
});
