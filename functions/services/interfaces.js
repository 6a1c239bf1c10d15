/**
 * The services that an entry point passes to `createServer`. Only `clock` is required.
 * @typedef {object} Services
 * @property {Clock} clock
 * @property {MailService} [mail] Without it, e-mail sign-in is not offered.
 * @property {SmsService} [sms] Without it, phone sign-in and slashing are not offered.
 * @property {PaymentGateway} [gateway] Without it, only bank transfer and cash are offered.
 * @property {PushService} [push] Without it, notifications reach only the inbox.
 *
 * @typedef {object} Clock
 * @property {() => number} getTime Returns epoch milliseconds.
 *
 * @typedef {object} MailService
 * @property {(to: string, subject: string, body: string) => Promise<void>} send
 *
 * @typedef {object} SmsService
 * @property {(to: string, body: string) => Promise<void>} send `to` has the form '+255…'.
 *
 * @typedef {object} PushService
 * @property {(profileId: string, message: PushMessage) => Promise<void>} send
 *
 * @typedef {object} PushMessage Deliver `link` and `itemId` as the notification's data.
 * @property {string} title
 * @property {string} body
 * @property {string} link The app route that a tap opens.
 * @property {string} itemId The inbox item that a tap marks as read.
 * @property {{ token: string, platform: 'android' | 'ios' }[]} devices The account's phones.
 *
 * @typedef {object} PaymentGateway
 * @property {{ mobile?: AmountRange, card?: AmountRange }} methods
 * @property {(order: PaymentRequest) => Promise<{ providerRef: string, redirectUrl?: string }>} start
 * @property {(request: import('express').Request) => Promise<GatewayCallback>} readCallback
 *   Authenticates the request from its `headers` and `rawBody`, or throws.
 * @property {(payment: PaymentIdentity) => Promise<PaymentResult>} status
 *
 * @typedef {{ minAmount: number, maxAmount: number }} AmountRange
 *
 * @typedef {object} PaymentRequest
 * @property {string} reference 12 capitals and digits, new for each attempt.
 * @property {number} amount
 * @property {'mobile' | 'card'} method
 * @property {{ name: string, phone: string | null, email: string | null }} payer
 *
 * @typedef {{ reference: string, providerRef: string | null }} PaymentIdentity
 *
 * @typedef {object} PaymentResult
 * @property {'pending' | 'paid' | 'failed'} status
 * @property {number} [amount] The shillings received; required when `status` is 'paid'.
 * @property {*} [raw] The provider's response, stored where only the server can read it.
 *
 * @typedef {object} GatewayCallback
 * @property {string} reference
 * @property {PaymentResult} [result] If it is absent, the server calls `status`.
 * @property {{ status?: number, body?: * }} [reply] The HTTP response that the provider expects.
 */

/** The `typeof` of each member that a provider module must have, by interface. */
export const REQUIRED_MEMBERS = {
  SmsService: { send: 'function' },
  PushService: { send: 'function' },
  PaymentGateway: {
    methods: 'object',
    start: 'function',
    readCallback: 'function',
    status: 'function',
  },
};
