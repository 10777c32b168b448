import { parseArgs } from 'node:util';
import { version } from '../../../../package.json';
import { backUp } from '../backup/back-up';
import { restore } from '../backup/restore';
import { resetPassword } from './reset-password';
import { serve } from './serve';
import { readSettings, type Settings } from './settings';

const HELP = `Usage: wholesale-parts-crm [command]

Commands
  serve                   Serve the API and the web app (the default)
  backup FILE [--force]   Write all data and photos to FILE; safe while serving
  restore FILE [--force]  Load a backup; stop the server first
  reset-password EMAIL    Print a new password for an account, and end its sign-ins

Options
  --force                 Replace the file or the data that is already there
  --help, --version

Settings, from the environment
  PORT          3000
  HOST          127.0.0.1; 0.0.0.0 serves other computers too
  DATA_DIR      ./data, the folder of the SQLite database
  DATABASE_URL  postgres://… to use PostgreSQL instead
  TRUST_PROXY   The addresses of your reverse proxies, such as loopback
  LOG_LEVEL     warn; info logs every request`;

interface Command {
  operand?: string;
  run(settings: Settings, operand: string, force: boolean): Promise<void>;
}

const COMMANDS = new Map<string, Command>(
  Object.entries({
    serve: { run: serve },
    backup: {
      operand: 'FILE',
      async run(settings, file, force) {
        await backUp(settings, file, { force });
        console.log(`Backed up to ${file}.`);
      },
    },
    restore: {
      operand: 'FILE',
      async run(settings, file, force) {
        await restore(settings, file, { force });
        console.log(`Restored from ${file}.`);
      },
    },
    'reset-password': {
      operand: 'EMAIL',
      async run(settings, email) {
        console.log(`The new password for ${email} is: ${await resetPassword(settings, email)}`);
      },
    },
  } satisfies Record<string, Command>),
);

export async function runCommand(args: string[], env: NodeJS.ProcessEnv): Promise<void> {
  const { values, positionals, tokens } = parseArgs({
    args,
    options: {
      help: { type: 'boolean', short: 'h' },
      version: { type: 'boolean', short: 'v' },
      force: { type: 'boolean' },
    },
    strict: false,
    tokens: true,
  });
  for (const token of tokens) {
    if (token.kind === 'option' && !['help', 'version', 'force'].includes(token.name)) {
      throw new Error(`There is no option ${token.rawName}. See wholesale-parts-crm --help.`);
    }
  }
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(version);

  const [name = 'serve', ...operands] = positionals;
  const command = COMMANDS.get(name);
  if (!command) throw new Error(`There is no command "${name}". See wholesale-parts-crm --help.`);
  if (operands.length !== (command.operand ? 1 : 0)) {
    throw new Error(`Usage: wholesale-parts-crm ${name} ${command.operand ?? ''}`.trim());
  }
  await command.run(readSettings(env), operands[0] ?? '', values.force === true);
}
