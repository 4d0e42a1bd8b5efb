import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';

import { AppText } from './AppText';

export function SectionHeading(props: Pick<TextProps, 'style'> & { children: string }): ReactNode {
  return (
    <AppText role="heading" size="caption" weight="semibold" color="onSurfaceVariant" {...props} />
  );
}
