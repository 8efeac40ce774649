import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import type { Report } from '../../../domain/reports/report';
import { describeLimitEdit, explainVerdict, shownFigures, VERDICT_LABELS } from '../../../domain/reports/wording';
import { describePeriod, describeRoute } from '../../../domain/shipments/wording';
import { timeZoneName } from '../../../domain/units/clock';
import { useUnit } from '../../hooks/useSession';
import { Card } from '../../primitives/Card';
import { IconTile } from '../../primitives/Icon';
import { IconNote, Notice } from '../../primitives/Notice';
import { Column, Row } from '../../primitives/Stack';
import { StatTile } from '../../primitives/StatTile';
import { Text } from '../../primitives/Text';
import { ClockIcon, PencilIcon } from '../../theme/icons';
import { SIDE_TONES, VERDICT_LOOKS } from '../../theme/looks';
import { SPACE } from '../../theme/metrics';
import { makeStyles } from '../../theme/useTheme';
import { TemperatureChart } from '../chart/TemperatureChart';
import { DecisionCard } from './DecisionCard';

const CONCERN_TONES = { ...SIDE_TONES, doubt: 'warning' } as const;

/** The part of a report that is shared as an image. */
export function ReportSummary({ report, ref }: { report: Report; ref: Ref<View> }): ReactNode {
  const styles = useStyles();
  const unit = useUnit();
  const { trip, verdict } = report;
  const { tone, icon } = VERDICT_LOOKS[verdict];
  return (
    <View ref={ref} collapsable={false} style={styles.sheet}>
      <Column gap="xs">
        <Text role="heading" variant="heading">
          {trip.shipment.name}
        </Text>
        <Text variant="small" tone="secondary">
          {[describeRoute(trip.shipment), trip.tracker_id, trip.shipment.reference].filter(Boolean).join(' · ')}
        </Text>
        <Text variant="note" tone="muted">
          {describePeriod(trip)} ({timeZoneName()})
        </Text>
      </Column>
      <Card role="group" aria-label="Verdict" tone={tone}>
        <Row gap="md">
          <IconTile shape={icon} tone={tone} />
          <Text variant="subheading" tone={tone}>
            {VERDICT_LABELS[verdict]}
          </Text>
        </Row>
        <Text variant="lead">{explainVerdict(report, trip.shipment, unit)}</Text>
        <IconNote icon={ClockIcon} text={trip.state === 'open' && 'The trip is still open.'} />
        <IconNote tone="warning" text={trip.deleted && 'This shipment was deleted.'} />
        {report.limitEdits.map((edit, index) => (
          <Notice key={index} icon={PencilIcon} text={describeLimitEdit(edit, unit)} />
        ))}
      </Card>
      {trip.decisions
        .map((decision, index) => <DecisionCard key={index} decision={decision} report={report} />)
        .reverse()}
      {report.lines.length > 0 && (
        <Card style={styles.chart}>
          <TemperatureChart
            lines={report.lines}
            span={report.span}
            range={trip.shipment}
            excursions={report.excursions}
          />
        </Card>
      )}
      <Row wrap align="stretch">
        {shownFigures(report, unit).map(({ label, value, concern }) => (
          <StatTile key={label} label={label} value={value} tone={concern && CONCERN_TONES[concern]} />
        ))}
      </Row>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  sheet: {
    gap: SPACE.md,
    marginHorizontal: -SPACE.gutter,
    marginVertical: -SPACE.sm,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.md,
    backgroundColor: palette.page,
  },
  chart: { height: 270, paddingHorizontal: SPACE.sm, paddingVertical: SPACE.md },
}));
