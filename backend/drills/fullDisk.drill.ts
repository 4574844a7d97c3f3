import { execFileSync, spawnSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { listingInput } from '../../shared/test/factories';
import { apiClient, signUpAt } from '../test/support/client';
import { runCommand, startProcess } from '../test/support/command';
import { scratchFolder } from '../test/support/folders';

// Mounting a small disk of its own takes root on Linux.
test.runIf(process.platform === 'linux' && process.getuid() === 0)(
  'a full disk gets one sentence and harms nothing',
  async () => {
    const disk = scratchFolder();
    execFileSync('mount', ['-t', 'tmpfs', '-o', 'size=1g', 'tmpfs', disk]);
    onTestFinished(() => execFileSync('umount', ['--lazy', disk]));
    const environment = { DATA_DIR: path.join(disk, 'data'), PORT: '0' };
    const before = await startProcess(environment);
    const { id } = await (await signUpAt(before.url)).post('/listings', listingInput());
    await before.stop();

    const filler = path.join(disk, 'filler');
    spawnSync('dd', ['if=/dev/zero', `of=${filler}`, 'bs=1M']);
    expect(await runCommand(['serve'], environment)).toMatchObject({
      code: 1,
      stderr: 'The disk is full; free some space and try again.\n',
    });

    rmSync(filler);
    const after = await startProcess(environment);
    onTestFinished(() => after.stop());
    expect((await apiClient(after.url).get('/listings')).items).toMatchObject([{ id }]);
  },
);
