// Chromium logs every failed request, including those that the app handles by design.
const REFUSED_CALL_PATTERN = /^Failed to load resource: .* status of (400|401|403|404|409|429|503)/;
const OFFLINE_PATTERN =
  /net::ERR_(INTERNET_DISCONNECTED|BLOCKED_BY_CLIENT)|Could not reach Cloud Firestore backend/;

/** Calls `onError` with the text of each uncaught exception and console error in `context`. */
export function watchPageErrors(context, functionsUrl, onError) {
  context.on('weberror', (webError) => onError(webError.error().stack || String(webError.error())));
  context.on('console', (message) => {
    if (message.type() !== 'error') return;
    const text = message.text();
    const { url } = message.location();
    const isRefusedCall = url.startsWith(functionsUrl) && REFUSED_CALL_PATTERN.test(text);
    if (!isRefusedCall && !OFFLINE_PATTERN.test(text)) onError(`${text} (${url.split('?')[0]})`);
  });
}
