import { parse } from 'papaparse';
import { describe, expect, test } from 'vitest';
import { readingsCsv } from '../../src/domain/exports/csv';
import { reportPage } from '../../src/domain/exports/reportPage';
import { traceOf } from '../../src/domain/readings/trace';
import { buildReport } from '../../src/domain/reports/report';
import { minute, plan, reading } from '../support/memoryTracker';

const readings = [
  reading(0, -19.88, { lat: -33.87, lng: 151.21, light_open: false, battery_pct: 87 }),
  reading(10, null, { battery_pct: 86 }),
  reading(20, 8.04),
];

function reportOf(name) {
  const trip = {
    id: 'trip',
    tracker_id: '356938035643809',
    state: 'closed',
    started_at: minute(0),
    closed_at: minute(20),
    arrived_at: null,
    alert_count: 0,
    decisions: [],
    replaced_limits: [],
  };
  return buildReport(
    { ...trip, shipment: plan({ name, origin_label: name, reference: name }) },
    { readings, lines: traceOf(readings, plan()).lines },
    null,
    minute(20),
  );
}

test('the CSV holds every reading unrounded, with numbers as numbers and the zone named', () => {
  expect(readingsCsv(reportOf('Fish, "fresh"')).split('\r\n')).toEqual([
    '\uFEFFrecorded_at,local_time (Europe/Amsterdam),temp_c,temp_f,range,lat,lng,light_open,battery_pct,shipment',
    '2027-01-07T22:00:00.000Z,2027-01-07 23:00:00,-19.88,-3.784,below,-33.87,151.21,false,87,"Fish, ""fresh"" (356938035643809)"',
    '2027-01-07T22:10:00.000Z,2027-01-07 23:10:00,,,,,,,86,"Fish, ""fresh"" (356938035643809)"',
    '2027-01-07T22:20:00.000Z,2027-01-07 23:20:00,8.04,46.472,above,,,,,"Fish, ""fresh"" (356938035643809)"',
  ]);
});

describe.each([
  ['=1+1', "'=1+1", '=1+1'],
  ['@SUM(A1)', "'@SUM(A1)", '@SUM(A1)'],
  ['<b>Ärzte & Söhne</b>', '<b>Ärzte & Söhne</b>', '&lt;b&gt;Ärzte &amp; Söhne&lt;/b&gt;'],
  ['冷蔵ワクチン', '冷蔵ワクチン', '冷蔵ワクチン'],
])('the name %s stays text', (name, inCsv, inPage) => {
  test('in the CSV', () => {
    expect(parse(readingsCsv(reportOf(name)), { header: true }).data[0].shipment).toBe(`${inCsv} (356938035643809)`);
  });

  test('in the PDF’s page', () => {
    const page = reportPage(
      reportOf(name),
      { organisation: name, alerts: [], history: [], historyIsWhole: true, madeAt: minute(30) },
      'C',
    );
    expect(page).toContain(`<h1>${inPage}</h1>`);
    expect(page).not.toContain('<b>');
  });
});
