import type { RecordWriter } from './recordWriter';

/** Once closed it stores nothing, so that work still in flight cannot write after a sign-out, or bring a wiped record back. */
export function closableWriter(
  writer: RecordWriter,
): RecordWriter & { close(): void } {
  let closed = false;
  return {
    ...writer,
    write: async (key, value) => !closed && writer.write(key, value),
    flush: async () => !closed && writer.flush(),
    close() {
      closed = true;
    },
  };
}
