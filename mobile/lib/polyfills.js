// Browsers need no polyfill. Phones load polyfills.native.js instead.
export {};
