import { expect, jest, test } from '@jest/globals';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import { shareCsv, shareImage, sharePdf } from '../../src/data/device/sharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'file:///tmp/printed' })) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function readSharedFile() {
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  return { uri, mimeType, content: await new File(uri).bytes() };
}

test('shareCsv shares a file with the given name', async () => {
  await shareCsv('trip.csv', 'a,b');
  expect(await readSharedFile()).toEqual({ uri: 'file:///cache/trip.csv', mimeType: 'text/csv', content: 'a,b' });
});

test('sharePdf prints the HTML on A4', async () => {
  await sharePdf('trip.pdf', '<p>Report</p>');
  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ html: '<p>Report</p>', width: 595, height: 842 });
});

test('sharePdf shares the printed file with the given name', async () => {
  new File('file:///tmp/printed').write('%PDF');
  await sharePdf('trip.pdf', '<p>Report</p>');
  expect(await readSharedFile()).toEqual({
    uri: 'file:///cache/trip.pdf',
    mimeType: 'application/pdf',
    content: '%PDF',
  });
});

// captureRef returns a path on iOS and a URI on Android.
test.each(['/tmp/captured', 'file:///tmp/captured'])('shareImage shares the capture at %s', async (captureLocation) => {
  new File('file:///tmp/captured').write('PNG');
  captureRef.mockResolvedValue(captureLocation);
  await shareImage('trip.png', {});
  expect(await readSharedFile()).toEqual({ uri: 'file:///cache/trip.png', mimeType: 'image/png', content: 'PNG' });
});
