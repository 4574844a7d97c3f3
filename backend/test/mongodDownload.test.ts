import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:https';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { findMongod, MONGODB_VERSION } from '../src/database/mongodBinary';
import { startProcess } from './support/command';
import { scratchFolder } from './support/folders';

test.runIf(process.platform === 'linux')(
  "without micromamba, mongod comes from MongoDB's downloads, once",
  async () => {
    const folder = scratchFolder();
    const inFolder = (name) => path.join(folder, name);
    mkdirSync(inFolder('mongodb/bin'), { recursive: true });
    // The archive holds a launcher for the real mongod, padded to a size that the library finds believable.
    writeFileSync(
      inFolder('mongodb/bin/mongod'),
      `#!/bin/sh\nexec "${await findMongod(process.env.MONGOD_BIN)}" "$@"\n`.padEnd(2 ** 21, '#'),
      { mode: 0o755 },
    );
    const archive = execFileSync('tar', ['-czf', '-', '-C', folder, 'mongodb']);
    const certificate =
      'req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out cert.pem -subj /CN=mirror -addext subjectAltName=IP:127.0.0.1';
    execFileSync('openssl', certificate.split(' '), { cwd: folder, stdio: 'ignore' });

    const asked = [];
    const mirror = createServer(
      { key: readFileSync(inFolder('key.pem')), cert: readFileSync(inFolder('cert.pem')) },
      (request, response) => {
        asked.push(request.url);
        response.end(
          request.url.endsWith('.md5') ? `${createHash('md5').update(archive).digest('hex')}  mongodb.tgz` : archive,
        );
      },
    ).listen(0, '127.0.0.1');
    await once(mirror, 'listening');
    onTestFinished(() => mirror.close());

    const environment = {
      PATH: folder,
      PORT: '0',
      MONGOD_BIN: '',
      DATA_DIR: inFolder('data'),
      XDG_CACHE_HOME: inFolder('cache'),
      NODE_EXTRA_CA_CERTS: inFolder('cert.pem'),
      MONGOMS_DOWNLOAD_MIRROR: `https://127.0.0.1:${mirror.address().port}`,
    };
    for (let run = 0; run < 2; run++) {
      const server = await startProcess(environment);
      const { status } = await fetch(`${server.url}/api/health`).finally(() => server.stop());
      expect(status).toBe(200);
    }
    expect(asked.filter((url) => url.endsWith('.tgz'))).toEqual([expect.stringContaining(MONGODB_VERSION)]);
  },
);
