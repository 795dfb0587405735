import { parentPort } from 'node:worker_threads';
import { readPacked, type UploadedFile } from './packed';

// The first file loads the encoding detector's tables, so nobody's file is the first.
await readPacked([{ name: '', bytes: Buffer.from('Date,Name,Amount\n2026-01-02,A,-1.00') }]);

parentPort?.on('message', (files: UploadedFile[]) => {
  void readPacked(files).then((packed) => parentPort?.postMessage(packed));
});
