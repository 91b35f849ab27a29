import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import type { Db } from '../../db/database.js';
import { addressImports, streets } from '../../db/schema/addresses.js';
import { splitIntoBatches } from '../../db/split-into-batches.js';
import { runTransaction } from '../../db/transaction.js';
import type { NetworkId } from '../networks/network-registry.js';
import { type AddressCounts, collectStreets } from './collect-streets.js';
import type { AddressSource } from './read-address-file.js';
import type { Street } from './street.js';

const STREETS_PER_INSERT = 500;

interface AddressImport {
  networkId: NetworkId;
  sources: AddressSource[];
  /** A demo import never replaces a real one. */
  isDemo: boolean;
}

interface AddressSummary extends AddressCounts {
  streetCount: number;
}

/** Replaces all addresses of a network in one transaction. A refused import changes nothing. */
export async function importAddresses(
  db: Db,
  { networkId, sources, isDemo }: AddressImport,
): Promise<AddressSummary> {
  const { streets: newStreets, counts } = await collectStreets(networkId, sources);
  await saveStreets(db, networkId, isDemo, newStreets);
  return { ...counts, streetCount: newStreets.length };
}

function saveStreets(
  db: Db,
  networkId: NetworkId,
  isDemo: boolean,
  newStreets: Street[],
): Promise<void> {
  const version = randomUUID();
  const isNetworkImport = eq(addressImports.networkId, networkId);
  const rows = newStreets.map((street, streetIndex) => ({ ...street, networkId, streetIndex }));

  return runTransaction(db, async (tx) => {
    // The upsert locks the network's row, which serialises concurrent imports.
    await tx
      .insert(addressImports)
      .values({ networkId, version, isDemo })
      .onDuplicateKeyUpdate({ set: { networkId } });
    const [currentImport] = await tx.select().from(addressImports).where(isNetworkImport);
    if (isDemo && currentImport?.isDemo === false) {
      return;
    }

    await tx.update(addressImports).set({ version, isDemo }).where(isNetworkImport);
    await tx.delete(streets).where(eq(streets.networkId, networkId));
    for (const batch of splitIntoBatches(rows, STREETS_PER_INSERT)) {
      await tx.insert(streets).values(batch);
    }
  });
}
