const { once } = require('node:events');
const http = require('node:http');
const handler = require('serve-handler');

/** Serves a folder on this computer only. Port 0 takes any free one. */
async function serve(folder, port = 0) {
  const server = http.createServer((request, response) =>
    handler(request, response, { public: folder }),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, close: () => server.close() };
}

exports.serve = serve;
if (require.main === module) serve(process.argv[2], Number(process.argv[3]));
