const FERRIES_ORIGIN = 'https://www.wsdot.wa.gov';
const TRAFFIC_ORIGIN = 'https://wsdot.wa.gov';
export const DEFAULT_TIMEOUT_MS = 8_000;
const QUOTED_CHARACTERS = 200;

export interface OperatorSettings {
  accessCode: string;
  /** One origin in place of the operator's two. */
  baseUrl?: string;
  timeoutMs?: number;
}

export interface OperatorHttp {
  /** JSON from `/ferries/api/<path>`. */
  ferries(path: string): Promise<unknown>;
  /** JSON from `/Traffic/api/<path>`. */
  traffic(path: string): Promise<unknown>;
}

/** The operator's own words for turning a request down. */
export class OperatorRefusal extends Error {}

/** No error from here holds the access code, which travels in the URL and which error pages can echo. */
export function createOperatorHttp({
  accessCode,
  baseUrl,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: OperatorSettings): OperatorHttp {
  async function get(path: string, origin: string, codeParameter: string): Promise<unknown> {
    const url = new URL(path, baseUrl ?? origin);
    url.searchParams.set(codeParameter, accessCode);
    const response = await fetch(url, {
      headers: { accept: 'application/json' },
      signal: AbortSignal.timeout(timeoutMs),
    }).catch((error: Error & { cause?: { code?: string } }) => {
      throw new Error(`${path} did not answer (${error.cause?.code ?? error.name})`);
    });
    const body: unknown = await response.json().catch(() => {
      throw new Error(`${path} answered ${response.status} without JSON`);
    });

    // A refusal has been seen with status 200, so the body decides.
    if (typeof body === 'object' && body !== null && 'Message' in body) {
      throw new OperatorRefusal(String(body.Message).replaceAll(accessCode, '…').slice(0, QUOTED_CHARACTERS));
    }
    if (!response.ok) throw new Error(`${path} answered ${response.status}`);
    return body;
  }

  return {
    ferries: (path) => get(`/ferries/api/${path}`, FERRIES_ORIGIN, 'apiaccesscode'),
    traffic: (path) => get(`/Traffic/api/${path}`, TRAFFIC_ORIGIN, 'AccessCode'),
  };
}
