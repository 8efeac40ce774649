import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

// iOS takes the page's size and margins from here, not from the style sheet.
const A4_IN_POINTS = { width: 595, height: 842, margins: { top: 45, bottom: 45, left: 40, right: 40 } };

function share(name: string, content: string | Uint8Array, mimeType: string, UTI: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  return shareAsync(file.uri, { mimeType, UTI });
}

export function shareCsv(name: string, csv: string): Promise<void> {
  return share(name, csv, 'text/csv', 'public.comma-separated-values-text');
}

export async function sharePdf(name: string, page: string): Promise<void> {
  const { uri } = await printToFileAsync({ html: page, ...A4_IN_POINTS });
  await share(name, await new File(uri).bytes(), 'application/pdf', 'com.adobe.pdf');
}

export async function shareImage(name: string, view: View): Promise<void> {
  const path = await captureRef(view, { format: 'png' });
  // iOS gives a bare path, and Android an address.
  await share(name, await new File(path.replace(/^\//, 'file:///')).bytes(), 'image/png', 'public.png');
}
