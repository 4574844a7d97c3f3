import { deletionsJob } from './deletions.job';
import type { Job } from './schedule';
import { sweepFilesJob } from './sweepFiles.job';
import { viewsJob } from './views.job';

export const jobs: Job[] = [viewsJob, sweepFilesJob, deletionsJob];
