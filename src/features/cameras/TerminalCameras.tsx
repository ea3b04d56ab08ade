export function TerminalCameras(_props: { terminalId: number }) {
  return null;
}
