import { chunk } from 'es-toolkit/array/chunk';
import { uniq } from 'es-toolkit/array/uniq';
import * as v from 'valibot';
import { CONTENT_COLLECTIONS } from './contentCollections.js';
import { CONTENT_SCHEMA_VERSION, contentMetaSchema } from './contentSchema.js';

// Each batch is validated and inserted in one turn of the event loop, so taps are served between.
const BATCH_SIZE = 100;

const documentSchema = v.object({
  meta: v.object({
    ...contentMetaSchema.entries,
    schema_version: v.literal(CONTENT_SCHEMA_VERSION),
  }),
  ...Object.fromEntries(CONTENT_COLLECTIONS.map(({ name }) => [name, v.array(v.unknown())])),
  pois: v.pipe(v.array(v.unknown()), v.nonEmpty()),
});

// Full records have tables of their own, so that a list reads a tenth of the pages.
const RECREATE_TABLES_SQL = `
  ${CONTENT_COLLECTIONS.map(
    ({ name }) => `
      DROP TABLE IF EXISTS ${name};
      CREATE TABLE ${name} (id TEXT PRIMARY KEY, summary TEXT NOT NULL);
      DROP TABLE IF EXISTS ${name}_records;
      CREATE TABLE ${name}_records (id TEXT PRIMARY KEY, record TEXT NOT NULL);`,
  ).join('')}
  CREATE INDEX pois_by_position ON pois (summary ->> 'lat', summary ->> 'lon');
  DROP TABLE IF EXISTS poi_links;
  CREATE TABLE poi_links (collection TEXT NOT NULL, record_id TEXT NOT NULL, poi_id TEXT NOT NULL);
  CREATE INDEX poi_links_by_poi ON poi_links (poi_id);
  DROP TABLE IF EXISTS meta;
  CREATE TABLE meta (record TEXT NOT NULL);
  PRAGMA user_version = ${CONTENT_SCHEMA_VERSION};
`;

function parseRecord(collection, input, idsByCollection) {
  const record = v.parse(collection.schema, input);
  for (const [targetName, ids] of Object.entries(collection.getReferences(record))) {
    const unknownId = ids.find((id) => !idsByCollection[targetName].has(id));
    if (unknownId) {
      throw new Error(`${collection.name} "${record.id}" refers to unknown id "${unknownId}".`);
    }
  }
  idsByCollection[collection.name].add(record.id);
  return record;
}

function insertAsJson(transaction, tableName, values) {
  return transaction.execute(
    `INSERT INTO ${tableName} VALUES ${values.map(() => '(?, ?)').join()}`,
    values.flatMap((value) => [value.id, JSON.stringify(value)]),
  );
}

async function insertRecords(transaction, collection, records) {
  await insertAsJson(transaction, collection.name, records.map(collection.createSummary));
  await insertAsJson(transaction, `${collection.name}_records`, records);
  const links = records.flatMap((record) =>
    uniq(collection.getReferences(record).pois ?? []).map((poiId) => [record.id, poiId]),
  );
  if (links.length > 0) {
    await transaction.execute(
      'INSERT INTO poi_links SELECT ?, value ->> 0, value ->> 1 FROM json_each(?)',
      [collection.name, JSON.stringify(links)],
    );
  }
}

/**
 * Replaces all content with the parsed content.json in one transaction. Any invalid record, broken
 * reference or repeated id rejects and leaves the database as it was.
 */
export async function importContent(database, input, onProgress) {
  const document = v.parse(documentSchema, input);
  const batches = CONTENT_COLLECTIONS.flatMap((collection) =>
    chunk(document[collection.name], BATCH_SIZE).map((inputs) => ({ collection, inputs })),
  );
  const idsByCollection = Object.fromEntries(
    CONTENT_COLLECTIONS.map(({ name }) => [name, new Set()]),
  );

  await database.runTransaction(async (transaction) => {
    await transaction.executeScript(RECREATE_TABLES_SQL);
    for (const [index, { collection, inputs }] of batches.entries()) {
      const records = inputs.map((record) => parseRecord(collection, record, idsByCollection));
      await insertRecords(transaction, collection, records);
      onProgress?.((index + 1) / batches.length);
    }
    await transaction.execute('INSERT INTO meta VALUES (?)', [JSON.stringify(document.meta)]);
  });
}
