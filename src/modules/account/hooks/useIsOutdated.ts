import { compare, validate } from 'compare-versions';
import { useAppStatus } from '@/hooks/useAppStatus';
import { useBackend } from '@/providers/outside';

/** A minimum that is unknown or mistyped locks nobody out. */
export function useIsOutdated() {
  const { appVersion } = useBackend().settings;
  const minimum = useAppStatus().data?.minimumVersion ?? '';
  return validate(minimum) && compare(appVersion, minimum, '<');
}
