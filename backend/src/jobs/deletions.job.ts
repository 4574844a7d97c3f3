import { finishDeletions } from '../services/deletion.service';
import type { Job } from './schedule';

export const deletionsJob: Job = { name: 'deletions', everyMs: 30_000, run: finishDeletions };
