/** Hands a file to the user: as a download in a browser, through the share sheet on a phone. */
export type SaveCsv = (name: string, bytes: ArrayBuffer) => Promise<void>;

/** Safari reads the address some time after the click. */
const KEEP_ADDRESS_MS = 60_000;

export const saveCsv: SaveCsv = (name, bytes) => {
  const href = URL.createObjectURL(new Blob([bytes], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS_MS);
  return Promise.resolve();
};
