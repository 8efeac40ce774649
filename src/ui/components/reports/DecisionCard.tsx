import type { ReactNode } from 'react';
import type { Decision } from '../../../domain/reports/decision';
import { isOutdated, type Report } from '../../../domain/reports/report';
import { describeBasis, OUTCOME_LABELS, OUTDATED_DECISION } from '../../../domain/reports/wording';
import { formatDateTime } from '../../../domain/units/clock';
import { useUnit } from '../../hooks/useSession';
import { Card } from '../../primitives/Card';
import { Notice } from '../../primitives/Notice';
import { Summary } from '../../primitives/SettingsRow';
import { Row } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { StampIcon } from '../../theme/icons';
import { OUTCOME_TONES } from '../../theme/looks';

export function DecisionCard({ decision, report }: { decision: Decision; report: Report }): ReactNode {
  const unit = useUnit();
  const isLatest = decision === report.trip.decisions.at(-1);
  return (
    <Card>
      <Row>
        <Summary
          icon={StampIcon}
          tone={isLatest ? OUTCOME_TONES[decision.outcome] : 'muted'}
          title={`${OUTCOME_LABELS[decision.outcome]} by ${decision.decided_by_name}`}
          subtitle={formatDateTime(decision.decided_at) + (isLatest ? '' : ' · earlier decision')}
        />
      </Row>
      {decision.reason && <Text variant="lead">“{decision.reason}”</Text>}
      <Text variant="note" tone="muted">
        {describeBasis(decision, unit)}
      </Text>
      <Notice text={isOutdated(decision, report) && OUTDATED_DECISION} />
    </Card>
  );
}
