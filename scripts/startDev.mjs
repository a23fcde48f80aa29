// Starts Metro, which serves the phone bundles and the browser preview on one port.
import { parseArgs } from 'node:util';

const { values } = parseArgs({
  options: { port: { type: 'string', default: '8081' } },
  strict: false,
});

console.log(`Preview:            http://localhost:${values.port}/`);
console.log(`With sample studio: http://localhost:${values.port}/?sample\n`);
process.argv.splice(2, 0, 'start');
await import('./expo.mjs');
