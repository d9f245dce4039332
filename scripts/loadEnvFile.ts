// Loads .env when it exists. Node's --env-file-if-exists prints a notice when it does not.
import { existsSync } from 'node:fs';

if (existsSync('.env')) process.loadEnvFile();
