import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import Joi from 'joi';

export interface AppStoreConfig {
  bundleId: string;
  appAppleId: number;
  issuerId: string;
  keyId: string;
  privateKeyPem: string;
  /** DER-encoded. */
  rootCertificates: Buffer[];
  productionUrl: string;
  sandboxUrl: string;
  timeoutMs: number;
}

export interface ServerConfig {
  host: string;
  port: number;
  /** Fastify's `debug` and `trace` lines can hold request bytes, so they are not offered. */
  logLevel: 'info' | 'warn' | 'error' | 'silent';
  rateLimitPerMinute: number;
  /** The addresses or CIDR ranges whose `X-Forwarded-For` header identifies the client. */
  trustedProxies: string[];
  appStore: AppStoreConfig;
}

interface Variables {
  HOST: string;
  PORT: number;
  LOG_LEVEL: ServerConfig['logLevel'];
  RATE_LIMIT_PER_MINUTE: number;
  TRUSTED_PROXIES?: string[];
  APP_BUNDLE_ID: string;
  APP_APPLE_ID: number;
  APP_STORE_ISSUER_ID: string;
  APP_STORE_KEY_ID: string;
  APP_STORE_PRIVATE_KEY_FILE: string;
  APPLE_ROOT_CERTIFICATE_FILES: Buffer[];
  APP_STORE_PRODUCTION_URL: string;
  APP_STORE_SANDBOX_URL: string;
  APP_STORE_TIMEOUT_MS: number;
}

export class ConfigError extends Error {}

const textSchema = Joi.string().trim().empty('');
const integerSchema = Joi.number().integer().empty('');
// A request carries a token for the API key, so only a stand-in on loopback may use plain HTTP.
const urlSchema = textSchema.uri().pattern(/^(https:\/\/|http:\/\/127\.0\.0\.1:\d+\/?$)/, 'HTTPS');
const addressRangeSchema = Joi.string().ip({ version: ['ipv4', 'ipv6'], cidr: 'optional' });

const variablesSchema = Joi.object<Variables>({
  HOST: textSchema.hostname().default('127.0.0.1'),
  PORT: integerSchema.port().default(3000),
  LOG_LEVEL: textSchema.lowercase().valid('info', 'warn', 'error', 'silent').default('info'),
  RATE_LIMIT_PER_MINUTE: integerSchema.positive().default(60),
  TRUSTED_PROXIES: textSchema.custom((list: string) => splitList(list).map(parseAddressRange)),
  APP_BUNDLE_ID: textSchema.required(),
  APP_APPLE_ID: integerSchema.positive().required(),
  APP_STORE_ISSUER_ID: textSchema.uuid().required(),
  APP_STORE_KEY_ID: textSchema.alphanum().required(),
  APP_STORE_PRIVATE_KEY_FILE: textSchema.custom(readPrivateKey).required(),
  APPLE_ROOT_CERTIFICATE_FILES: textSchema
    .custom((list: string) => splitList(list).map(readCertificate))
    .required(),
  APP_STORE_PRODUCTION_URL: urlSchema.default('https://api.storekit.apple.com'),
  APP_STORE_SANDBOX_URL: urlSchema.default('https://api.storekit-sandbox.apple.com'),
  APP_STORE_TIMEOUT_MS: integerSchema.positive().max(60_000).default(5000),
}).unknown();

/** Throws a `ConfigError` with one line for each invalid variable. */
export function loadConfig(environment: Record<string, string | undefined>): ServerConfig {
  const result = variablesSchema.validate({ ...environment }, { abortEarly: false });
  if (result.error) {
    throw new ConfigError(result.error.details.map((detail) => detail.message).join('\n'));
  }
  const variables = result.value;
  return {
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    trustedProxies: variables.TRUSTED_PROXIES ?? [],
    appStore: {
      bundleId: variables.APP_BUNDLE_ID,
      appAppleId: variables.APP_APPLE_ID,
      issuerId: variables.APP_STORE_ISSUER_ID,
      keyId: variables.APP_STORE_KEY_ID,
      privateKeyPem: variables.APP_STORE_PRIVATE_KEY_FILE,
      rootCertificates: variables.APPLE_ROOT_CERTIFICATE_FILES,
      productionUrl: variables.APP_STORE_PRODUCTION_URL,
      sandboxUrl: variables.APP_STORE_SANDBOX_URL,
      timeoutMs: variables.APP_STORE_TIMEOUT_MS,
    },
  };
}

function splitList(list: string): string[] {
  return list.split(',').map((entry) => entry.trim());
}

function parseAddressRange(range: string): string {
  return Joi.attempt(range, addressRangeSchema.label('each entry'));
}

function readPrivateKey(path: string): string {
  // The error of `readFileSync` quotes `path`, which would print a pasted key.
  if (path.includes('PRIVATE KEY')) throw new Error('it holds a key instead of a file path');
  const pem = readFileSync(path, 'utf8');
  if (createPrivateKey(pem).asymmetricKeyDetails?.namedCurve !== 'prime256v1') {
    throw new Error(`${path} is not a P-256 private key`);
  }
  return pem;
}

function readCertificate(path: string): Buffer {
  return new X509Certificate(readFileSync(path)).raw;
}
