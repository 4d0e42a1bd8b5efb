import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { SectionHeading } from '@/components/SectionHeading';
import { LANGUAGES } from '@/constants/languages';
import { PITCH_RANGE, RATE_RANGE } from '@/constants/limits';
import { STRINGS } from '@/constants/strings';
import { SPACING } from '@/constants/theme';
import { usePlayback } from '@/hooks/usePlayback';
import { useLanguagePair } from '@/hooks/useStores';

import { SliderSetting } from './SliderSetting';
import { SwitchSetting } from './SwitchSetting';

export function SpeechCard(): ReactNode {
  const strings = STRINGS.settings;
  const { targetLang } = useLanguagePair();
  const { isSpeaking, togglePlayback } = usePlayback(LANGUAGES[targetLang].voiceSample, targetLang);

  return (
    <Card style={styles.card}>
      <Row canWrap style={styles.header}>
        <SectionHeading>{strings.speech}</SectionHeading>
        <Button
          icon={isSpeaking ? 'stop-circle' : 'play-circle'}
          label={isSpeaking ? STRINGS.common.stop : strings.testVoice}
          onPress={togglePlayback}
        />
      </Row>
      <SliderSetting name="pitch" title={strings.pitch} range={PITCH_RANGE} />
      <SliderSetting name="rate" title={strings.rate} range={RATE_RANGE} unit="×" />
      <Divider bold style={styles.divider} />
      <SwitchSetting name="autoSpeak" title={strings.autoSpeak} body={strings.autoSpeakBody} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0 },
  header: { marginRight: -SPACING.small },
  divider: { marginBottom: SPACING.small },
});
