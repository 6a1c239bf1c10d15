import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/node';

const FIRST_SHEET_PATH = 'xl/worksheets/sheet1.xml';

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
  const xml = strFromU8(files[FIRST_SHEET_PATH]).replace(pattern, replacement);
  return zipSync({ ...files, [FIRST_SHEET_PATH]: strToU8(xml) }, { level: 1 });
}

/** Returns the .xlsx file `bytes` with `byteCount` as the declared size of its first sheet. */
export function setDeclaredSheetSize(bytes, byteCount) {
  const archive = Buffer.from(bytes);
  // In the central directory, the unpacked size is 22 bytes before the entry's name.
  archive.writeUInt32LE(byteCount, archive.lastIndexOf(FIRST_SHEET_PATH) - 22);
  return archive;
}
