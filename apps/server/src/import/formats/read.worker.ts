import { parentPort, workerData } from 'node:worker_threads';
import { readPacked, type UploadedFile } from './packed';

parentPort?.postMessage(await readPacked(workerData as UploadedFile[]));
