/** The only reader of the environment. */
import { userInfo } from 'node:os';
import Joi from 'joi';
import { OperatorError } from './operator-error';

interface Settings {
  DATABASE_URL: string;
  SMTP_URL: string;
  MAIL_FROM: string;
  PUBLIC_URL: string;
  TOKEN_SECRET: string;
  HOST: string;
  PORT: number;
  TIME_ZONE: string;
  STAFF_SECOND_FACTOR: 'required' | 'optional';
  TRUSTED_PROXY_COUNT?: number;
  /** Needed only where the Expo project has enhanced push security switched on. */
  EXPO_ACCESS_TOKEN?: string;
}

function resolveTimeZone(timeZone: string): string {
  return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
}

const SETTING_SCHEMAS: Record<keyof Settings, Joi.Schema> = {
  DATABASE_URL: Joi.string()
    .pattern(/^postgres(ql)?:\/\//, 'postgres://HOST/DATABASE')
    .required(),
  SMTP_URL: Joi.string()
    .pattern(/^smtps?:\/\//, 'smtp://HOST:PORT')
    .required(),
  MAIL_FROM: Joi.string().required(),
  PUBLIC_URL: Joi.string()
    .uri({ scheme: ['http', 'https'] })
    .replace(/\/+$/, '')
    .required(),
  TOKEN_SECRET: Joi.string().min(32).required(),
  HOST: Joi.string().default('127.0.0.1'),
  PORT: Joi.number().port().default(3000),
  TIME_ZONE: Joi.string().custom(resolveTimeZone).default('UTC'),
  STAFF_SECOND_FACTOR: Joi.string().valid('required', 'optional').default('required'),
  TRUSTED_PROXY_COUNT: Joi.number().integer().min(0),
  EXPO_ACCESS_TOKEN: Joi.string(),
};

/** Reads the named settings, and throws an OperatorError that names each missing or invalid one. */
export function readSettings<Name extends keyof Settings>(...names: Name[]): Pick<Settings, Name> {
  // pg falls back to $USER, which services and containers often leave unset.
  process.env.PGUSER ??= userInfo().username;

  const schema = Joi.object(
    Object.fromEntries(names.map((name) => [name, SETTING_SCHEMAS[name].empty('')])),
  );
  const result = schema.validate(
    { ...process.env },
    {
      abortEarly: false,
      stripUnknown: true,
      errors: { wrap: { label: false } },
      // Joi's own message would print the value, which can hold a password.
      messages: { 'string.pattern.name': '{#label} must have the form {#name}' },
    },
  );
  if (result.error) throw new OperatorError(`Check the settings: ${result.error.message}.`);
  return result.value as Pick<Settings, Name>;
}

export function readProductionSettings(): Settings {
  const settings = readSettings(...(Object.keys(SETTING_SCHEMAS) as (keyof Settings)[]));
  if (settings.TOKEN_SECRET.startsWith('development-only')) {
    throw new OperatorError(
      'TOKEN_SECRET is the development secret: set a random one, such as the output of `openssl rand -hex 32`.',
    );
  }
  return settings;
}
