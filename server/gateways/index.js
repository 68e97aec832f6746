import { settings } from '../config/settings.js';
import { terminalText } from '../utils/terminalText.js';
import { mailSender } from './mail.js';
import { smsSender } from './sms.js';

const TIMEOUT_MS = 8000;

const printInTerminal = ({ target, text }) =>
  console.log(terminalText(`Message to ${target}: ${text}`.replaceAll('\n', '\n  ')));

const withoutGateway = settings.production ? null : printInTerminal;
const sendSms = settings.smsGatewayUrl ? smsSender(settings.smsGatewayUrl) : withoutGateway;
const sendMail = settings.smtpUrl
  ? mailSender(settings.smtpUrl, settings.mailFrom)
  : withoutGateway;

const senderFor = (target) => (target.includes('@') ? sendMail : sendSms);

/** False in production for a channel that has no gateway. */
export const canDeliverTo = (target) => senderFor(target) !== null;

/** Sends to an E.164 phone or an e-mail address. Throws if the gateway refuses or takes too long. */
export async function deliverText(message) {
  if (!canDeliverTo(message.target)) throw new Error('No gateway is set for this channel.');
  await senderFor(message.target)(message, AbortSignal.timeout(TIMEOUT_MS));
}
