import { UsageError } from '../command';

export interface DownloadLimits {
  timeoutMs: number;
  maxBytes: number;
}

export function isUrl(location: string): boolean {
  return /^https?:\/\//i.test(location);
}

/** Omits the query and credentials of a URL, which can hold an API key. */
export function formatLocation(location: string): string {
  if (!isUrl(location)) return location;
  const { origin, pathname } = new URL(location);
  return origin + pathname;
}

/** Rejects with a `UsageError` that names the address and the cause. */
export async function downloadBytes(url: string, { timeoutMs, maxBytes }: DownloadLimits): Promise<Buffer> {
  const createError = (cause: string) => new UsageError(`${formatLocation(url)}: ${cause}.`);
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
    if (!response.ok) {
      await response.body?.cancel();
      throw createError(`the server answered with status ${response.status}`);
    }
    const chunks: Uint8Array[] = [];
    let byteCount = 0;
    for await (const chunk of response.body ?? []) {
      byteCount += chunk.length;
      if (byteCount > maxBytes) throw createError(`the response is over ${maxBytes} bytes`);
      chunks.push(chunk);
    }
    return Buffer.concat(chunks);
  } catch (error) {
    if (error instanceof UsageError) throw error;
    const { name, cause } = error as Error & { cause?: { code?: string } };
    throw createError(`the download failed (${cause?.code ?? name})`);
  }
}
