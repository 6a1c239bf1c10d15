import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';
import { requestEmulator } from '../../dev/lib/emulatorApi.js';
import { ROOT_DIRECTORY } from '../../dev/lib/environment.js';
import { getUrls } from '../../dev/project.js';

const INDEX_FILE_PATH = path.join(ROOT_DIRECTORY, 'firestore.indexes.json');
const DEV_COLLECTION_PATTERN = /^dev[A-Z]/;

export async function readIndexFile() {
  return JSON.parse(await readFile(INDEX_FILE_PATH, 'utf8'));
}

export function formatIndex({ collectionGroup, queryScope, fields }) {
  const terms = fields.map((field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`);
  return `${collectionGroup} (${queryScope}): ${terms.join(', ')}`;
}

/** Firestore appends the document name by itself, in the direction of the last field. */
function removeImplicitNameField(fields) {
  const implicitOrder = fields.at(-2)?.order ?? 'ASCENDING';
  return fields.at(-1).order === implicitOrder ? fields.slice(0, -1) : fields;
}

/** The report outlasts a wipe of the project, and omits automatic single-field indexes. */
async function fetchUsedIndexes(basePort, projectId) {
  const projectUrl = `${getUrls(basePort).firestore}/emulator/v1/projects/${projectId}`;
  const url = `${projectUrl}:indexUsage?database=projects/${projectId}/databases/(default)`;
  const { reports = [] } = await requestEmulator('GET', url);
  return reports.map(({ index }) => ({
    collectionGroup: index.name.split('/').at(-3),
    queryScope: index.queryScope,
    fields: removeImplicitNameField(index.fields),
  }));
}

function listDeclaredIndexes({ indexes, fieldOverrides }) {
  const singleFieldIndexes = fieldOverrides.flatMap((override) =>
    override.indexes.map(({ queryScope, ...mode }) => ({
      collectionGroup: override.collectionGroup,
      queryScope,
      fields: [{ fieldPath: override.fieldPath, ...mode }],
    })),
  );
  return [...indexes, ...singleFieldIndexes];
}

/** Returns the indexes that the queries in `projectIds` used and that `indexFile` lacks. */
export async function findMissingIndexes({ basePort, projectIds, indexFile }) {
  const declaredKeys = new Set(listDeclaredIndexes(indexFile).map(formatIndex));
  const usedIndexesByKey = new Map();
  for (const projectId of projectIds) {
    for (const index of await fetchUsedIndexes(basePort, projectId)) {
      usedIndexesByKey.set(formatIndex(index), index);
    }
  }
  return [...usedIndexesByKey.values()]
    .filter((index) => !DEV_COLLECTION_PATTERN.test(index.collectionGroup))
    .filter((index) => !declaredKeys.has(formatIndex(index)));
}

/** An override replaces a field's automatic indexes, so it repeats the collection scope. */
function createFieldOverride({ collectionGroup, queryScope, fields: [{ fieldPath, ...mode }] }) {
  const indexes = [
    { queryScope: 'COLLECTION', ...mode },
    { queryScope, ...mode },
  ];
  return { collectionGroup, fieldPath, indexes };
}

export async function addIndexes(missingIndexes) {
  const indexFile = await readIndexFile();
  for (const index of missingIndexes) {
    if (index.fields.length === 1) indexFile.fieldOverrides.push(createFieldOverride(index));
    else indexFile.indexes.push(index);
  }
  indexFile.indexes.sort((left, right) => formatIndex(left).localeCompare(formatIndex(right)));
  const options = { ...(await resolveConfig(INDEX_FILE_PATH)), filepath: INDEX_FILE_PATH };
  await writeFile(INDEX_FILE_PATH, await format(JSON.stringify(indexFile), options));
}
