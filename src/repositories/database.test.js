import { createTestMagnet, createTestMagnets, createTestServices } from "../../test/factories";
import { openSqlJsConnection } from "../../test/sqlJsConnection";
import { createDatabase } from "./database";
import { MIGRATIONS } from "./migrations";

test("a new database is migrated to the latest version", async () => {
  const connection = await openSqlJsConnection();

  await createDatabase(connection);

  expect(await connection.getAllAsync("PRAGMA user_version")).toEqual([
    { user_version: MIGRATIONS.length },
  ]);
});

test("a database from a later release is left untouched", async () => {
  const connection = await openSqlJsConnection();
  await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const expectedBytes = await connection.serializeAsync();

  await expect(createDatabase(connection)).rejects.toMatchObject({ code: "databaseTooNew" });

  expect(await connection.serializeAsync()).toEqual(expectedBytes);
});

test("a record is rolled back when its outbox entry cannot be written", async () => {
  const services = await createTestServices();
  await services.queryRows("DROP TABLE outbox");

  await expect(createTestMagnet(services)).rejects.toThrow("outbox");

  expect(await services.queryRows("SELECT * FROM magnets")).toEqual([]);
});

test("a full disk is reported as storageFull", async () => {
  const services = await createTestServices();
  await services.queryRows("PRAGMA max_page_count = 1");

  const save = createTestMagnets(services, 5, { story: "a".repeat(5000) });

  await expect(save).rejects.toMatchObject({ code: "storageFull" });
});

test.each(["name = ''", "price = 1", "purchaseDate = 'May 2023'", "cropQuad = '[]'"])(
  "the magnets table rejects %s",
  async (assignment) => {
    const services = await createTestServices();
    await createTestMagnet(services);

    const update = services.queryRows(`UPDATE magnets SET ${assignment}`);

    await expect(update).rejects.toThrow("CHECK constraint failed");
  },
);
