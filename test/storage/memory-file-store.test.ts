import { test } from 'vitest';
import { fileStoreContract } from '../contracts/file-store';
import { MemoryFileStore } from '../support/memory-file-store';

for (const { name, run } of fileStoreContract) test(name, () => run(new MemoryFileStore()));
