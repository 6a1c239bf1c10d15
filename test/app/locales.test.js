const localeContext = require.context('../../mobile/locales', true, /\.json$/);

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listMessages(language) {
  const directory = `./${language}/`;
  return localeContext
    .keys()
    .filter((filePath) => filePath.startsWith(directory))
    .flatMap((filePath) =>
      flattenMessages(localeContext(filePath)).map(([key, text]) => ({
        fileName: filePath.slice(directory.length),
        key,
        text,
      })),
    );
}

/** Maps "file key" to the message's sorted placeholders. A singular may spell out its count. */
function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    listMessages(language).map(({ fileName, key, text }) => {
      const placeholders = [...new Set(text.match(/{{.+?}}/g))]
        .filter((placeholder) => !(key.endsWith('_one') && placeholder.startsWith('{{count')))
        .sort();
      return [`${fileName} ${key}`, placeholders];
    }),
  );
}

test('English and Swahili have the same keys with the same placeholders', () => {
  expect(listMessages('en').length).toBeGreaterThan(0);
  expect(getPlaceholdersByKey('sw')).toEqual(getPlaceholdersByKey('en'));
});

test('no key is defined in two files', () => {
  const messages = listMessages('en');
  const keys = messages.map(({ key }) => key);
  const duplicates = messages.filter(({ key }) => keys.indexOf(key) !== keys.lastIndexOf(key));
  expect(duplicates).toEqual([]);
});

test('every singular has a plural and every plural a singular', () => {
  const keys = listMessages('en').map(({ key }) => key);
  const listStems = (suffix) =>
    keys.filter((key) => key.endsWith(suffix)).map((key) => key.slice(0, -suffix.length));
  expect(listStems('_one').sort()).toEqual(listStems('_other').sort());
});

test.each(['en', 'sw'])('no %s message is empty', (language) => {
  expect(listMessages(language).filter(({ text }) => text.trim() === '')).toEqual([]);
});
