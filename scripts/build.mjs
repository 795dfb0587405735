// npm run build [-- server | web]
import { build } from './lib/build.mjs';
import { install } from './lib/install.mjs';

const parts = process.argv.slice(2);
install();
await build(parts.length > 0 ? parts : undefined);
