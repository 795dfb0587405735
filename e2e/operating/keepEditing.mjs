// Another user's edits, on a thread of their own so that sending large files does not slow them. It answers
// a message with the slowest one's time.
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { parentPort, receiveMessageOnPort, workerData } from 'node:worker_threads';

const headers = { authorization: `Bearer ${workerData.token}`, 'content-type': 'application/json' };
// The first request loads the client.
await fetch(`${workerData.url}/health`);
parentPort.postMessage('ready');

let slowest = 0;
for (let count = 0; count === 0 || !receiveMessageOnPort(parentPort); count += 1) {
  const start = performance.now();
  const body = JSON.stringify({ onboarded: count % 2 === 0 });
  const reply = await fetch(`${workerData.url}/profile`, { method: 'PATCH', headers, body });
  assert.equal(await reply.text(), '{}');
  slowest = Math.max(slowest, performance.now() - start);
  await sleep(50);
}
parentPort.postMessage(slowest);
