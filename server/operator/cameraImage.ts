import { hash, randomUUID } from 'node:crypto';

import { DEFAULT_TIMEOUT_MS, type OperatorSettings } from './http';

export const MAX_IMAGE_BYTES = 1024 * 1024;

const OPERATOR_ORIGIN = /^https:\/\/([a-z\d-]+\.)*wsdot\.wa\.gov$/;
/** The operator lists one Fauntleroy approach camera whose image the City of Seattle hosts. */
const CITY_ORIGIN = 'https://www.seattle.gov';
const VERSION_LENGTH = 8;

const START_OF_IMAGE = Buffer.from([0xff, 0xd8]);
const START_OF_SCAN = Buffer.from([0xff, 0xda]);
const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);

export interface CameraImage {
  sourceUrl: string;
  jpeg: Buffer;
  /** A short hash of `jpeg`. */
  version: string;
  /** Null when the `Last-Modified` header is missing or invalid. */
  lastModified: Date | null;
  etag: string | null;
}

/** The camera list is outside input, so its URLs may point only at the known image hosts or at the configured `baseUrl`. */
export function isAllowedImageUrl(url: string, { baseUrl }: Pick<OperatorSettings, 'baseUrl'>): boolean {
  if (!URL.canParse(url)) return false;
  const { origin } = new URL(url);
  return (
    OPERATOR_ORIGIN.test(origin) ||
    origin === CITY_ORIGIN ||
    (baseUrl !== undefined && origin === new URL(baseUrl).origin)
  );
}

/** An image fetched while the camera uploads it has no end marker after its last scan. */
function isCompleteJpeg(bytes: Buffer): boolean {
  return bytes.indexOf(START_OF_IMAGE) === 0 && bytes.lastIndexOf(END_OF_IMAGE) > bytes.lastIndexOf(START_OF_SCAN);
}

function createConditionalHeaders({ etag, lastModified }: CameraImage): Record<string, string> {
  return {
    ...(etag && { 'if-none-match': etag }),
    ...(lastModified && { 'if-modified-since': lastModified.toUTCString() }),
  };
}

async function readBoundedBody(response: Response): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_IMAGE_BYTES) throw new Error(`${response.url} exceeds ${MAX_IMAGE_BYTES} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Sends a conditional request when `cached` came from the same `sourceUrl`, and returns `cached` on status 304. */
export async function downloadImage(
  sourceUrl: string,
  cached: CameraImage | undefined,
  settings: OperatorSettings,
): Promise<CameraImage> {
  // The images have no Cache-Control header and a CDN can ignore the request's, so only a new URL bypasses caches.
  const url = new URL(sourceUrl);
  url.searchParams.set('nocache', randomUUID());
  const response = await fetch(url, {
    headers: cached?.sourceUrl === sourceUrl ? createConditionalHeaders(cached) : {},
    // A redirect could lead away from the allowed origins.
    redirect: 'error',
    signal: AbortSignal.timeout(settings.timeoutMs ?? DEFAULT_TIMEOUT_MS),
  });
  const jpeg = await readBoundedBody(response);
  if (response.status === 304 && cached) return cached;
  if (!response.ok) throw new Error(`${sourceUrl} returned status ${response.status}`);
  if (!isCompleteJpeg(jpeg)) throw new Error(`${sourceUrl} is not a complete JPEG`);

  const lastModifiedMs = Date.parse(response.headers.get('last-modified') ?? '');
  return {
    sourceUrl,
    jpeg,
    version: hash('sha1', jpeg, 'base64url').slice(0, VERSION_LENGTH),
    lastModified: lastModifiedMs > 0 ? new Date(lastModifiedMs) : null,
    etag: response.headers.get('etag'),
  };
}
