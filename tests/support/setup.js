// Replaces native modules only: every test runs the app's own services.

require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-safe-area-context', () => ({
  ...require('react-native-safe-area-context/jest/mock').default,
  useSafeAreaInsets: () => require('./device').SAFE_AREA_INSETS,
}));
// Gesture Handler calls getUIRuntimeHolder, which throws in the non-native Worklets build.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));

jest.mock('@react-native-community/netinfo', () => require('./nativeModules').netInfo);
jest.mock('expo-audio', () => require('./nativeModules').audio);
jest.mock('expo-clipboard', () => require('./nativeModules').clipboard);
jest.mock('expo-file-system', () => require('./nativeModules').fileSystem);
jest.mock('expo-keep-awake', () => require('./nativeModules').keepAwake);
jest.mock('expo-speech', () => require('./nativeModules').speech);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Light: 'light' },
  impactAsync: jest.fn(async () => {}),
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

beforeEach(async () => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
  jest.clearAllMocks();
  jest.spyOn(require('react-native').Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  require('react-native').TextInput.prototype.isFocused = () =>
    require('./device').device.isInputFocused;
  require('./device').resetDevice();
  require('./nativeModules').resetRecorder();
  require('./nativeModules').nativeEvents.removeAllListeners();
  await require('@react-native-async-storage/async-storage').clear();
});
