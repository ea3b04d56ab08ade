/** Like `Number`, but also reads a decimal comma and a Unicode minus sign, as spreadsheets write them. */
export function parseDecimal(text: string): number {
  return Number(text.replace(',', '.').replace('\u2212', '-'));
}
