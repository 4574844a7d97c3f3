import { storeViews } from '../services/views.service';
import type { Job } from './schedule';

export const viewsJob: Job = { name: 'views', everyMs: 30_000, run: storeViews, runsOnStop: true };
