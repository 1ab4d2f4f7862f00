export function getStatus(
  events: readonly { type: string }[],
): 'issued' | 'delivered' | 'cancelled' {
  const lastType = events.at(-1)?.type;
  return lastType === 'delivered' || lastType === 'cancelled' ? lastType : 'issued';
}
