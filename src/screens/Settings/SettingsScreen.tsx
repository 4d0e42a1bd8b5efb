import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { TitledText } from '@/components/TitledText';
import { STRINGS } from '@/constants/strings';
import { SPACING } from '@/constants/theme';

import { SpeechCard } from './SpeechCard';
import { SwitchSetting } from './SwitchSetting';
import { ThemeCard } from './ThemeCard';
import appConfig from '../../../app.json';

export function SettingsScreen(): ReactNode {
  const strings = STRINGS.settings;
  return (
    <Screen title={STRINGS.tabs.Settings}>
      <ScrollView contentContainerStyle={styles.content}>
        <ThemeCard />
        <SpeechCard />
        <Card>
          <SwitchSetting name="historyEnabled" title={strings.history} body={strings.historyBody} />
        </Card>
        <Card isTinted style={styles.privacyNote}>
          <Icon name="shield-checkmark" size={26} />
          <TitledText title={strings.privacyTitle} body={strings.privacyBody} />
        </Card>
        <AppText isCentered size="caption" color="onSurfaceVariant">
          {strings.version(appConfig.expo.version)}
        </AppText>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.gap, padding: SPACING.screen, paddingTop: SPACING.gap / 2 },
  privacyNote: { flexDirection: 'row', gap: SPACING.gap },
});
