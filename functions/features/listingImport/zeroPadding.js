const ZERO_PADDED_FORMAT = /<numFmt (?=[^<>]*numFmtId="(\d+)")[^<>]*formatCode="(0{2,20})"/g;
const CELL_STYLE = /<xf\b[^<>]*>/g;
const FORMAT_ID = /numFmtId="(\d+)"/;
const STYLED_INTEGER_CELL = /<c (r="\w+") s="(\d+)"(?: t="n")?><v>(\d+)(?:\.0)?<\/v><\/c>/g;

/** Returns, by cell style index, the digit count of a number format such as 00000. */
export function listPaddedLengths(stylesXml) {
  const lengthsByFormatId = new Map(
    [...stylesXml.matchAll(ZERO_PADDED_FORMAT)].map(([, id, zeros]) => [id, zeros.length]),
  );
  const cellStyles = stylesXml.split('cellXfs')[1]?.match(CELL_STYLE) ?? [];
  return cellStyles.map((tag) => lengthsByFormatId.get(FORMAT_ID.exec(tag)?.[1]));
}

/** Turns a number that is shown as 00731 into that text. read-excel-file would read it as 731. */
export function applyZeroPadding(xml, paddedLengths) {
  return xml.replace(STYLED_INTEGER_CELL, (cellXml, address, styleIndex, digits) => {
    const length = paddedLengths[styleIndex];
    return length ? `<c ${address} t="str"><v>${digits.padStart(length, '0')}</v></c>` : cellXml;
  });
}
