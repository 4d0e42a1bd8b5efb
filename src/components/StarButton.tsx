import type { ReactNode } from 'react';

import { STRINGS } from '@/constants/strings';
import { useSettings } from '@/hooks/useStores';

import { Button, type ButtonProps } from './Button';

interface Props extends Pick<ButtonProps, 'onPress' | 'style'> {
  isFavorite: boolean;
}

export function StarButton({ isFavorite, ...props }: Props): ReactNode {
  const isHistoryEnabled = useSettings((state) => state.values.historyEnabled);
  return (
    <Button
      isIconOnly
      icon={isFavorite ? 'star' : 'star-outline'}
      iconColor={isFavorite ? 'accentIcon' : 'onSurfaceVariant'}
      label={isFavorite ? STRINGS.result.unstar : STRINGS.result.star}
      disabled={!isHistoryEnabled}
      {...props}
    />
  );
}
