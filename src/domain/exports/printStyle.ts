import { Html } from './html';

export const PRINT_STYLE = new Html(`<style>
  @page { size: A4; margin: 16mm 14mm; @bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt sans-serif; color: #566579; } }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; font: 9.5pt/1.4 -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif; color: #0f172a; font-variant-numeric: tabular-nums; overflow-wrap: anywhere; }
  header { display: flex; justify-content: space-between; gap: 12pt; padding-bottom: 6pt; border-bottom: 2pt solid #0d6b63; }
  header strong, h2 { color: #0d6b63; }
  h1 { margin: 12pt 0 0; font-size: 19pt; line-height: 1.2; }
  h2 { margin: 14pt 0 5pt; font-size: 8.5pt; letter-spacing: 0.6pt; text-transform: uppercase; break-after: avoid; }
  p { margin: 2pt 0; }
  small, dt, th, .muted { color: #566579; }
  .box { margin-top: 8pt; padding: 8pt 11pt; border-left: 3pt solid; border-radius: 4pt; background: #f1f5f9; break-inside: avoid; }
  .box p { color: #0f172a; }
  .box > strong { font-size: 14pt; }
  .within_limits, .released { color: #166534; }
  .within_allowance, .incomplete, .quarantined, .doubt, .box .doubt { color: #92400e; }
  .excursion, .rejected, .above { color: #b91c1c; }
  .below { color: #1d4ed8; }
  dl { display: grid; grid-template-columns: repeat(3, 1fr); gap: 5pt 10pt; margin: 0; break-inside: avoid; }
  dt { font-size: 7.5pt; }
  dd { margin: 0; }
  .figures { grid-template-columns: repeat(5, 1fr); }
  .figures dd { font-size: 12pt; font-weight: 700; }
  table { width: 100%; border-collapse: collapse; font-size: 8.5pt; }
  th, td { padding: 3pt 8pt 3pt 0; border-bottom: 0.5pt solid #cbd5e1; text-align: left; vertical-align: top; }
  th { font-size: 7.5pt; white-space: nowrap; }
  tr, svg, .method { break-inside: avoid; }
  time, td > span { white-space: nowrap; }
  svg { display: block; width: 100%; margin-top: 8pt; }
  svg text { font-size: 10px; fill: #566579; }
  svg line { stroke: #cbd5e1; stroke-dasharray: 3 4; }
  svg rect { fill: currentColor; opacity: 0.14; }
  svg rect.within { fill: #deebe3; opacity: 1; }
  svg path { fill: none; stroke: #0d6b63; stroke-width: 1.4; stroke-linejoin: round; }
  svg circle { fill: #0d6b63; }
</style>`);
