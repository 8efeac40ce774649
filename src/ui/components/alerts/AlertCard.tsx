import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Alert } from '../../../domain/alerts/alert';
import { ALERT_TITLES, describeAlert } from '../../../domain/alerts/wording';
import { formatMoment } from '../../../domain/units/clock';
import { useNow } from '../../hooks/useNow';
import { useHasRole, useUnit } from '../../hooks/useSession';
import { Card } from '../../primitives/Card';
import { IconTile } from '../../primitives/Icon';
import { IconNote } from '../../primitives/Notice';
import { Column, Row } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { Touchable } from '../../primitives/Touchable';
import { CheckIcon } from '../../theme/icons';
import { ALERT_LOOKS } from '../../theme/looks';
import { SPACE } from '../../theme/metrics';
import { AcknowledgeButtons } from './AcknowledgeButtons';

interface Props {
  alert: Alert;
  onNote: () => void;
  /** Missing on the trip's own screen, which names the shipment already. */
  onPress?: () => void;
}

export function AlertCard({ alert, onNote, onPress }: Props): ReactNode {
  const unit = useUnit();
  const now = useNow();
  const canAcknowledge = useHasRole('operator');
  const { tone, icon } = ALERT_LOOKS[alert.type];
  const { acknowledged_at, acknowledged_note: note } = alert;

  const summary = (
    <Row gap="md" align="flex-start">
      <IconTile shape={icon} tone={tone} />
      <Column fill style={styles.lines}>
        <Row spread>
          <Text variant="strong">{ALERT_TITLES[alert.type]}</Text>
          <Text variant="note" tone="secondary">
            {formatMoment(alert.raised_at, now)}
          </Text>
        </Row>
        <Text variant="small">{describeAlert(alert, unit)}</Text>
        {onPress && (
          <Text variant="note" tone="secondary" numberOfLines={2}>
            {alert.tracker_id} · {alert.shipment_name}
          </Text>
        )}
      </Column>
    </Row>
  );
  return (
    <Card tone={acknowledged_at === null ? tone : null}>
      {onPress ? <Touchable onPress={onPress}>{summary}</Touchable> : summary}
      {acknowledged_at !== null && (
        <View style={styles.indented}>
          <IconNote
            icon={CheckIcon}
            tone="muted"
            text={`Acknowledged by ${alert.acknowledged_by_name}, ${formatMoment(acknowledged_at, now)}${note ? `: “${note}”` : ''}`}
          />
        </View>
      )}
      {acknowledged_at === null && canAcknowledge && (
        <AcknowledgeButtons key={alert.id} alertId={alert.id} onNote={onNote} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ lines: { gap: 2 }, indented: { marginLeft: 40 + SPACE.md } });
