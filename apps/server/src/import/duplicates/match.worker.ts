import { parentPort, workerData } from 'node:worker_threads';
import { matchRows } from './matching';

parentPort?.postMessage(matchRows(...(workerData as Parameters<typeof matchRows>)));
