import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconMessage } from './IconMessage';

export type DialogAction = Pick<ButtonProps, 'label' | 'onPress'>;

interface Props {
  icon: IconName;
  title: string;
  body: string;
  /** The first action is the main one. */
  actions: DialogAction[];
  dismissLabel: string;
  onDismiss: () => void;
}

export function AppDialog({ actions, dismissLabel, onDismiss, ...message }: Props): ReactNode {
  const { colors } = useTheme();
  // A native modal keeps a screen reader's focus inside the dialog, which a portal does not.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={message.title}
      onRequestClose={onDismiss}
    >
      <Dialog
        visible
        onDismiss={onDismiss}
        style={[styles.dialog, { backgroundColor: colors.surface }]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <IconMessage {...message} />
          <View style={styles.actions}>
            {actions.map((action, index) => (
              <Button
                key={action.label}
                isLarge
                variant={index === 0 ? 'filled' : 'outlined'}
                {...action}
              />
            ))}
            <Button label={dismissLabel} onPress={onDismiss} />
          </View>
        </ScrollView>
      </Dialog>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '90%', borderRadius: RADII.sheet },
  content: { gap: 20, paddingHorizontal: 20, paddingBottom: SPACING.gap },
  actions: { gap: SPACING.small },
});
