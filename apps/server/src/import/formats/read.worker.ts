import { parentPort } from 'node:worker_threads';
import { readTextFile, readUpload } from './read';
import type { UploadedFile } from './statement';

// Loads the encoding detector's tables and has the readers compiled, which halves the first file's time.
const OFX_ROW = '<STMTTRN><TRNTYPE>POS<DTPOSTED>20260102<TRNAMT>-1.00<FITID>1<NAME>SHOP 12345</STMTTRN>\n';
readTextFile(Buffer.from(`<OFX>${OFX_ROW.repeat(1000)}</OFX>`));
readTextFile(Buffer.from(`Date,Name,Amount\n${'01/02/2026,"SHOP 12345",-1.00\n'.repeat(1000)}`));

parentPort?.on('message', (files: UploadedFile[]) => {
  // The server's thread opens JSON in half the time that it takes to receive the objects.
  void readUpload(files).then((readings) => parentPort?.postMessage(JSON.stringify(readings)));
});
