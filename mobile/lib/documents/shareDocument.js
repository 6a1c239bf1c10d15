import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { shareFile } from '../shareFile';

const A4_POINTS = { width: 595, height: 842 };
// iOS only. Android takes its margins from the document's @page rule.
const MARGIN_POINTS = { top: 40, right: 40, bottom: 40, left: 40 };

/** Shares `html` as the PDF file `<baseName>.pdf`. */
export async function shareDocument({ baseName, html }) {
  const { uri, base64 } = await printToFileAsync({
    html,
    base64: true,
    margins: MARGIN_POINTS,
    ...A4_POINTS,
  });
  new File(uri).delete();
  await shareFile({ fileName: `${baseName}.pdf`, mimeType: 'application/pdf', base64 });
}
