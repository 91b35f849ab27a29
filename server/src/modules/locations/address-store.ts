import { and, eq, gte } from 'drizzle-orm';

import type { Db } from '../../db/database.js';
import { addressImports, streets } from '../../db/schema/addresses.js';
import type { NetworkId } from '../networks/network-registry.js';
import { type AddressIndex, buildAddressIndex } from './address-search.js';
import type { Street } from './street.js';

const STREETS_PER_PAGE = 1000;

/** This instance's address index of each network. An index is replaced only once it is complete. */
export class AddressStore {
  private readonly entries = new Map<string, { version: string; index: AddressIndex }>();

  constructor(private readonly db: Db) {}

  find(networkId: NetworkId): AddressIndex | undefined {
    return this.entries.get(networkId)?.index;
  }

  async refresh(): Promise<void> {
    for (const { networkId, version } of await this.db.select().from(addressImports)) {
      if (this.entries.get(networkId)?.version === version) {
        continue;
      }
      // If another import commits first, these streets are newer than `version` and load again.
      const index = await buildAddressIndex(await loadStreets(this.db, networkId));
      this.entries.set(networkId, { version, index });
    }
  }
}

/** Reads in pages, so that no result blocks the event loop, and from one snapshot. */
function loadStreets(db: Db, networkId: string): Promise<Street[]> {
  return db.transaction(
    async (tx) => {
      const loadedStreets: Street[] = [];
      let page: Street[];
      do {
        page = await tx
          .select()
          .from(streets)
          .where(
            and(eq(streets.networkId, networkId), gte(streets.streetIndex, loadedStreets.length)),
          )
          .orderBy(streets.streetIndex)
          .limit(STREETS_PER_PAGE);
        loadedStreets.push(...page);
      } while (page.length === STREETS_PER_PAGE);
      return loadedStreets;
    },
    { isolationLevel: 'repeatable read' },
  );
}
