import { ensureBuiltinPack } from '../../../publish/sounds/packs';

/** Ahead of the workers, or each would build the pack for itself. */
export default async function globalSetup() {
  await ensureBuiltinPack();
}
