const IMPLICIT_TLS_PORT = 465;

/** @returns {import('./interfaces.js').MailService} */
export function createSmtpMailService({ host, port, user, password, from }) {
  const transportOptions = {
    host,
    port,
    secure: port === IMPLICIT_TLS_PORT,
    // Credentials are never sent in clear text.
    requireTLS: Boolean(user),
    auth: user ? { user, pass: password } : undefined,
  };

  return {
    async send(to, subject, body) {
      // Imported on first use, so that functions that send no mail start faster.
      const { createTransport } = await import('nodemailer');
      await createTransport(transportOptions).sendMail({ from, to, subject, text: body });
    },
  };
}
