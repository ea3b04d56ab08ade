import { UsageError } from '../command';

const MAX_CHUNK_BYTES = 64 * 1024;

/**
 * Yields the bytes of `input`, and throws a `UsageError` that names `fileName` if they are not UTF-8. An input chunk can
 * be a whole file, so it is split to bound the memory of the decoder and of the reader.
 */
export async function* validateUtf8(
  input: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
  fileName: string,
): AsyncGenerator<Uint8Array> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    for await (const bytes of input) {
      for (let offset = 0; offset < bytes.length; offset += MAX_CHUNK_BYTES) {
        const chunk = bytes.subarray(offset, offset + MAX_CHUNK_BYTES);
        decoder.decode(chunk, { stream: true });
        yield chunk;
      }
    }
    decoder.decode();
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ERR_ENCODING_INVALID_ENCODED_DATA') throw error;
    throw new UsageError(
      `${fileName}: the text is not valid UTF-8. Save the file as UTF-8 ("CSV UTF-8" in a spreadsheet) and import it again.`,
    );
  }
}
