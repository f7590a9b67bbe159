/** Runs `sql` on the app's own connection. Needs the export of dev/index.ts. */
export async function executeSql(page, sql) {
  await page.evaluate((source) => globalThis.harness.connection.execAsync(source), sql);
}
