import path from 'node:path';
import * as z from 'zod';
import { OperatorError } from './OperatorError';

const httpUrl = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' });
const PORT_RULE = 'must be a whole number from 0 to 65535';

const settingsSchema = z
  .object({
    PORT: z.coerce.number(PORT_RULE).int(PORT_RULE).min(0, PORT_RULE).max(65535, PORT_RULE).default(3000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z
      .string()
      .default('./data')
      .transform((folder) => path.resolve(folder)),
    MONGO_URI: z
      .string()
      .regex(/^mongodb(\+srv)?:\/\//, 'must start with mongodb:// or mongodb+srv://')
      .optional(),
    JWT_SECRET: z.string().min(16, 'must have at least 16 characters').optional(),
    MONGOD_BIN: z.string().optional(),
    PUBLIC_URL: httpUrl.transform((url) => url.replace(/\/+$/, '')).optional(),
    TRUST_PROXY: z.string().optional(),
    MAP_TILE_URL: z
      .string()
      .regex(/^https?:\/\/[^/]+\/(?=.*\{z\})(?=.*\{x\})(?=.*\{-?y\})/, 'must be an address with {z}, {x} and {y}')
      .optional(),
    MAP_ATTRIBUTION: z.string().optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }).optional(),
    CONTACT_EMAIL: z.email('must be an e-mail address').optional(),
    OPERATOR_NAME: z.string().optional(),
    STARTER_PLACES: z.stringbool({ error: 'must be on or off' }).default(true),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
      .default('info'),
  })
  .refine((given) => !given.MONGO_URI || given.JWT_SECRET, {
    path: ['JWT_SECRET'],
    message: 'is required when MONGO_URI is set',
  });

export type Settings = z.output<typeof settingsSchema> & { demo: boolean };

let current: Settings | undefined;

/** Reads the process's settings. An empty variable counts as unset. */
export function loadSettings(environment: NodeJS.ProcessEnv, { demo = false } = {}): Settings {
  const result = settingsSchema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new OperatorError(`The setting ${issue?.path.join('.')} ${issue?.message}.`);
  }
  current = { ...result.data, demo };
  return current;
}

export function settings(): Settings {
  if (!current) throw new Error('Settings were read before loadSettings.');
  return current;
}
