import { layoutChart } from '../readings/chart';
import type { Report } from '../reports/report';
import type { TempUnit } from '../units/temperature';
import { html, type Html } from './html';

const SIZE = { width: 690, height: 220 };

export function printChart({ lines, span, trip, excursions }: Report, unit: TempUnit): Html {
  const { plot, band, excursionMarks, linePath, dots, timeTicks, degreeTicks } = layoutChart({
    lines,
    span,
    excursions,
    unit,
    range: trip.shipment,
    ...SIZE,
  });
  const boxes = [...excursionMarks, { ...band, side: 'within' }];
  return html`<svg viewBox="0 0 ${SIZE.width} ${SIZE.height}" role="img" aria-label="Temperature over time">
      ${boxes.map(({ side, x, y, width, height }) => html`<rect class="${side}" x="${x}" y="${y}" width="${width}" height="${height}" />`)}
      ${degreeTicks.map(({ position: y }) => html`<line x1="${plot.x}" x2="${plot.x + plot.width}" y1="${y}" y2="${y}" />`)}
      ${degreeTicks.map(({ position, label }) => html`<text x="${plot.x - 6}" y="${position + 3}" text-anchor="end">${label}</text>`)}
      ${timeTicks.map(({ position, label }) => html`<text x="${position}" y="${SIZE.height - 8}" text-anchor="middle">${label}</text>`)}
      <path d="${linePath}" />
      ${dots.map(({ x, y }) => html`<circle cx="${x}" cy="${y}" r="2.5" />`)}
    </svg>
    <small
      >Green is the allowed range. Red and blue mark time above and below it. The line breaks where there is no
      data.</small
    >`;
}
