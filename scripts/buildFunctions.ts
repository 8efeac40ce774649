import { runCommand } from './command';
import { writeFunctionsPackage } from './functionsPackage';

runCommand(() => writeFunctionsPackage('functions/src/index.ts', 'dist/functions'));
