import { afterAll } from 'vitest';
import { removeTempFolders } from '../support/program';

// Vitest ends its workers without an exit event.
afterAll(removeTempFolders);
