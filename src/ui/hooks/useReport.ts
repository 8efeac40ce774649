import { useMemo } from 'react';
import type { View } from 'react-native';
import { shareCsv, shareImage, sharePdf } from '../../data/device/sharing';
import { firstValue } from '../../data/live/source';
import { alertsOfTrip } from '../../data/services/alerts';
import { history } from '../../data/services/changes';
import { readingsCsv } from '../../domain/exports/csv';
import { exportFileName } from '../../domain/exports/fileName';
import { reportPage } from '../../domain/exports/reportPage';
import { buildReport, type Report } from '../../domain/reports/report';
import type { Trip } from '../../domain/trips/trip';
import type { Loadable } from './useLive';
import { useTowns } from './useMapData';
import { useNow } from './useNow';
import { useOrganisationName } from './useOrganisation';
import { useUnit, useUser } from './useSession';
import { useRecording } from './useTrips';

const MOST_ROWS_IN_PDF = 2_000;

/** Only readings that the server confirms make a report: a verdict from an old copy could pass a spoiled load. */
export function useReport(trip: Trip): Loadable<Report> {
  const { value, confirmed, failure, retry } = useRecording(trip.tracker_id, trip);
  const towns = useTowns();
  const now = useNow();
  const asOf = trip.closed_at ?? now;
  const report = useMemo(
    () =>
      confirmed && value?.readings
        ? buildReport(trip, { readings: value.readings, lines: value.trace.lines }, towns, asOf)
        : undefined,
    [trip, value, confirmed, towns, asOf],
  );
  return { value: report, failure, retry };
}

interface Exports {
  asImage: (view: View) => Promise<void>;
  asPdf: () => Promise<void>;
  asCsv: () => Promise<void>;
}

export function useExports(report: Report): Exports {
  const { member } = useUser();
  const unit = useUnit();
  const organisation = useOrganisationName();
  const { trip } = report;
  return {
    asImage: (view) => shareImage(exportFileName(trip, 'png'), view),
    asCsv: () => shareCsv(exportFileName(trip, 'csv'), readingsCsv(report)),
    asPdf: async () => {
      const [alerts, changes] = await Promise.all([
        firstValue(alertsOfTrip(member, trip.id, MOST_ROWS_IN_PDF).listen),
        firstValue(history(member, trip.id, MOST_ROWS_IN_PDF).listen),
      ]);
      const records = {
        organisation,
        alerts: alerts.items,
        history: changes.items,
        historyIsWhole: !changes.hasMore,
        madeAt: Date.now(),
      };
      await sharePdf(exportFileName(trip, 'pdf'), reportPage(report, records, unit));
    },
  };
}
