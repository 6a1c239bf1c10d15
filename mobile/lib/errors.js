import { i18n } from './i18n';

/** The one error type of the data layer. `reason` selects the message `errors.<reason>`. */
export class ServerError extends Error {
  constructor({ reason, field, ...values }, cause) {
    super(`Request failed with reason "${reason}".`, { cause });
    this.name = 'ServerError';
    this.reason = reason;
    this.field = field;
    this.values = values;
  }
}

/** Translates an error, or a domain problem `{ reason, ...values }`, into the user's language. */
export function getErrorMessage(error) {
  const values = error instanceof ServerError ? error.values : error;
  return i18n.t([`errors.${error.reason}`, 'errors.unknown'], {
    count: values.count,
    replace: values,
  });
}

const errorListeners = new Set();

/** Shows `error` to the user when no field or screen displays it. */
export function reportError(error) {
  if (!error.reason) console.error(error);
  errorListeners.forEach((listener) => listener(error));
}

export function subscribeToErrors(listener) {
  errorListeners.add(listener);
  return () => errorListeners.delete(listener);
}
