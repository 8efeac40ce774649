import { describe, expect, test } from 'vitest';
import { readLog } from '../../dev/replay/readLog';
import { ownFormat } from '../../functions/src/ingest/ownFormat';
import { parseReading, parseTime } from '../../functions/src/ingest/parseReading';
import { thingsStackFormat } from '../../functions/src/ingest/thingsStackFormat';
import { traccarFormat } from '../../functions/src/ingest/traccarFormat';
import { thingsStackUplink, traccarPosition } from '../support/forwarded';

const TEN = Date.UTC(2027, 0, 7, 10);

function translate(format, body, temperature_field = null) {
  const { serial, readings } = format.translate(body);
  const { recorded_at, values } = parseReading(readings({ temperature_field })[0], 0, true, TEN);
  return { serial, recorded_at, ...values };
}

test.each([
  '2027-01-07T10:00:00Z',
  '2027-01-07T10:00',
  '2027-01-07 10:00:00',
  '2027-01-07t11:00:00+0100',
  '20270107T100000z',
  TEN,
  TEN / 1000,
  String(TEN / 1000),
])('the time %s is 10:00 UTC', (time) => {
  expect(parseTime(time)).toBe(TEN);
});

test.each(['07/01/2027 10:00', '2027-02-30T10:00:00Z', '2027-01-07', '10:00', true])('%s is no time', (time) => {
  expect(parseTime(time)).toBeNull();
});

test('numbers may be strings, and a bad position or battery never costs the temperature', () => {
  const { values } = parseReading(
    { temp_c: ' -19,5', lat: 123, lng: '4.48', battery_pct: 3700, light_open: '1' },
    0,
    true,
    TEN,
  );
  expect(values).toEqual({ temp_c: -19.5, lat: null, lng: null, battery_pct: null, light_open: true });
});

test('an opening is kept when temp_c is not a number', () => {
  const { values } = parseReading({ temp_c: 'ERR', light_open: true }, 0, true, TEN);
  expect(values).toMatchObject({ temp_c: null, light_open: true });
});

test('a batch with two different numeric serials is refused', () => {
  const body = { serial: 356938035643809, readings: [{ serial: 356938035643817, temp_c: 25 }] };
  expect(() => ownFormat.translate(body)).toThrow('one tracker');
});

describe('Traccar', () => {
  test('gives the device’s time, the probe’s temperature and the battery in per cent', () => {
    expect(translate(traccarFormat, traccarPosition('356938035643809', TEN, { temp1: 0, deviceTemp: 31 }))).toEqual({
      serial: '356938035643809',
      recorded_at: TEN,
      temp_c: 0,
      lat: 51.92,
      lng: 4.48,
      light_open: null,
      battery_pct: 87,
    });
  });

  test('falls back on deviceTemp, and takes neither volts nor a position without a fix', () => {
    const body = traccarPosition(
      '356938035643809',
      TEN,
      { deviceTemp: 6.5, batteryLevel: undefined },
      { valid: false },
    );
    expect(translate(traccarFormat, body)).toMatchObject({ temp_c: 6.5, lat: null, battery_pct: null });
  });
});

describe('The Things Stack', () => {
  test('gives a nanosecond time, and not the registry’s location', () => {
    expect(
      translate(thingsStackFormat, thingsStackUplink('0004A30B001C0530', TEN + 787, { temperature: 9.5 })),
    ).toEqual({
      serial: '0004A30B001C0530',
      recorded_at: TEN + 787,
      temp_c: 9.5,
      lat: null,
      lng: null,
      light_open: null,
      battery_pct: 42,
    });
  });

  test('finds the temperature where the key says', () => {
    const body = thingsStackUplink('0004A30B001C0530', TEN, { temperature: 21, probe: { TempC_DS: -18 } });
    expect(translate(thingsStackFormat, body, 'probe.TempC_DS').temp_c).toBe(-18);
  });
});

describe('a recorded log', () => {
  test('reads the same as a spreadsheet saves it', () => {
    const saved = 'Logger export\r\n\r\nTemp_C;Recorded_At;lat;lng\r\n"4,5";2027-01-07 10:00;;\r\n;;;\r\n';
    expect(readLog(saved)).toEqual([{ recorded_at: TEN, temp_c: 4.5, lat: null, lng: null }]);
  });

  test('rejects a lat column without a lng column', () => {
    expect(() => readLog('recorded_at,temp_c,lat,lon\n2027-01-07 10:00,4.5,51,4')).toThrow('both lat and lng');
  });

  test('stops at an ambiguous date, and names the line', () => {
    expect(() => readLog('recorded_at,temp_c\n01/02/2027 10:00,4.5')).toThrow('Line 2: recorded_at "01/02/2027 10:00"');
  });
});
