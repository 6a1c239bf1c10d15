import { createRefusal } from '../../core/refusal.js';

/** Slash depends on verified phones, so a shop without an SMS provider has none. */
export function checkSlashIsEnabled({ services }) {
  if (!services.sms) throw createRefusal('slashDisabled');
}
