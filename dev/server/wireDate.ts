import { pacificIso } from '../../server/pacific';

/** A time as the operator writes it. */
export function wireDate(time: Date): string {
  return `/Date(${time.getTime()}${pacificIso(time).slice(-6).replace(':', '')})/`;
}
