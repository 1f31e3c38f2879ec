/** Input that a correct peer on an intact link never sends. It closes the link. */
class ProtocolError extends Error {
  override readonly name = 'ProtocolError';

  constructor(readonly code: string) {
    super(`Bluetooth protocol violation: ${code}`);
  }
}

/** `code` names the violation in the diagnostics log. */
export function assertProtocol(condition: boolean, code: string): asserts condition {
  if (!condition) throw new ProtocolError(code);
}
