import { parentPort, workerData } from 'node:worker_threads';
import { readPacked } from './packed';

parentPort?.postMessage((workerData as Uint8Array[]).map(readPacked));
