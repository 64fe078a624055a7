import { startTransition, useEffect, useState } from 'react';

/**
 * True until a subject has been drawn once. A long list then draws only what fills the screen,
 * and the rest follows in a render that a touch can interrupt.
 */
export function useIsFirstPass(subject: string): boolean {
  const [drawn, setDrawn] = useState<string>();
  useEffect(() => startTransition(() => setDrawn(subject)), [subject]);
  return drawn !== subject;
}
