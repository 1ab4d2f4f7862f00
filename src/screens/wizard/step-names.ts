export const STEP_NAMES = ['route', 'passengers', 'cargo', 'signatures'] as const;

export function getStepName(step: number) {
  return STEP_NAMES[step - 1] ?? 'route';
}
