import { isEqual } from 'es-toolkit/predicate';
import { startTransition, useEffect, useRef, useState } from 'react';
import { useRegion } from '../../context/RegionContext';
import { drawBase, type BaseDrawing } from '../../map/drawBase';
import type { SceneDrawing } from '../../map/drawScene';
import type { Label } from '../../map/Labeller';
import { Pacer } from '../../transit/Pacer';

export interface Drawing {
  scene: SceneDrawing;
  base: BaseDrawing | null;
}

/** At first the scene alone. After that, the last whole drawing stays until the next is ready. */
export function useDrawing(scene: SceneDrawing): Drawing {
  const { baseMap } = useRegion();
  const [drawing, setDrawing] = useState<Drawing | null>(null);
  const lastLabels = useRef<Label[]>([]);

  useEffect(() => {
    const work = new AbortController();
    if (baseMap) {
      void drawBase(baseMap, scene, lastLabels.current, new Pacer(work.signal))
        // A tile that cannot be read must not cost the rider their trip.
        .catch(() => null)
        .then(base => {
          if (!work.signal.aborted) {
            lastLabels.current = base?.labels ?? [];
            startTransition(() => setDrawing({ scene, base }));
          }
        });
    }
    return () => work.abort();
  }, [baseMap, scene]);

  if (!baseMap || !drawing) {
    return { scene, base: null };
  }
  // A scene that changes under a still camera need not wait.
  return isEqual(drawing.scene.view, scene.view) ? { scene, base: drawing.base } : drawing;
}
