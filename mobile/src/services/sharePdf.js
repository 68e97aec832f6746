import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { shareFile } from './shareFile';

// In points. Android takes its margins from the page's own CSS.
const A4 = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

/** Turns a page into a PDF called `name` and hands it to the phone's share sheet. */
export async function sharePdf({ name, html }) {
  const printed = new File((await printToFileAsync({ html, ...A4 })).uri);
  const bytes = await printed.bytes();
  printed.delete();
  await shareFile({ name, type: 'application/pdf', bytes });
}
