import { extent, sum } from 'd3-array';
import { scaleLinear, scaleTime, type ScaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import type { Excursion } from '../reports/excursions';
import type { Stretch } from '../reports/figures';
import type { TempRange } from '../shipments/range';
import type { TempSample } from '../trackers/tracker';
import { formatClock, formatDay } from '../units/clock';
import { fromCelsius, type TempUnit } from '../units/temperature';
import { MINUTE } from '../units/time';
import { thinLines, type Line } from './trace';

export interface ChartInput {
  lines: readonly Line[];
  span: Stretch;
  range: TempRange;
  unit: TempUnit;
  excursions: readonly Excursion[];
  width: number;
  height: number;
}

interface Tick {
  position: number;
  label: string;
}

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A temperature chart's geometry, drawn alike by the screen and the PDF. */
export interface ChartLayout {
  plot: Box;
  band: Box;
  excursionMarks: (Box & Pick<Excursion, 'side'>)[];
  linePath: string;
  areaPath: string;
  /** Several readings share each pixel, so a thick line would blot. */
  crowded: boolean;
  /** Readings whose line is too short to see. */
  dots: { x: number; y: number }[];
  timeTicks: Tick[];
  degreeTicks: Tick[];
  x: ScaleLinear<number, number>;
  yOf: (celsius: number) => number;
}

const MARGIN = { left: 36, right: 10, top: 10, bottom: 24 };
const SHORTEST_SPAN = 10 * MINUTE;
const TIME_LABEL_WIDTH = 48;
const NARROWEST_MARK = 2;

export function layoutChart({ lines, span, range, unit, excursions, width, height }: ChartInput): ChartLayout {
  const plot = {
    x: MARGIN.left,
    y: MARGIN.top,
    width: width - MARGIN.left - MARGIN.right,
    height: height - MARGIN.top - MARGIN.bottom,
  };
  const thinned = thinLines(lines, Math.ceil(plot.width / 2));
  const end = Math.max(span.end, span.start + SHORTEST_SPAN, thinned.at(-1)?.at(-1)?.[0] ?? 0);
  const x = scaleLinear([span.start, end], [plot.x, plot.x + plot.width]);

  const shown = [range.temp_min, range.temp_max, ...thinned.flat().map(([, celsius]) => celsius)];
  const [low = 0, high = 0] = extent(shown, (celsius) => fromCelsius(celsius, unit));
  const headroom = (high - low) * 0.12;
  const y = scaleLinear([low - headroom, high + headroom], [plot.y + plot.height, plot.y]);
  const yOf = (celsius: number): number => y(fromCelsius(celsius, unit));

  const across = ([at]: TempSample): number => x(at);
  const up = ([, celsius]: TempSample): number => yOf(celsius);
  const drawLine = line(across, up).digits(1);
  const drawArea = area(across, plot.y + plot.height, up).digits(1);
  const isSpeck = (samples: Line): boolean => x(samples.at(-1)?.[0] ?? 0) - x(samples[0]?.[0] ?? 0) < NARROWEST_MARK;
  return {
    plot,
    band: { ...plot, y: yOf(range.temp_max), height: yOf(range.temp_min) - yOf(range.temp_max) },
    excursionMarks: marksOf(excursions, x, plot),
    linePath: thinned.map((samples) => drawLine(samples)).join(''),
    areaPath: thinned.map((samples) => drawArea(samples)).join(''),
    crowded: sum(lines, (samples) => samples.length) > 3 * plot.width,
    dots: thinned
      .filter(isSpeck)
      .flat()
      .map((sample) => ({ x: across(sample), y: up(sample) })),
    timeTicks: timeTicksOf(x, width),
    degreeTicks: y.ticks(5).map((value) => ({ position: y(value), label: `${String(value).replace('-', '−')}°` })),
    x,
    yOf,
  };
}

/** Marks that touch are joined, so that thousands of excursions are still a few shapes. */
function marksOf(excursions: readonly Excursion[], x: ChartLayout['x'], plot: Box): ChartLayout['excursionMarks'] {
  return (['below', 'above'] as const).flatMap((side) => {
    const marks: ChartLayout['excursionMarks'] = [];
    for (const { start, end } of excursions.filter((excursion) => excursion.side === side)) {
      const right = Math.max(x(end), x(start) + NARROWEST_MARK);
      const last = marks.at(-1);
      if (last && x(start) <= last.x + last.width) last.width = right - last.x;
      else marks.push({ ...plot, side, x: x(start), width: right - x(start) });
    }
    return marks;
  });
}

function timeTicksOf(x: ChartLayout['x'], width: number): Tick[] {
  const room = Math.floor((width - MARGIN.left) / TIME_LABEL_WIDTH);
  const times = scaleTime(x.domain(), x.range())
    .ticks(Math.max(2, room - 1))
    .map(Number);
  return times
    .filter((time, index) => index % Math.ceil(times.length / room) === 0 && x(time) < width - TIME_LABEL_WIDTH / 2.5)
    .map((time) => ({ position: x(time), label: formatClock(time) === '00:00' ? formatDay(time) : formatClock(time) }));
}
