import { DEFAULT_SETTINGS } from '@fyeka/domain/settings';

export const SETTINGS_PATH = 'settings/shop';

/** Returns every setting: its value in `storedSettings`, or its default. */
export function applyDefaultSettings(storedSettings) {
  return Object.fromEntries(
    Object.entries(DEFAULT_SETTINGS).map(([name, value]) => [
      name,
      storedSettings?.[name] ?? value,
    ]),
  );
}

/** Returns the public description of this deployment: its settings and what its providers offer. */
export function getShopConfig({ now, settings, services, config }) {
  return {
    serverTime: now,
    settings,
    signInMethods: [services.sms && 'phone', services.mail && 'email'].filter(Boolean),
    gatewayMethods: services.gateway?.methods ?? {},
    linkBaseUrl: config.linkBaseUrl,
  };
}
