import { join, resolve } from 'node:path';

import express from 'express';
import { isSupportedCountry } from 'libphonenumber-js';
import { z } from 'zod';

import { keptSecret } from '../utils/keptSecret.js';
import { StartupError } from '../utils/StartupError.js';

const LOG_LEVELS = ['trace', 'debug', 'info', 'warn', 'error', 'fatal', 'silent'];
const SECRET_FILES = { JWT_SECRET: 'jwt-secret', BANK_KEY: 'bank-key' };

const wholeNumber = (min, max) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};
const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' });

function proxyRule(text) {
  if (/^\d+$/.test(text)) return Number(text);
  return { true: true, on: true, false: false, off: false }[text.toLowerCase()] ?? text;
}

function expressAccepts(rule) {
  try {
    express().set('trust proxy', rule);
    return true;
  } catch {
    return false;
  }
}

const variables = z.object({
  NODE_ENV: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65535).default(4000),
  DATA_DIR: z.string().default('.data'),
  MONGO_URL: z
    .string()
    .regex(/^mongodb(\+srv)?:\/\//, 'must start with mongodb:// or mongodb+srv://')
    .optional(),
  JWT_SECRET: z.string().optional(),
  BANK_KEY: z.string().optional(),
  OLD_BANK_KEY: z.string().optional(),
  SMS_GATEWAY_URL: webAddress.optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' })
    .optional(),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
  OPERATORS: z.string().default(''),
  PUBLIC_URL: webAddress.optional(),
  TRUST_PROXY: z
    .string()
    .transform(proxyRule)
    .refine(expressAccepts, 'must be a number of proxies, their addresses, true or false')
    .default(false),
  DEFAULT_REGION: z
    .string()
    .toUpperCase()
    .refine(isSupportedCountry, 'must be a two-letter country code such as SA')
    .default('SA'),
  CODES_PER_IP_PER_HOUR: wholeNumber(1, Number.MAX_SAFE_INTEGER).default(60),
  REQUESTS_PER_MINUTE: wholeNumber(1, Number.MAX_SAFE_INTEGER).default(1200),
  LOG_LEVEL: z
    .enum(LOG_LEVELS, { error: `must be one of ${LOG_LEVELS.join(', ')}` })
    .default('info'),
});

/** Every environment variable that the server reads. */
export const SETTING_NAMES = Object.keys(variables.shape);

function productionProblems(given) {
  const problems = Object.keys(SECRET_FILES).flatMap((name) => {
    const secret = given[name];
    if (!secret) return `${name} is required in production (try: openssl rand -hex 32)`;
    const weak = secret.length < 32 || new Set(secret).size < 8;
    return weak ? `${name} is too weak for production (use 32 or more random characters)` : [];
  });
  if (!problems.length && given.JWT_SECRET === given.BANK_KEY) {
    problems.push('JWT_SECRET and BANK_KEY must differ');
  }
  return problems;
}

function secretSetting(name, given, dataDir) {
  try {
    return given[name] ?? keptSecret(join(dataDir, SECRET_FILES[name]));
  } catch (error) {
    throw new StartupError(`Cannot start: DATA_DIR ${dataDir} is not usable (${error.code}).`);
  }
}

function ownAddress(host, port) {
  const name = ['0.0.0.0', '::'].includes(host) ? 'localhost' : host;
  return `http://${name.includes(':') ? `[${name}]` : name}:${port}`;
}

/** Turns environment variables into settings, or throws a StartupError naming each bad one. */
export function readSettings(env) {
  const given = Object.fromEntries(
    SETTING_NAMES.map((name) => [name, env[name]?.trim() || undefined]),
  );
  const production = given.NODE_ENV === 'production';
  const { data, error } = variables.safeParse(given);
  const problems = new Set([
    ...(error?.issues ?? []).map(({ path, message }) => `${path[0]} ${message}`),
    ...(production ? productionProblems(given) : []),
  ]);
  if (production && given.SMTP_URL && !given.MAIL_FROM) {
    problems.add('MAIL_FROM is required with SMTP_URL in production');
  }
  if (problems.size) throw new StartupError(`Cannot start: ${[...problems].join('; ')}.`);

  const dataDir = resolve(data.DATA_DIR);
  return Object.freeze({
    production,
    host: data.HOST,
    port: data.PORT,
    dataDir,
    mongoUrl: data.MONGO_URL,
    jwtSecret: secretSetting('JWT_SECRET', given, dataDir),
    bankKey: secretSetting('BANK_KEY', given, dataDir),
    oldBankKey: data.OLD_BANK_KEY,
    smsGatewayUrl: data.SMS_GATEWAY_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM ?? 'childcare@localhost',
    operators: data.OPERATORS.split(/[,،]/)
      .map((target) => target.trim())
      .filter(Boolean),
    publicUrl: (data.PUBLIC_URL ?? ownAddress(data.HOST, data.PORT)).replace(/\/+$/, ''),
    trustProxy: data.TRUST_PROXY,
    defaultRegion: data.DEFAULT_REGION,
    codesPerIpPerHour: data.CODES_PER_IP_PER_HOUR,
    requestsPerMinute: data.REQUESTS_PER_MINUTE,
    logLevel: data.LOG_LEVEL,
  });
}
