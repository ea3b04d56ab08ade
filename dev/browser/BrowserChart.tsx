export function BrowserChart() {
  return null;
}
