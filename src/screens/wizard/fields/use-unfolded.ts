import { useState } from 'react';

/** The state of folded fields. They unfold when needed, as for an error, and then stay so. */
export function useUnfolded(isInitiallyUnfolded: boolean, mustUnfold = false) {
  const [isUnfolded, setIsUnfolded] = useState(isInitiallyUnfolded);
  if (mustUnfold && !isUnfolded) setIsUnfolded(true);
  return [isUnfolded, setIsUnfolded] as const;
}
