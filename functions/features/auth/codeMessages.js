import { SIGN_IN_CODE_LIFETIME_MS } from '@fyeka/domain/limits';
import { MINUTE_MS } from '@fyeka/domain/time';

const LIFETIME_MINUTES = SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS;

/** ASCII only and under 160 characters, so that the body is one SMS. */
export function getCodeMessage(code, language) {
  const messages = {
    en: {
      subject: 'Your Fyeka code',
      body: `${code} is your Fyeka code. It lasts ${LIFETIME_MINUTES} minutes. Never share it with anyone.`,
    },
    sw: {
      subject: 'Namba yako ya uthibitisho ya Fyeka',
      body: `${code} ni namba yako ya uthibitisho ya Fyeka. Inadumu dakika ${LIFETIME_MINUTES}. Usimpe mtu yeyote.`,
    },
  };
  return messages[language];
}
