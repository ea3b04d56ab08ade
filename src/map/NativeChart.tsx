export function NativeChart() {
  return null;
}
