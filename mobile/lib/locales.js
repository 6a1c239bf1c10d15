function mergeMessages(target, source) {
  for (const [key, value] of Object.entries(source)) {
    target[key] = typeof value === 'string' ? value : mergeMessages(target[key] ?? {}, value);
  }
  return target;
}

/** Deep-merges the files of `language` in `localeContext`, a `require.context` over locales/. */
export function loadMessages(localeContext, language) {
  return localeContext
    .keys()
    .filter((filePath) => filePath.startsWith(`./${language}/`))
    .reduce((messages, filePath) => mergeMessages(messages, localeContext(filePath)), {});
}
