import type { ReactNode } from 'react';
import { formatClock, formatDate, formatDay } from '../../../domain/units/clock';
import type { Millis } from '../../../domain/units/time';
import { useNow } from '../../hooks/useNow';
import { useOffline } from '../../hooks/useSession';
import { Icon } from '../../primitives/Icon';
import { Row } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { WifiOffIcon } from '../../theme/icons';
import { SPACE } from '../../theme/metrics';
import { makeStyles } from '../../theme/useTheme';

export function OfflineBanner({ updatedAt }: { updatedAt: Millis | null }): ReactNode {
  const styles = useStyles();
  const now = useNow();
  if (!useOffline()) return null;
  const day = updatedAt && formatDate(updatedAt) !== formatDate(now) ? ` on ${formatDay(updatedAt)}` : '';
  return (
    <Row role="status" style={styles.strip}>
      <Icon shape={WifiOffIcon} tone="warning" size={14} />
      <Text variant="note" tone="secondary">
        {updatedAt ? `Offline – last updated ${formatClock(updatedAt)}${day}` : 'Offline'}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles((palette) => ({
  strip: { justifyContent: 'center', padding: SPACE.sm, marginBottom: SPACE.md, backgroundColor: palette.raised },
}));
