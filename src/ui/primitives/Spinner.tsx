import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { Ink } from '../theme/palette';
import { usePalette } from '../theme/useTheme';

export function Spinner({ tone = 'accent', large }: { tone?: Ink; large?: boolean }): ReactNode {
  return <ActivityIndicator aria-label="Loading" color={usePalette()[tone]} size={large ? 'large' : 'small'} />;
}
