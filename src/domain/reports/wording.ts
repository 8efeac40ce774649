import type { Limits } from '../shipments/shipment';
import { describeLimits } from '../shipments/wording';
import { formatDateTime } from '../units/clock';
import { countOf, formatNumber } from '../units/numbers';
import { formatRange, formatTemperature, type TempUnit } from '../units/temperature';
import { formatDuration, MINUTE } from '../units/time';
import type { Decision, Outcome } from './decision';
import type { Figures } from './figures';
import type { LimitEdit, Report } from './report';
import type { Assessment, Verdict } from './verdict';

export const VERDICT_LABELS: Record<Verdict, string> = {
  within_limits: 'Within limits',
  within_allowance: 'Excursion within allowance',
  excursion: 'Excursion',
  incomplete: 'Incomplete data',
};

export const OUTCOME_LABELS: Record<Outcome, string> = {
  released: 'Released',
  quarantined: 'Quarantined',
  rejected: 'Rejected',
};
export const SIDE_LABELS = { above: 'Too warm', below: 'Too cold' };
export const OUTDATED_DECISION = 'The figures have changed since this decision, through late readings or a reopening.';

export function formatMinutes(minutes: number): string {
  return `${formatNumber(minutes, 2)} min`;
}

export function explainVerdict({ verdict, figures }: Assessment, shipment: Limits, unit: TempUnit): string {
  const range = formatRange(shipment, unit);
  const gaps =
    figures.minutes_without_data > 0
      ? `There is no temperature for ${formatMinutes(figures.minutes_without_data)} of the trip.`
      : '';
  if (figures.min_c === null) return 'No temperature was recorded on this trip.';
  if (verdict === 'within_limits') return `Every reading was within ${range}, with no gap of over an hour.`;
  if (figures.excursions === 0) return `${gaps} What was recorded was within ${range}.`;

  const times = figures.excursions > 1 ? ` in ${countOf(figures.excursions, 'excursion')}` : '';
  const extent =
    figures.minutes_out_of_range > 0
      ? `for ${formatMinutes(figures.minutes_out_of_range)}${times}`
      : 'at its first reading';
  const allowance =
    shipment.allowance_min === null
      ? ''
      : `, ${verdict === 'excursion' ? 'beyond' : 'within'} the allowance of ${formatMinutes(shipment.allowance_min)}`;
  const strayed = `The load was outside ${range} ${extent}${allowance}.`;
  return (verdict === 'incomplete' ? `${gaps} ${strayed}` : `${strayed} ${gaps}`).trim();
}

export function describeLimitEdit({ from, to, otherwise }: LimitEdit, unit: TempUnit): string {
  const widened =
    to.temp_min < from.temp_min || to.temp_max > from.temp_max || (to.allowance_min ?? 0) > (from.allowance_min ?? 0);
  const edit = `${from.replaced_by_name} ${widened ? 'widened' : 'narrowed'} the limits on ${formatDateTime(from.replaced_at)}`;
  return `${edit}: ${describeLimits(from, unit)} became ${describeLimits(to, unit)}. By the earlier limits: ${summarise(otherwise)}.`;
}

export function describeBasis(decision: Decision, unit: TempUnit): string {
  const { min_c, max_c, readings, minutes_without_data } = decision.figures;
  const spread =
    min_c === null || max_c === null ? '' : ` from ${formatRange({ temp_min: min_c, temp_max: max_c }, unit)}`;
  return `At the time: ${summarise(decision)}, ${formatMinutes(minutes_without_data)} without data, ${countOf(readings, 'reading')}${spread}.`;
}

function summarise({ verdict, figures }: Assessment): string {
  return `${VERDICT_LABELS[verdict]}, ${formatMinutes(figures.minutes_out_of_range)} out of range`;
}

/** Rounds down. A trip with an excursion never shows 100%, even if that excursion owns no minutes. */
export function formatPercentInRange({ percent_in_range, excursions }: Figures): string | null {
  if (percent_in_range === null) return null;
  const roundedPercent = Math.floor(percent_in_range * 10 + 1e-9) / 10;
  return `${formatNumber(Math.min(roundedPercent, excursions > 0 ? 99.9 : 100), 1)}%`;
}

export interface ShownFigure {
  label: string;
  value: string;
  concern: 'above' | 'below' | 'doubt' | null;
}

/** Every figure of a report, in the order in which screen, image and PDF show them. */
export function shownFigures({ figures, trip }: Report, unit: TempUnit): ShownFigure[] {
  const figure = (
    label: string,
    value: string | null,
    concern: ShownFigure['concern'] | false = null,
  ): ShownFigure => ({ label, value: value ?? 'None', concern: concern || null });
  const degrees = (celsius: number | null): string | null =>
    celsius === null ? null : formatTemperature(celsius, unit);
  const minutes = (
    label: string,
    name: keyof Figures & `minutes_${string}`,
    concern: ShownFigure['concern'],
  ): ShownFigure => figure(label, formatMinutes(figures[name]), figures[name] > 0 && concern);
  const { min_c, max_c } = figures;
  return [
    figure('Minimum', degrees(min_c), min_c !== null && min_c < trip.shipment.temp_min && 'below'),
    figure('Maximum', degrees(max_c), max_c !== null && max_c > trip.shipment.temp_max && 'above'),
    figure('Mean', degrees(figures.mean_c)),
    figure('Mean kinetic', degrees(figures.mkt_c)),
    minutes('Out of range', 'minutes_out_of_range', 'above'),
    minutes('Without data', 'minutes_without_data', 'doubt'),
    minutes('Above range', 'minutes_above', 'above'),
    minutes('Below range', 'minutes_below', 'below'),
    figure('Time in range', formatPercentInRange(figures)),
    figure('Duration', formatDuration(figures.duration_min * MINUTE)),
    figure('Distance', `${formatNumber(figures.distance_km, 2)} km`),
    figure('Readings', formatNumber(figures.readings)),
    figure('Alerts', formatNumber(trip.alert_count)),
    figure('Openings', formatNumber(figures.openings), figures.openings > 0 && 'doubt'),
  ];
}
