import pLimit from 'p-limit';

/** Password hashes and photos each fill a core. Two at a time leave the rest, and half of Node's threads, to reads. */
export const asHeavyWork = pLimit(2);
