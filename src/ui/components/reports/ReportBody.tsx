import { useRef, type ReactNode } from 'react';
import type { View } from 'react-native';
import type { Report } from '../../../domain/reports/report';
import { tripFacts } from '../../../domain/shipments/wording';
import { useExports } from '../../hooks/useReport';
import { useUnit } from '../../hooks/useSession';
import { useTask } from '../../hooks/useTask';
import { Button } from '../../primitives/Button';
import { FactList } from '../../primitives/FactList';
import { Scroll } from '../../primitives/Scroll';
import { Section } from '../../primitives/Section';
import { Row } from '../../primitives/Stack';
import { FileSpreadsheetIcon, FileTextIcon, PictureIcon, StampIcon, type IconShape } from '../../theme/icons';
import { Bar } from '../shell/Screen';
import { ExcursionList } from './ExcursionList';
import { ReportSummary } from './ReportSummary';
import { TripHistory } from './TripHistory';

export function ReportBody({ report, onDecide }: { report: Report; onDecide: (() => void) | undefined }): ReactNode {
  const summary = useRef<View>(null);
  const exports = useExports(report);
  const { trip } = report;
  return (
    <>
      <Scroll>
        <ReportSummary ref={summary} report={report} />
        <ExcursionList excursions={report.excursions} />
        <Section title="Shipment">
          <FactList facts={tripFacts(trip, trip.tracker_id, useUnit())} />
        </Section>
        <TripHistory tripId={trip.id} />
      </Scroll>
      <Bar footer>
        {onDecide && (
          <Button
            icon={StampIcon}
            label={trip.decisions.length > 0 ? 'Decide again' : 'Decide on this load'}
            onPress={onDecide}
          />
        )}
        <Row>
          <ShareButton
            icon={PictureIcon}
            format="Image"
            share={async () => summary.current && exports.asImage(summary.current)}
          />
          <ShareButton icon={FileTextIcon} format="PDF" share={exports.asPdf} />
          <ShareButton icon={FileSpreadsheetIcon} format="CSV" share={exports.asCsv} />
        </Row>
      </Bar>
    </>
  );
}

function ShareButton({
  icon,
  format,
  share,
}: {
  icon: IconShape;
  format: string;
  share: () => Promise<unknown>;
}): ReactNode {
  const { progress, run } = useTask();
  return (
    <Button
      fill
      variant="outlined"
      icon={icon}
      label={format}
      aria-label={`Share as ${format}`}
      busy={progress !== 'idle'}
      onPress={() => run(share)}
    />
  );
}
