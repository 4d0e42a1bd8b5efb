import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Row } from '@/components/Row';
import type { NumberRange } from '@/constants/limits';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { useSettings } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

/** The slider counts whole tenths: native accessibility values are integers, and floats drift. */
const STEPS_PER_UNIT = 10;

interface Props {
  name: 'pitch' | 'rate';
  title: string;
  range: NumberRange;
  unit?: string;
}

export function SliderSetting({ name, title, range, unit = '' }: Props): ReactNode {
  const { colors } = useTheme();
  const value = useSettings((state) => state.values[name]);
  const updateSettings = useSettings((state) => state.updateSettings);
  const valueText = value.toFixed(1) + unit;
  const currentStep = Math.round(value * STEPS_PER_UNIT);
  const minStep = range.min * STEPS_PER_UNIT;
  const maxStep = range.max * STEPS_PER_UNIT;

  return (
    <>
      <Row>
        <AppText weight="semibold">{title}</AppText>
        <Badge text={valueText} />
      </Row>
      <Slider
        accessible
        role="slider"
        accessibilityLabel={title}
        accessibilityValue={{ text: valueText }}
        aria-valuemin={minStep}
        aria-valuemax={maxStep}
        aria-valuenow={currentStep}
        aria-valuetext={valueText}
        tapToSeek
        step={1}
        minimumValue={minStep}
        maximumValue={maxStep}
        value={currentStep}
        onValueChange={(step) => updateSettings({ [name]: step / STEPS_PER_UNIT })}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.inactiveTrack}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
    </>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TARGET_SIZE, marginTop: -SPACING.small, marginBottom: -4 },
});
