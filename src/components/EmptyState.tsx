import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { FadeIn } from './FadeIn';
import { Mascot } from './Mascot';

const COMPACT_WINDOW_HEIGHT = 700;

interface Props extends PropsWithChildren {
  title: string;
  body: string;
}

export function EmptyState({ title, body, children }: Props): ReactNode {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <FadeIn style={styles.container}>
      <Mascot size={isCompact ? 72 : 140} />
      <AppText isCentered role="heading" size="heading" weight="bold" style={styles.title}>
        {title}
      </AppText>
      <AppText isCentered size="caption" color="onSurfaceVariant" style={styles.body}>
        {body}
      </AppText>
      {children}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.screen,
  },
  title: { marginTop: SPACING.small },
  body: { marginBottom: SPACING.gap },
});
