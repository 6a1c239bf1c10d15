import { formatMoney } from '@fyeka/domain/money';
import { DAY_MS, getLocalDate, getLocalTime, HOUR_MS, MINUTE_MS } from '@fyeka/domain/time';
import { DEMO_ACCOUNTS } from '../../demo/accounts.js';
import { extractCode } from '../services/outbox.js';
import { html, renderPage } from './html.js';

const REFRESH_SECONDS = 5;
export const CLOCK_STEPS = {
  '+10 minutes': 10 * MINUTE_MS,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
  '+7 days': 7 * DAY_MS,
};

function renderTable({ title, headings, rows, emptyText }) {
  const table = html`<table>
    <tr>
      ${headings.map((heading) => html`<th>${heading}</th>`)}
    </tr>
    ${rows.map(
      (cells) =>
        html`<tr>
          ${cells.map((cell) => html`<td>${cell}</td>`)}
        </tr>`,
    )}
  </table>`;
  return html`<section>
    <h2>${title}</h2>
    ${rows.length > 0 ? table : emptyText}
  </section>`;
}

function renderSettleForm(action) {
  return html`<form method="post" action="${action}">
    <button name="status" value="paid">Succeed</button>
    <button name="status" value="failed">Fail</button>
  </form>`;
}

function renderClock(deskPath, now) {
  return html`<section>
    <h2>Clock: ${getLocalDate(now)} ${getLocalTime(now)} EAT</h2>
    <form method="post" action="${deskPath}/clock">
      ${Object.entries(CLOCK_STEPS).map(
        ([label, durationMs]) =>
          html`<button name="durationMs" value="${durationMs}">${label}</button> `,
      )}
    </form>
    <form method="post" action="${deskPath}/jobs"><button>Run the scheduled jobs</button></form>
  </section>`;
}

export function renderDeskPage({ deskPath, now, messages, payments }) {
  const content = [
    renderTable({
      title: 'Codes sent',
      headings: ['Time', 'To', 'Code', 'Message'],
      rows: messages.map(({ sentAt, to, body }) => [
        getLocalTime(sentAt),
        to,
        html`<strong>${extractCode(body)}</strong>`,
        body,
      ]),
      emptyText: 'Ask for a code in the app, and it appears here.',
    }),
    renderTable({
      title: 'Pending payments',
      headings: ['Reference', 'Method', 'Amount', 'Result'],
      rows: payments.map(({ id, method, amount }) => [
        id,
        method,
        formatMoney(amount),
        renderSettleForm(`${deskPath}/payments/${id}`),
      ]),
      emptyText: 'Pay by mobile money or card in the app, and the payment appears here.',
    }),
    renderClock(deskPath, now),
    renderTable({
      title: 'Demo accounts',
      headings: ['Role', 'Name', 'Sign in with'],
      rows: Object.values(DEMO_ACCOUNTS).map(({ role, name, contact }) => [role, name, contact]),
    }),
  ];
  return renderPage({ title: 'Fyeka dev desk', content, refreshSeconds: REFRESH_SECONDS });
}

export function renderCardPage({ deskPath, payment }) {
  const content = html`<section>
    <h2>${formatMoney(payment.amount)}</h2>
    <p>This page stands in for a card provider's. No money moves.</p>
    ${
      payment.status === 'pending'
        ? renderSettleForm(`${deskPath}/card/${payment.id}`)
        : html`<p>Status: <strong>${payment.status}</strong>. Go back to Fyeka.</p>`
    }
  </section>`;
  return renderPage({ title: `Card payment ${payment.id}`, content });
}
