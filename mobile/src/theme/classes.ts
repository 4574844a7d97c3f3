import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

const merge = extendTailwindMerge({ extend: { theme: { borderRadius: ['control', 'panel', 'header'] } } });

/** Joins class names; of two that clash, the later wins. */
export function classes(...names: ClassValue[]): string {
  return merge(clsx(names));
}
