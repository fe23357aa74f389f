import { fileURLToPath } from 'node:url';
import { startServer } from './server.js';

const { url } = await startServer({
  directory: fileURLToPath(new URL('../../content/dist', import.meta.url)),
  port: Number(process.env.DEV_SERVER_PORT ?? 8090),
  // Every interface, so that a phone on the same network can connect.
  host: '0.0.0.0',
});

console.log(`Serving content/dist at ${url}`);
