import { groupBy } from '@fyeka/domain/collections';
import { TIER_FIELDS } from '@fyeka/domain/listingImport';
import { t } from 'i18next';

import { getErrorMessage } from '../../lib/errors';
import { joinDetails } from '../../lib/joinDetails';

export function getFieldLabel(field) {
  const tierIndex = TIER_FIELDS.findIndex((tier) => Object.values(tier).includes(field));
  if (tierIndex === -1) return t(`listingImport.fields.${field}`);
  const key = TIER_FIELDS[tierIndex].minQty === field ? 'tierQty' : 'tierPrice';
  return t(`listingImport.fields.${key}`, { position: tierIndex + 1 });
}

export function countProblemRows(problems) {
  return new Set(problems.map(({ row }) => row)).size;
}

/** Formats ascending `rows` as '2–5, 9'. */
function formatRowRanges(rows) {
  const ranges = [];
  for (const row of rows) {
    const lastRange = ranges.at(-1);
    if (lastRange?.last === row - 1) lastRange.last = row;
    else ranges.push({ first: row, last: row });
  }
  return ranges.map(({ first, last }) => (first === last ? first : `${first}–${last}`)).join(', ');
}

function describeProblem(problem, columns) {
  const { row, field, value } = problem;
  const column = field ? (columns[field] ?? getFieldLabel(field)) : '';
  return { row, cell: value ? `${column}: ${value}` : column, message: getErrorMessage(problem) };
}

/** Returns a `{ title, message }` for each distinct problem, with all of its rows in the title. */
export function describeProblems(problems, columns) {
  const descriptions = problems.map((problem) => describeProblem(problem, columns));
  const groups = groupBy(descriptions, ({ cell, message }) => `${cell}\n${message}`);
  return [...groups.values()].map((group) => {
    const [{ cell, message }] = group;
    const rows = formatRowRanges(group.map(({ row }) => row));
    return {
      title: joinDetails([t('listingImport.rows', { count: group.length, rows }), cell]),
      message,
    };
  });
}
