/**
 * Stores records (`{ signs: [...], logos: [...] }`) and PNG files (bytes by path)
 * as the app does, for the next `page.goto` to find.
 */
export async function seedLibrary(page, records, files = {}) {
  const texts = Object.entries(records).flatMap(([kind, list]) =>
    list.map(record => [`${kind}:${record.id}`, JSON.stringify(record)]),
  );
  const pictures = Object.entries(files).map(([path, bytes]) => [
    path,
    Buffer.from(bytes).toString('base64'),
  ]);
  await page.route('**/blank', route =>
    route.fulfill({
      contentType: 'text/html',
      body: '<link rel="icon" href="data:,">',
    }),
  );
  await page.goto('/blank');
  await page.unroute('**/blank');
  await page.evaluate(
    async ([texts, pictures]) => {
      const put = (database, table, rows) =>
        new Promise((resolve, reject) => {
          const opening = indexedDB.open(database, 1);
          opening.onupgradeneeded = () =>
            opening.result.createObjectStore(table);
          opening.onsuccess = () => {
            const writing = opening.result.transaction(table, 'readwrite');
            for (const [key, value] of rows) {
              writing.objectStore(table).put(value, key);
            }
            writing.oncomplete = () => resolve(opening.result.close());
            writing.onerror = reject;
          };
        });
      const toBlob = text =>
        new Blob([Uint8Array.from(atob(text), c => c.charCodeAt(0))], {
          type: 'image/png',
        });
      await put('hailcard', 'entries', [['format', '1'], ...texts]);
      await put(
        'hailcard-files',
        'files',
        pictures.map(([path, text]) => [path, toBlob(text)]),
      );
    },
    [texts, pictures],
  );
}

const readTable = (page, database, table) =>
  page.evaluate(
    ([database, table]) =>
      new Promise(resolve => {
        const opening = indexedDB.open(database, 1);
        opening.onupgradeneeded = () => opening.result.createObjectStore(table);
        opening.onsuccess = () => {
          const reading = opening.result.transaction(table);
          const keys = reading.objectStore(table).getAllKeys();
          const values = reading.objectStore(table).getAll();
          reading.oncomplete = () => {
            opening.result.close();
            resolve(keys.result.map((key, at) => [key, values.result[at]]));
          };
        };
      }),
    [database, table],
  );

export const storedRecords = async (page, kind) =>
  (await readTable(page, 'hailcard', 'entries'))
    .filter(([key]) => key.startsWith(`${kind}:`))
    .map(([, text]) => JSON.parse(text));

export const storedPaths = async page =>
  (await readTable(page, 'hailcard-files', 'files')).map(([path]) => path);
