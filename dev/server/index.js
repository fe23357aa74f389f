import { fileURLToPath } from 'node:url';
import { DEV_SERVER_PORT } from './port.js';
import { startServer } from './server.js';

const { url } = await startServer({
  directory: fileURLToPath(new URL('../../content/dist', import.meta.url)),
  port: DEV_SERVER_PORT,
  // Every interface, so that a phone on the same network can connect.
  host: '0.0.0.0',
});

console.log(`Serving content/dist at ${url}`);
