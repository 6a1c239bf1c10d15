const localeContext = require.context('../locales', true, /\.json$/);

function mergeMessages(target, source) {
  for (const [key, value] of Object.entries(source)) {
    target[key] = typeof value === 'string' ? value : mergeMessages(target[key] ?? {}, value);
  }
  return target;
}

/** Deep-merges every file in locales/<language>/ into one tree of messages. */
export function loadMessages(language) {
  return localeContext
    .keys()
    .filter((filePath) => filePath.startsWith(`./${language}/`))
    .reduce((messages, filePath) => mergeMessages(messages, localeContext(filePath)), {});
}
