import type { View } from 'react-native';
import { MINUTE } from '../../domain/units/time';

const PRINT_FRAME_ID = 'report-to-print';

function download(name: string, content: Blob): void {
  const href = URL.createObjectURL(content);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}

export async function shareCsv(name: string, csv: string): Promise<void> {
  download(name, new Blob([csv], { type: 'text/csv;charset=utf-8' }));
}

/** The browser's own "Save as PDF" has fonts for every script, which a PDF library would have to ship. */
export async function sharePdf(name: string, page: string): Promise<void> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: PRINT_FRAME_ID, title: name, srcdoc: page });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

export async function shareImage(name: string, view: View): Promise<void> {
  const { captureRef } = await import('react-native-view-shot');
  const image = await fetch(await captureRef(view, { format: 'png', result: 'data-uri' }));
  download(name, await image.blob());
}
