// `npm run company`: the operator's commands. Each result is printed as one line of JSON.
import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';

import { companyInputSchema } from '@harupum/domain/company';
import { DomainError } from '@harupum/domain/errors';
import { idSchema } from '@harupum/domain/fields';
import { systemTimeSource } from '@harupum/domain/time';
import { attempt, kebabCase } from 'es-toolkit';

import { parseConfiguration } from '../configuration.ts';
import type { ServerContext } from '../context.ts';
import { closeDatabase, createDatabase } from '../database/database.ts';
import { migrateDatabase } from '../database/migrate.ts';
import { runTransaction } from '../database/transaction.ts';
import { createLogger } from '../logger.ts';
import { generateToken } from '../secrets.ts';
import { exitOnStartupError, StartupError } from '../StartupError.ts';
import { insertCompany, listCompanies, replaceApiKey, setCompanyVerified } from './queries.ts';

type CommandContext = Pick<ServerContext, 'database' | 'logger'>;
type Command = (context: CommandContext, args: string[]) => Promise<object | object[]>;

const USAGE = `Usage: npm run company -- COMMAND
  create --name NAME --registration-number NUMBER
  verify ID
  unverify ID
  rotate-key ID
  list`;

const CREATE_OPTIONS = {
  name: { type: 'string' },
  'registration-number': { type: 'string' },
} as const;

function parseCompanyId(args: string[]): string {
  if (args.length !== 1) throw new StartupError(USAGE);
  const companyId = idSchema.safeParse(args[0]).data;
  if (!companyId) throw new StartupError(`ID must be a company's UUID, got ${args[0]}`);
  return companyId;
}

async function createCompany({ database }: CommandContext, args: string[]): Promise<object> {
  const [, options] = attempt(() => parseArgs({ args, options: CREATE_OPTIONS }).values);
  const { name, 'registration-number': registrationNumber } = options ?? {};
  if (!name || !registrationNumber) throw new StartupError(USAGE);

  const { data: input, error } = companyInputSchema.safeParse({ name, registrationNumber });
  if (error) {
    const lines = error.issues.map(
      ({ path, message }) => `--${kebabCase(path.join())}: ${message}`,
    );
    throw new StartupError(lines.join('\n'));
  }

  const company = { ...input, id: randomUUID(), createdAt: systemTimeSource.now().toISOString() };
  const apiKey = generateToken();
  await insertCompany(database, company, apiKey);
  return { id: company.id, apiKey };
}

async function rotateKey({ database }: CommandContext, args: string[]): Promise<object> {
  const apiKey = generateToken();
  const { id } = await replaceApiKey(database, parseCompanyId(args), apiKey);
  return { id, apiKey };
}

function setVerified(context: CommandContext, args: string[], verified: boolean): Promise<object> {
  return runTransaction(context, (transaction) =>
    setCompanyVerified(transaction, parseCompanyId(args), verified),
  );
}

const COMMANDS = new Map<string | undefined, Command>([
  ['create', createCompany],
  ['verify', (context, args) => setVerified(context, args, true)],
  ['unverify', (context, args) => setVerified(context, args, false)],
  ['rotate-key', rotateKey],
  ['list', ({ database }) => listCompanies(database)],
]);

async function runCommand([commandName, ...args]: string[]): Promise<void> {
  const command = COMMANDS.get(commandName);
  if (!command) throw new StartupError(USAGE);

  const logger = createLogger('warn', process.stderr);
  const database = createDatabase(parseConfiguration(process.env).databaseUrl, logger);
  try {
    await migrateDatabase(database);
    const results = [await command({ database, logger }, args)].flat();
    for (const result of results) console.log(JSON.stringify(result));
  } catch (error) {
    throw error instanceof DomainError ? new StartupError(error.message) : error;
  } finally {
    await closeDatabase(database);
  }
}

await runCommand(process.argv.slice(2)).catch(exitOnStartupError);
