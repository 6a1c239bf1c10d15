import { saveSettings } from './saveSettings.js';
import { saveSettingsSchema } from './schemas.js';

export const callables = {
  saveSettings: { roles: ['admin'], schema: saveSettingsSchema, run: saveSettings },
};
