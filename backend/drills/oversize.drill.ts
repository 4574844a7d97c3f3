import { readFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { multipart, signUpAt } from '../test/support/client';
import { startProcess } from '../test/support/command';
import { scratchFolder } from '../test/support/folders';
import { plainImage } from '../test/support/images';

const ACCOUNTS = 30;
const ROUNDS = 3;
const MEMORY_CAP_MB = 768;

const peakMb = (pid) => Math.round(/VmHWM:\s*(\d+)/.exec(readFileSync(`/proc/${pid}/status`, 'utf8'))[1] / 1024);

// Only Linux tells a process's peak memory.
test.runIf(process.platform === 'linux')('oversize requests are refused within a memory cap', async () => {
  const server = await startProcess({ DATA_DIR: scratchFolder(), PORT: '0' });
  onTestFinished(() => server.stop());
  const accounts = await Promise.all(Array.from({ length: ACCOUNTS }, () => signUpAt(server.url)));
  const hugeJson = new Blob([`{"displayName":"${'x'.repeat(5 * 2 ** 20)}"}`]);
  const hugeFile = multipart(Buffer.alloc(20 * 2 ** 20));
  const hugePicture = multipart(await plainImage(16_000, 16_000).png().toBuffer());
  const requests = [
    (account) => account.send('PATCH', '/me', hugeJson),
    (account) => account.send('POST', '/photos', hugeFile),
    (account) => account.send('POST', '/photos', hugePicture),
  ];

  const aloneMs = [];
  for (const request of requests) {
    const start = performance.now();
    expect((await request(accounts[0])).status).toBe(413);
    aloneMs.push(Math.round(performance.now() - start));
  }
  for (let round = 0; round < ROUNDS; round++) {
    // The server may hang up on a body that it has refused and that is still arriving.
    const replies = await Promise.allSettled(
      accounts.flatMap((account) => requests.map((request) => request(account))),
    );
    expect(new Set(replies.flatMap(({ value }) => value?.status ?? []))).toEqual(new Set([413, 429]));
  }

  expect((await accounts[0].get('/emergency-contacts')).items).not.toEqual([]);
  expect(peakMb(server.pid)).toBeLessThan(MEMORY_CAP_MB);
  console.log(`Alone, each was refused in ${aloneMs.join(', ')} ms; the server peaked at ${peakMb(server.pid)} MB`);
});
