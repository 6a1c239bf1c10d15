import { requestEmulator } from '../../../dev/lib/emulatorApi.js';

const EVERY_DOCUMENT = { from: [{ allDescendants: true }] };
const NAMES_ONLY = { select: { fields: [{ fieldPath: '__name__' }] } };

/** Copies every document of `projectId`, so that tests which change data can share one shop. */
export async function createDatabaseSnapshot(projectId) {
  const rootName = `projects/${projectId}/databases/(default)/documents`;
  const rootUrl = `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/${rootName}`;

  async function queryDocuments(structuredQuery) {
    const results = await requestEmulator('POST', `${rootUrl}:runQuery`, { structuredQuery });
    const documents = results.flatMap(({ document }) => document ?? []);
    return new Map(documents.map((document) => [document.name, document]));
  }

  const savedDocuments = await queryDocuments(EVERY_DOCUMENT);

  async function listChangedNames() {
    const currentDocuments = await queryDocuments({ ...EVERY_DOCUMENT, ...NAMES_ONLY });
    const names = new Set([...savedDocuments.keys(), ...currentDocuments.keys()]);
    return [...names].filter(
      (name) => savedDocuments.get(name)?.updateTime !== currentDocuments.get(name)?.updateTime,
    );
  }

  function createRestoringWrite(name) {
    const document = savedDocuments.get(name);
    return document ? { update: { name, fields: document.fields } } : { delete: name };
  }

  /** Rewrites only the documents that changed, which is much faster than rewriting all. */
  async function restoreDatabase() {
    const names = await listChangedNames();
    if (names.length === 0) return;
    const writes = names.map(createRestoringWrite);
    const { writeResults } = await requestEmulator('POST', `${rootUrl}:commit`, { writes });
    for (const [index, name] of names.entries()) {
      const document = savedDocuments.get(name);
      if (document) document.updateTime = writeResults[index].updateTime;
    }
  }

  /** Returns the paths of the saved documents whose path or data matches `pattern`. */
  function findPaths(pattern) {
    return [...savedDocuments.values()]
      .filter((document) => pattern.test(JSON.stringify(document)))
      .map(({ name }) => name.slice(rootName.length + 1));
  }

  return { listChangedNames, restoreDatabase, findPaths };
}
