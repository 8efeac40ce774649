import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseSerialList } from '../../src/domain/rollout/serialList';
import { serialFromLabel } from '../../src/domain/trackers/label';

describe('a label', () => {
  test.each([
    ' abc-12345\n',
    ']C0ABC12345',
    'ＡＢＣ１２３４５',
    'https://track.example/t/ABC12345',
    'HTTPS://TRACK.EXAMPLE/ABC12345/?lang=en',
    'https://track.example/tracking?id=99999999&sn=abc12345',
    'https://track.example/#/device/ABC12345',
    'https://id.example/01/09506000134352/10/LOT77/21/ABC12345?17=271231',
    '(01)09506000134352(21)ABC12345(10)LOT7',
    '010950600013435221ABC12345',
    ']d201095060001343521727123110LOT21\u001d21ABC12345',
    ']C121ABC12345',
  ])('%j holds ABC12345', (label) => {
    expect(serialFromLabel(label)).toBe('ABC12345');
  });

  test.each(['012345678901237', '2100000012'])('%s is a serial, though it starts like a GS1 code', (label) => {
    expect(serialFromLabel(label)).toBe(label);
  });

  test.each([
    '',
    'ABC1234',
    'https://track.example/tracking',
    'https://id.example/01/09506000134352',
    '(01)09506000134352(10)LOT12345',
    'WIFI:S:depot;P:secret12;;',
  ])('%j holds none', (label) => {
    expect(serialFromLabel(label)).toBeNull();
  });

  test('of any content gives a well-formed serial or nothing', () => {
    const pieces = fc.array(
      fc.oneof(
        fc.string({ unit: 'binary' }),
        fc.constantFrom('https://a.b/', '(21)', '\u001d', ']d2', '01', '21', 'ABC12345', '?sn=', '%'),
      ),
    );
    fc.assert(
      fc.property(
        pieces,
        (parts) => void expect(serialFromLabel(parts.join('')) ?? 'NOSERIAL').toMatch(/^[A-Z0-9]{8,20}$/),
      ),
      { numRuns: 2_000 },
    );
  });
});

describe('a pasted list', () => {
  test('gives the same serials with any separator, case, blank lines and repeats', () => {
    const serials = fc.uniqueArray(fc.stringMatching(/^[A-Z]{2}[0-9]{6,12}$/), { minLength: 1, maxLength: 20 });
    const separator = fc.constantFrom(
      '\n',
      '\r\n',
      '\n\n',
      '\t',
      ',',
      '; ',
      ' ',
      '\u00a0',
      '","',
      ' | ',
      ' / ',
      '\n> ',
      '\n• ',
      '\n- ',
    );
    fc.assert(
      fc.property(serials, separator, (list, between) => {
        const pasted = `\uFEFF${[...list, list[0].toLowerCase()].join(between)}\n`;
        expect(parseSerialList(pasted)).toEqual({ serials: list, repeats: 1, problems: [] });
      }),
    );
  });

  test('takes grouped and numbered serials, and names what it skips', () => {
    const { serials, problems } = parseSerialList(
      'Serial number\n1. 70 B3 D5 7E D0 00 12 34\n2) abc-12345.\n3,56938E+14\nHere are 12 trackers\nSHORT1\nABC 12346 ABC 12347',
    );
    expect(serials).toEqual(['70B3D57ED0001234', 'ABC12345']);
    expect(problems.map(({ text }) => text)).toEqual([
      '3,56938E+14',
      'Serial number',
      'Here are 12 trackers',
      'SHORT1',
      'ABC 12346 ABC 12347',
    ]);
    expect(problems[0].reason).toContain('spreadsheet has rounded');
  });

  test('takes nothing from the prose and dates of a mail', () => {
    const mail =
      'Hi Sam,\nSent on 7 Jan 2027\nhere are the 2 new ones\nCW24018831\t2027-01-07\tDock 4 bay 12\nand CW24018832, as promised.\nTel 020 555 0100\n';
    expect(parseSerialList(mail).serials).toEqual(['CW24018831', 'CW24018832']);
  });
});
