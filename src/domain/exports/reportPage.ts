import type { Alert } from '../alerts/alert';
import { ALERT_TITLES, describeAlert } from '../alerts/wording';
import { describeHistory } from '../changes/wording';
import type { Decision } from '../reports/decision';
import { isOutdated, type Report, type TripRecords } from '../reports/report';
import {
  describeBasis,
  describeLimitEdit,
  explainVerdict,
  formatMinutes,
  OUTCOME_LABELS,
  OUTDATED_DECISION,
  shownFigures,
  SIDE_LABELS,
  VERDICT_LABELS,
} from '../reports/wording';
import { describeRoute, tripFacts, type Fact } from '../shipments/wording';
import { formatDateTime, timeZoneName } from '../units/clock';
import { formatNumber } from '../units/numbers';
import { formatTemperature, type TempUnit } from '../units/temperature';
import { MINUTE, type Millis } from '../units/time';
import { exportFileName } from './fileName';
import { html, type Content, type Html } from './html';
import { printChart } from './printChart';
import { PRINT_STYLE } from './printStyle';

const METHOD = [
  'A reading outside the range counts for the time since the reading before it. A value equal to a limit is in range.',
  'A stretch of over 60 minutes with no temperature is time without data.',
  'Mean kinetic temperature uses ΔH/R = 10,000 K, weighted by time, and never clears an excursion.',
  'The verdict describes the record. Only a person decides on a load, and this report is no regulatory certificate.',
].join(' ');

/** The page that phones and browsers print to PDF. */
export function reportPage(report: Report, records: TripRecords, unit: TempUnit): string {
  const { trip, verdict } = report;
  const excursionRows = report.excursions.map(({ side, start, end, peak_c, place }) => [
    html`<span class="${side}">${SIDE_LABELS[side]}</span>`,
    time(start),
    time(end),
    html`<span>${formatMinutes((end - start) / MINUTE)}</span>`,
    html`<span>${formatTemperature(peak_c, unit)}</span>`,
    place ?? 'No position',
  ]);
  const historyRows = describeHistory(records.history, trip.id, unit)
    .reverse()
    .map(({ at, author, title, details }) => [
      time(at),
      author,
      [title, details.map((text) => html`<br /><small>${text}</small>`)],
    ]);
  const alertRows = [...records.alerts].reverse().map((alert) => alertRow(alert, unit));

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${exportFileName(trip, 'pdf')}</title>
        ${PRINT_STYLE}
      </head>
      <body>
        <header><strong>Coldwake trip report</strong><span>${records.organisation}</span></header>
        <h1>${trip.shipment.name}</h1>
        <p class="muted">
          ${describeRoute(trip.shipment)} · Made ${time(records.madeAt)} · Times in ${timeZoneName()} · Temperatures in
          °${unit}
        </p>
        <div class="box ${verdict}">
          <strong>${VERDICT_LABELS[verdict]}</strong>
          <p>${explainVerdict(report, trip.shipment, unit)} ${trip.state === 'open' && 'The trip is still open.'}</p>
          ${report.limitEdits.map((edit) => html`<p class="doubt">${describeLimitEdit(edit, unit)}</p>`)}
        </div>
        <h2>Shipment</h2>
        <dl>${tripFacts(trip, trip.tracker_id, unit).map((fact) => term(fact))}</dl>
        <h2>Figures</h2>
        <dl class="figures">${shownFigures(report, unit).map((figure) => term(figure, figure.concern))}</dl>
        ${report.lines.length > 0 && printChart(report, unit)}
        <h2>Decision</h2>
        ${trip.decisions.length === 0 && html`<p>No decision has been recorded.</p>`}
        ${[...trip.decisions].reverse().map((decision) => decisionBox(decision, report, unit))}
        <h2>Excursions</h2>
        ${table(['Kind', 'Start', 'End', 'Minutes', 'Peak', 'Place of the peak'], excursionRows, true)}
        <h2>Alerts</h2>
        ${table(['Time', 'Alert', 'Value', 'Acknowledged'], alertRows, alertRows.length >= trip.alert_count)}
        <h2>History</h2>
        ${table(['Time', 'Who', 'What'], historyRows, records.historyIsWhole)}
        <div class="method">
          <h2>Method</h2>
          <small>${METHOD}</small>
        </div>
      </body>
    </html>`.markup;
}

function time(at: Millis): Html {
  return html`<time>${formatDateTime(at)}</time>`;
}

function term({ label, value }: Fact, className: string | null = null): Html {
  return html`<div>
    <dt>${label}</dt>
    <dd class="${className}">${value}</dd>
  </div>`;
}

function table(headings: string[], rows: Content[][], isWhole: boolean): Html {
  if (rows.length === 0) return html`<p>None.</p>`;
  return html`${!isWhole && html`<p class="doubt">Only the newest ${formatNumber(rows.length)} are listed.</p>`}
    <table>
      <thead>
        <tr>
          ${headings.map((heading) => html`<th>${heading}</th>`)}
        </tr>
      </thead>
      ${rows.map(
        (cells) =>
          html`<tr>
            ${cells.map((cell) => html`<td>${cell}</td>`)}
          </tr>`,
      )}
    </table>`;
}

function alertRow(alert: Alert, unit: TempUnit): Content[] {
  const { acknowledged_at: at, acknowledged_by_name: name, acknowledged_note: note } = alert;
  const acknowledgement =
    at === null ? 'No' : [html`${name}, ${time(at)}`, note !== null && html`<br /><small>“${note}”</small>`];
  return [
    time(alert.raised_at),
    html`<span>${ALERT_TITLES[alert.type]}</span>`,
    describeAlert(alert, unit),
    acknowledgement,
  ];
}

function decisionBox(decision: Decision, report: Report, unit: TempUnit): Html {
  return html`<div class="box ${decision.outcome}">
    <strong>${OUTCOME_LABELS[decision.outcome]}</strong>
    <p>
      By ${decision.decided_by_name} on
      ${time(decision.decided_at)}${decision.reason !== null && `: “${decision.reason}”`}
    </p>
    <small>${describeBasis(decision, unit)}</small>
    ${isOutdated(decision, report) && html`<p class="doubt">${OUTDATED_DECISION}</p>`}
  </div>`;
}
