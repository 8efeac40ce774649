import { readFileSync } from 'node:fs';
import { range } from 'd3-array';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { Towns } from '../../src/domain/geography/towns';
import { boundsAround, centreOf, splitAtAntimeridian } from '../../src/domain/geography/viewport';
import { layoutChart } from '../../src/domain/readings/chart';
import { traceOf } from '../../src/domain/readings/trace';
import { tripFigures } from '../../src/domain/reports/figures';
import { minute, plan, reading } from '../support/memoryTracker';

function chartOf(readings) {
  const span = { start: minute(0), end: readings.at(-1).recorded_at };
  return layoutChart({
    lines: traceOf(readings, plan()).lines,
    span,
    range: plan(),
    unit: 'C',
    excursions: [],
    width: 350,
    height: 220,
  });
}

describe('the graph', () => {
  test('draws one spike among 5,000 readings, from a few hundred points', () => {
    const chart = chartOf(range(5_001).map((at) => reading(at, at === 3_333 ? 12 : 5)));
    const heights = [...chart.linePath.matchAll(/,([\d.]+)/g)].map((match) => Number(match[1]));
    expect(heights.length).toBeLessThan(400);
    expect(Math.min(...heights)).toBeCloseTo(chart.yOf(12), 0);
    expect(chart.yOf(12)).toBeGreaterThan(chart.plot.y);
  });

  test('breaks at a gap, and shows the lone point', () => {
    const chart = chartOf([reading(0, 5), reading(10, 5), reading(360, 6)]);
    expect(chart.linePath.match(/M/g)).toHaveLength(2);
    expect(chart.dots).toEqual([{ x: chart.x(minute(360)), y: chart.yOf(6) }]);
  });
});

describe('the map', () => {
  test('from 179.9° to −179.9° is 22.24 km: a short line, centred on 180°', () => {
    const readings = [reading(0, 5, { lat: 0, lng: 179.9 }), reading(10, 5, { lat: 0, lng: -179.9 })];
    const [{ points }] = traceOf(readings, plan()).route;
    const bounds = boundsAround(points, 0.1);
    expect(
      tripFigures({ started_at: minute(0), closed_at: null, shipment: plan() }, readings, minute(10)).distance_km,
    ).toBeCloseTo(22.24, 2);
    expect(points[1].lng - points[0].lng).toBeCloseTo(0.2);
    expect(Math.abs(centreOf(bounds).lng)).toBeCloseTo(180);
    expect(bounds.east - bounds.west).toBeLessThan(1);
    expect(splitAtAntimeridian(points).map((part) => part.map(({ lng }) => lng.toFixed(1)))).toEqual([
      ['179.9', '180.0'],
      ['-180.0', '-179.9'],
    ]);
  });

  test('colours a leg by the excursion on it, even one measured without a position', () => {
    const at = (lat) => ({ lat, lng: 8 });
    const readings = [
      reading(0, 5, at(50)),
      reading(10, 5, at(51)),
      reading(15, 9),
      reading(20, 5, at(52)),
      reading(30, 1, at(53)),
      reading(40, 5, at(54)),
    ];
    expect(
      traceOf(readings, plan()).route.map(({ side, points }) => `${side} ${points.map(({ lat }) => lat)}`),
    ).toEqual(['within 50,51', 'above 51,52', 'below 52,53', 'within 53,54']);
  });

  test('names towns on land, at sea and across the antimeridian', () => {
    const towns = new Towns(JSON.parse(strFromU8(unzipSync(readFileSync('assets/map/towns.zip'))['towns.json'])));
    expect(towns.describe({ lat: 51.92, lng: 4.48 })).toBe('Near Rotterdam, NL');
    expect(towns.describe({ lat: 50, lng: 200 })).toMatch(/^[\d,]+ km from Kodiak, US$/);
    const labels = towns.labelsIn({ west: 170, east: 195, south: -25, north: -8, width: 700, height: 500 }, []);
    expect(labels.map(({ name }) => name)).toEqual(expect.arrayContaining(['Suva', 'Apia']));
  });
});
