export function StartPointSheet(_props: { onClose(): void }) {
  return null;
}
