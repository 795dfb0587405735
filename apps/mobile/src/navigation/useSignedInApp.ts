import { useEffect, useState, type ComponentType } from 'react';

const RETRY_MS = 2000;

/** Fetches the signed-in screens after the first paint, while the user is still typing. */
export function useSignedInApp(): ComponentType | undefined {
  const [loaded, setLoaded] = useState<{ SignedInApp: ComponentType }>();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function loadAfter(delay: number): void {
      timer = setTimeout(() => import('./SignedInApp').then(setLoaded, () => loadAfter(RETRY_MS)), delay);
    }
    loadAfter(0);
    return () => clearTimeout(timer);
  }, []);
  return loaded?.SignedInApp;
}
