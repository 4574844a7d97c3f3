import { randomUUID } from 'node:crypto';
import { boatInput } from '../../../shared/test/factories';

export const PDF = Buffer.from('%PDF-1.4\n1 0 obj\n<< /Type /Catalog >>\nendobj\ntrailer\n<< /Root 1 0 R >>\n%%EOF\n');

export const newBoat = (owner, fields = {}) =>
  owner.put(`/boats/${randomUUID()}`, { ...boatInput(fields), editedAt: '2026-01-01T00:00:00Z' });
