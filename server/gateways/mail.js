import nodemailer from 'nodemailer';

/** A sender that hands plain-text mail to the SMTP server. */
export function mailSender(smtpUrl, from) {
  const transport = nodemailer.createTransport(smtpUrl);
  return async ({ target, subject, text }, signal) => {
    await transport.sendMail({ from, to: { address: target }, subject, text, signal });
  };
}
