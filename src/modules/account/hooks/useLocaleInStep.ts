import { useEffect, useRef } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { useBackend } from '@/providers/outside';
import { changeOwnUser } from '@/services/ownUser.service';

/** Has mail and pushes come in the language that this phone shows. */
export function useLocaleInStep() {
  const backend = useBackend();
  const { id, locale: stored } = useMe();
  const { locale } = useFormat();
  // Once per choice, or two phones in two languages would take turns for ever.
  const told = useRef<string>(null);
  useEffect(() => {
    if (told.current !== locale && stored !== locale) {
      // Offline, Firestore keeps the write until there is a connection.
      void Promise.allSettled([changeOwnUser(backend, id, { locale })]);
    }
    told.current = locale;
  }, [backend, id, locale, stored]);
}
