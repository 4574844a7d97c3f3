import { useEffect, useEffectEvent, useRef, useState } from 'react';
import * as z from 'zod';
import { accountKey, rows } from '../store/rows';
import { useUser } from '../store/session.store';

const draftSchema = z.object({ values: z.record(z.string(), z.unknown()), idempotencyKey: z.string() });

/** Keeps a form's changed values on the device, and hands back those left from an earlier visit. */
export function useDraft(
  name: string | undefined,
  changedValues: object | undefined,
  idempotencyKey: string,
  onFound: (draft: z.infer<typeof draftSchema>) => void,
): { restored: boolean; remove(): Promise<void> } {
  const userId = useUser()?.id;
  const key = name && accountKey(userId, `draft.${name}`);
  const [restored, setRestored] = useState(false);
  const written = useRef(false);

  const restore = useEffectEvent((draft: z.infer<typeof draftSchema> | undefined) => {
    if (!draft || changedValues) return;
    onFound(draft);
    setRestored(true);
  });
  useEffect(() => {
    if (key) void rows.read(key, draftSchema).then((draft) => restore(draft));
  }, [key]);

  useEffect(() => {
    if (!key || (!changedValues && !written.current)) return;
    written.current = true;
    // With storage full the form still works; it only forgets on a restart.
    (changedValues ? rows.write(key, { values: changedValues, idempotencyKey }) : rows.remove(key)).catch(() => {});
  }, [key, changedValues, idempotencyKey]);

  async function remove(): Promise<void> {
    setRestored(false);
    if (key) await rows.remove(key).catch(() => {});
  }
  return { restored, remove };
}
