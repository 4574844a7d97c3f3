import { execFileSync, spawnSync } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { boatInput, listingInput } from '../../shared/test/factories';
import { apiClient, multipart, signUpAt } from '../test/support/client';
import { runCommand, startProcess } from '../test/support/command';
import { scratchFolder } from '../test/support/folders';

const DISK_FULL = 'The disk is full; free some space and try again.';

function smallDisk() {
  const disk = scratchFolder();
  execFileSync('mount', ['-t', 'tmpfs', '-o', 'size=1g', 'tmpfs', disk]);
  onTestFinished(() => execFileSync('umount', ['--lazy', disk]));
  const filler = path.join(disk, 'filler');
  return {
    environment: { DATA_DIR: path.join(disk, 'data'), PORT: '0' },
    fill: () => spawnSync('dd', ['if=/dev/zero', `of=${filler}`, 'bs=1M']),
    free: () => rmSync(filler),
  };
}

// Mounting a small disk of its own takes root on Linux.
describe.runIf(process.platform === 'linux' && process.getuid() === 0)('a full disk', () => {
  test('at the start gets one sentence and harms nothing', async () => {
    const { environment, fill, free } = smallDisk();
    const before = await startProcess(environment);
    const { id } = await (await signUpAt(before.url)).post('/listings', listingInput());
    await before.stop();

    fill();
    expect(await runCommand(['serve'], environment)).toMatchObject({ code: 1, stderr: `${DISK_FULL}\n` });

    free();
    const after = await startProcess(environment);
    onTestFinished(() => after.stop());
    expect((await apiClient(after.url).get('/listings')).items).toMatchObject([{ id }]);
  });

  test('under a running server gives 503, and with space again every acknowledged file is there', async () => {
    const { environment, fill, free } = smallDisk();
    const server = await startProcess(environment);
    onTestFinished(() => server.stop());
    const account = await signUpAt(server.url);
    const boat = await account.put(`/boats/${randomUUID()}`, boatInput({ editedAt: new Date().toISOString() }));
    const paper = Buffer.concat([Buffer.from('%PDF-1.4\n'), randomBytes(5 * 2 ** 20)]);
    const upload = () => account.send('POST', `/boats/${boat.id}/documents`, multipart(paper, { kind: 'other' }));

    let reply = await upload();
    const acknowledged = [];
    fill();
    for (; reply.status === 201; reply = await upload()) acknowledged.push(reply.body.fileUrl);
    expect(reply.status).toBe(503);
    await expect.poll(() => server.output.stdout, { timeout: 60_000 }).toContain(DISK_FULL);

    free();
    await expect.poll(async () => (await upload()).status, { timeout: 90_000, interval: 1000 }).toBe(201);
    expect(acknowledged).not.toEqual([]);
    for (const fileUrl of acknowledged) expect(paper.equals(await account.get(fileUrl))).toBe(true);
    console.log(`${acknowledged.length} files acknowledged, none lost`);
  });
});
