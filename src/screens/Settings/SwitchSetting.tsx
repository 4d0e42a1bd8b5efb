import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MotionView } from '@/components/MotionView';
import { TitledText } from '@/components/TitledText';
import { Touchable } from '@/components/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import { useSettings } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface Props {
  name: 'autoSpeak' | 'historyEnabled';
  title: string;
  body: string;
}

/** The whole row is the switch, because a platform switch alone is under the 48-point target. */
export function SwitchSetting({ name, title, body }: Props): ReactNode {
  const { colors } = useTheme();
  const isOn = useSettings((state) => state.values[name]);
  const updateSettings = useSettings((state) => state.updateSettings);

  return (
    <Touchable
      role="switch"
      label={title}
      accessibilityHint={body}
      aria-checked={isOn}
      onPress={() => updateSettings({ [name]: !isOn })}
      style={styles.row}
    >
      <TitledText title={title} body={body} />
      <View
        style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.inactiveTrack }]}
      >
        <MotionView
          animate={{ translateX: isOn ? THUMB_TRAVEL : 0 }}
          style={[styles.thumb, { backgroundColor: colors.onAccent }]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.gap },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADII.round,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.round },
});
