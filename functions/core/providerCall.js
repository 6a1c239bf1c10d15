import pTimeout from 'p-timeout';

/** Awaits a provider's `result`, rejecting with p-timeout's TimeoutError if it hangs. */
export function awaitProvider(config, result) {
  return pTimeout(Promise.resolve(result), { milliseconds: config.providerTimeoutMs });
}
