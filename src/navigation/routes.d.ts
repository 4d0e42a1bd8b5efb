import type { STRINGS } from '@/constants/strings';

export type TabName = keyof typeof STRINGS.tabs;
export type TabParamList = Record<TabName, undefined>;

declare global {
  // React Navigation types `useNavigation` through this interface.
  namespace ReactNavigation {
    interface RootParamList extends TabParamList {}
  }
}
