import { useEffect, useState } from 'react';

const loaded = new Map<() => Promise<unknown>, unknown>();

/**
 * A module that is kept off the launch path, or undefined until it has loaded.
 * Offline in a browser it may never load, so the caller shows something plain
 * meanwhile. Declare `load` outside the component.
 */
export function useLazyModule<Module>(load: () => Promise<Module>): Module | undefined {
  const [module, setModule] = useState(loaded.get(load) as Module | undefined);
  useEffect(() => {
    load().then(
      result => {
        loaded.set(load, result);
        setModule(result);
      },
      () => {},
    );
  }, [load]);
  return module;
}
