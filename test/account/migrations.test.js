import { switchMode } from '../../app/services/account';
import { openDatabase } from '../../app/services/database/openDatabase';
import { createSqlJsSqlite } from '../support/createSqlJsSqlite';
import { launchApp, launchSynced } from '../support/launchApp';

const FIRST_MIGRATION = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept')";

async function createFirstVersion() {
  const sqlite = createSqlJsSqlite();
  await openDatabase(sqlite, 'test.db', [FIRST_MIGRATION]);
  return sqlite;
}

const listNotes = (database) =>
  database.read((connection) => connection.getAllAsync('SELECT * FROM notes'));

test('only the migrations that a database lacks are run', async () => {
  const database = await openDatabase(await createFirstVersion(), 'test.db', [
    FIRST_MIGRATION,
    'ALTER TABLE notes ADD rank DEFAULT 1',
  ]);
  expect(await listNotes(database)).toEqual([{ text: 'kept', rank: 1 }]);
});

test('a migration that fails leaves the earlier version whole', async () => {
  const sqlite = await createFirstVersion();
  await expect(
    openDatabase(sqlite, 'test.db', [FIRST_MIGRATION, 'DELETE FROM notes; NOT SQL']),
  ).rejects.toThrow('syntax error');
  expect(await listNotes(await openDatabase(sqlite, 'test.db', [FIRST_MIGRATION]))).toEqual([
    { text: 'kept' },
  ]);
});

test.each(['settings.db', 'live.db'])(
  'a %s from a newer version is refused, untouched',
  async (fileName) => {
    const { device } = await launchSynced();
    const file = device.sqlite.files.get(fileName);
    file.exec('PRAGMA user_version = 99');
    const expectedBytes = Buffer.from(file.export());
    const app = await launchApp(device);
    expect(app.getState().session.status).toBe('newerSchema');
    expect(Buffer.from(file.export()).equals(expectedBytes)).toBe(true);
  },
);

test('a damaged demo database is replaced at launch', async () => {
  const { device, services } = await launchSynced();
  await switchMode(services, 'demo');
  device.sqlite.files.get('demo.db').exec('DROP TABLE rate_tables');
  expect((await launchApp(device)).getState().session.status).toBe('ready');
});
