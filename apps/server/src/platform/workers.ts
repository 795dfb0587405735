import { Worker, type WorkerOptions } from 'node:worker_threads';

/** Starts `NAME.worker.ts` from beside a module, whether the server runs bundled or from its source. */
export function startWorker(name: string, besideUrl: string, options: WorkerOptions = {}): Worker {
  if (!besideUrl.endsWith('.ts')) return new Worker(new URL(`./${name}.worker.js`, besideUrl), options);
  const path = JSON.stringify(new URL(`./${name}.worker.ts`, besideUrl).href);
  const loader = `import('tsx/esm/api').then(({ tsImport }) => tsImport(${path}, ${path}))`;
  return new Worker(loader, { ...options, eval: true, execArgv: [] });
}
