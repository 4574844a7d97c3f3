import { pointSchema } from '@delta/shared/schemas/common';
import * as z from 'zod';
import { create } from 'zustand';
import { storedValue } from './storedValue';

const fixSchema = pointSchema.extend({ accuracyM: z.number().nullable(), at: z.number() });
export type Fix = z.infer<typeof fixSchema>;

export type LocationPermission = 'unasked' | 'granted' | 'denied';

export const useLocationPermission = create<LocationPermission>(() => 'unasked');

export const lastFix = storedValue({ name: 'last-fix', scope: 'device', schema: fixSchema.nullable(), initial: null });
