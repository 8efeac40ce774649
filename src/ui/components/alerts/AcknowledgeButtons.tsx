import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useChange } from '../../hooks/useChange';
import { useOffline } from '../../hooks/useSession';
import { CONNECT_TO_CHANGE, STILL_WAITING, useTask } from '../../hooks/useTask';
import { Button } from '../../primitives/Button';
import { IconNote } from '../../primitives/Notice';
import { Row } from '../../primitives/Stack';
import { CheckIcon, HourglassIcon, WifiOffIcon } from '../../theme/icons';
import { SPACE } from '../../theme/metrics';

export function AcknowledgeButtons({ alertId, onNote }: { alertId: string; onNote: () => void }): ReactNode {
  const change = useChange();
  const offline = useOffline();
  const { progress, run } = useTask();
  const idle = progress === 'idle';
  return (
    <Row gap="xs" style={styles.row}>
      <IconNote icon={HourglassIcon} text={progress === 'slow' && STILL_WAITING} />
      {idle &&
        (offline ? (
          <IconNote icon={WifiOffIcon} text={CONNECT_TO_CHANGE} />
        ) : (
          <Button variant="ghost" label="Add note" onPress={onNote} style={styles.button} />
        ))}
      <Button
        variant="ghost"
        icon={CheckIcon}
        label="Acknowledge"
        busy={!idle}
        disabled={offline}
        style={styles.button}
        onPress={() => run(() => change({ kind: 'acknowledge', alert_ids: [alertId], note: null }))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', marginTop: -SPACE.sm, marginBottom: -SPACE.md, marginRight: -SPACE.sm },
  button: { paddingHorizontal: SPACE.sm },
});
