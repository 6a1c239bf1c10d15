import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/node';

/** Builds an .xlsx file from an object of rows by sheet name. */
export function buildWorkbook(rowsBySheet) {
  const sheets = Object.entries(rowsBySheet).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: 'dd/mm/yyyy',
  }));
  return writeExcelFile(sheets).toBuffer();
}

/** Returns the .xlsx file `bytes` with `pattern` replaced in the XML of its first sheet. */
export function replaceSheetXml(bytes, pattern, replacement) {
  const files = unzipSync(bytes);
  const path = 'xl/worksheets/sheet1.xml';
  const xml = strFromU8(files[path]).replace(pattern, replacement);
  return zipSync({ ...files, [path]: strToU8(xml) }, { level: 1 });
}
