import { createContext, useContext } from 'react';
import { invariant } from 'es-toolkit';
import type { Outside } from '@/store/outside';

export const OutsideContext = createContext<Outside | null>(null);

function useOutside() {
  const outside = useContext(OutsideContext);
  invariant(outside, 'The entry point hands App a device and a backend.');
  return outside;
}

export const useDevice = () => useOutside().device;
export const useBackend = () => useOutside().backend;
