import { sql } from 'drizzle-orm';
import { mysqlTable } from 'drizzle-orm/mysql-core';
import Papa from 'papaparse';

import { computeSha256 } from '../../src/common/hash.js';
import type { CoreContext } from '../../src/context.js';
import { idColumn } from '../../src/db/columns.js';
import { importGtfs } from '../../src/modules/gtfs/import-gtfs.js';
import { importAddresses } from '../../src/modules/locations/import-addresses.js';
import { buildSampleGtfs } from './build-sample-gtfs.js';
import { SAMPLE_NETWORKS } from './definitions/index.js';
import type { SampleNetwork } from './sample-network.js';

const ADDRESS_COLUMNS = ['numero', 'nom_voie', 'code_postal', 'nom_commune', 'lat', 'lon', 'rep'];

/** The digest of each network's last imported files. Dev only, hence outside the migrations. */
const sampleDigests = mysqlTable('dev_sample_digests', {
  networkId: idColumn().primaryKey(),
  digest: idColumn().notNull(),
});

/** Imports the sample networks that are new or changed. The importers keep any real import. */
export async function seedSampleNetworks({ db, timetables }: CoreContext): Promise<void> {
  await db.execute(sql`
    CREATE TABLE IF NOT EXISTS ${sampleDigests}
      (network_id varchar(64) PRIMARY KEY, digest varchar(64) NOT NULL)`);
  const importedDigests = new Set((await db.select().from(sampleDigests)).map((row) => row.digest));

  async function seedNetwork(network: SampleNetwork): Promise<void> {
    const networkId = network.id;
    const zip = buildSampleGtfs(network);
    const addressCsv = buildAddressCsv(network);
    const digest = computeSha256(Buffer.concat([zip, addressCsv]));
    if (importedDigests.has(digest)) {
      return;
    }

    await importGtfs(db, { networkId, zips: [zip], isDemo: true });
    await importAddresses(db, { networkId, sources: [addressCsv], isDemo: true });
    await db
      .insert(sampleDigests)
      .values({ networkId, digest })
      .onDuplicateKeyUpdate({ set: { digest } });
  }

  for (const network of SAMPLE_NETWORKS) {
    await seedNetwork(network);
  }
  await timetables.refresh();
}

function buildAddressCsv({ addresses }: SampleNetwork): Buffer {
  return Buffer.from(
    Papa.unparse({ fields: ADDRESS_COLUMNS, data: addresses }, { delimiter: ';' }),
  );
}
