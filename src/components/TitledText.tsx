import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

interface Props {
  title: string;
  body: string;
}

/** A title above a caption, which takes the free width of a row. */
export function TitledText({ title, body }: Props): ReactNode {
  return (
    <View style={styles.container}>
      <AppText weight="semibold">{title}</AppText>
      <AppText size="caption" color="onSurfaceVariant">
        {body}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
