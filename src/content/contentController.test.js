import { QueryClient } from '@tanstack/react-query';
import { createFakeSqlite } from '../../dev/fakes/sqlite.js';
import { createBundledContent, readShippedContent } from '../../tests/support/shippedContent.js';
import { createContentController } from './contentController.js';
import { findRecord } from './contentRepository.js';

const PAGE_BYTES = 4096;

function createEdition(version) {
  const content = readShippedContent();
  content.meta.version = version;
  content.pois[0].title_en = `Edition ${version}`;
  return content;
}

async function openContent(sqlite, bundledVersion = 1) {
  const bundledContent = createBundledContent(createEdition(bundledVersion));
  jest.spyOn(bundledContent, 'readText');
  const content = createContentController(
    { sqlite, bundledContent },
    { invalidateQueries: jest.fn() },
  );
  await content.open();
  return { ...content, bundledContent };
}

/** Reads the edition from both the version and a record, so that a partial import shows. */
async function expectEdition(content, version) {
  const poi = await findRecord(content, 'pois', readShippedContent().pois[0].id);
  expect([content.store.getState().catalog.meta.version, poi.title_en]).toEqual([
    version,
    `Edition ${version}`,
  ]);
}

let sqlite;

function damageRecordPage() {
  const bytes = sqlite.readFile('content.db');
  // The title's first occurrence is in the summary, which `findRecord` does not read.
  const recordOffset = Buffer.from(bytes).lastIndexOf('Edition 1');
  const pageOffset = recordOffset - (recordOffset % PAGE_BYTES);
  sqlite.writeFile('content.db', bytes.fill(0xff, pageOffset, pageOffset + PAGE_BYTES));
}

function failImportWithFullDisk() {
  sqlite.setStatementListener(({ sql }) => {
    if (sql.startsWith('INSERT INTO trails')) {
      throw new Error('database or disk is full');
    }
  });
}

beforeEach(async () => {
  sqlite = await createFakeSqlite();
});

test('a second launch does not read the bundled content', async () => {
  await openContent(sqlite);

  const content = await openContent(sqlite);

  expect(content.bundledContent.readText).not.toHaveBeenCalled();
});

test('an app upgrade installs its newer content', async () => {
  await openContent(sqlite, 1);

  await expectEdition(await openContent(sqlite, 2), 2);
});

test('older bundled content does not replace an installed update', async () => {
  await (await openContent(sqlite, 1)).installUpdate(createEdition(3));

  await expectEdition(await openContent(sqlite, 2), 3);
});

test('an update of the installed version is not applied', async () => {
  const content = await openContent(sqlite, 2);

  expect(await content.installUpdate(createEdition(2))).toBe(false);
});

test('an update may carry unknown fields', async () => {
  const content = await openContent(sqlite);
  const update = { ...createEdition(2), events: [] };
  update.pois[0].rating = 5;

  await content.installUpdate(update);

  await expectEdition(content, 2);
});

test.each([
  ['an unknown schema', (update) => (update.meta.schema_version = 99)],
  ['no pois', (update) => (update.pois = [])],
  ['a repeated id', (update) => update.pois.push(update.pois[0])],
  ['a broken reference', (update) => update.trails[0].object_ids.push('missing')],
  ['a missing translation', (update) => delete update.quests.at(-1).title_pl],
  ['a media key outside its directory', (update) => (update.pois[5].audio_pl = '../user.db')],
  ['a link of another scheme', (update) => (update.pois[5].website = 'intent://scan')],
])('an update with %s leaves the installed content', async (description, damageUpdate) => {
  const content = await openContent(sqlite);
  const update = createEdition(2);
  damageUpdate(update);

  await expect(content.installUpdate(update)).rejects.toBeDefined();

  await expectEdition(content, 1);
});

test('a file that is not a database is rebuilt at launch', async () => {
  sqlite.writeFile('content.db', new Uint8Array(PAGE_BYTES).fill(7));

  await expectEdition(await openContent(sqlite), 1);
});

test('damage that only a later query meets is rebuilt then', async () => {
  await openContent(sqlite);
  damageRecordPage();

  await expectEdition(await openContent(sqlite), 1);
});

test('a full disk during an app upgrade leaves the older content usable', async () => {
  await openContent(sqlite, 1);
  failImportWithFullDisk();

  await expectEdition(await openContent(sqlite, 2), 1);
});

test('a rebuild that failed is repeated by the next query', async () => {
  await openContent(sqlite);
  damageRecordPage();
  const content = await openContent(sqlite);
  failImportWithFullDisk();
  await expect(expectEdition(content, 1)).rejects.toThrow('disk is full');

  sqlite.setStatementListener(() => {});

  await expectEdition(content, 1);
});

test('a query that ran before an app upgrade installed its content is invalidated', async () => {
  await openContent(sqlite, 1);
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const queryKey = ['content', 'pois'];
  queryClient.setQueryData(queryKey, createEdition(1).pois);
  const bundledContent = createBundledContent(createEdition(2));

  await createContentController({ sqlite, bundledContent }, queryClient).open();

  expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true);
});
