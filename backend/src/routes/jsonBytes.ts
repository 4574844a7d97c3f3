const encodedRecords = new WeakMap<object, Buffer>();
const COMMA = Buffer.from(',');

/** `JSON.stringify` as bytes. A frozen record is encoded once, so a page of them costs little more than a copy. */
export function jsonBytes(value: unknown): Buffer {
  const chunks: Buffer[] = [];
  let text = '';

  function write(part: unknown): void {
    const encoded = encodedRecords.get(part as object) ?? (isRecord(part) ? encodeRecord(part) : undefined);
    if (encoded) {
      if (text) chunks.push(text === ',' ? COMMA : Buffer.from(text));
      chunks.push(encoded);
      text = '';
    } else if (!holdsRecords(part)) {
      text += JSON.stringify(part) ?? 'null';
    } else if (Array.isArray(part)) {
      text += '[';
      part.forEach((item, index) => {
        if (index) text += ',';
        write(item);
      });
      text += ']';
    } else {
      let separator = '{';
      for (const [key, field] of Object.entries(part)) {
        if (field === undefined) continue;
        text += `${separator}${JSON.stringify(key)}:`;
        write(field);
        separator = ',';
      }
      text += '}';
    }
  }

  write(value);
  if (text) chunks.push(Buffer.from(text));
  return chunks.length === 1 ? (chunks[0] as Buffer) : Buffer.concat(chunks);
}

function isRecord(value: unknown): value is object {
  return typeof value === 'object' && value !== null && Object.isFrozen(value);
}

/** Judges an array by its first item. A wrong guess only costs time. */
function holdsRecords(value: unknown): value is object {
  if (typeof value !== 'object' || value === null) return false;
  return (Array.isArray(value) ? value.slice(0, 1) : Object.values(value)).some(
    (part) => isRecord(part) || holdsRecords(part),
  );
}

function encodeRecord(record: object): Buffer {
  const json = JSON.stringify(record);
  // Memory of its own: a slice of Node's shared pool would keep the whole pool alive.
  const bytes = Buffer.allocUnsafeSlow(Buffer.byteLength(json));
  bytes.write(json);
  encodedRecords.set(record, bytes);
  return bytes;
}
