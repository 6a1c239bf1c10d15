import { shareFile } from '../shareFile';

/** Shares the printable page itself, because expo-print cannot write a PDF in a browser. */
export function shareDocument({ baseName, html }) {
  return shareFile({ fileName: `${baseName}.html`, mimeType: 'text/html', text: html });
}
