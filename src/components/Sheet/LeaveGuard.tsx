import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before a changed form is left, by a button, a swipe or Android's back. */
export function LeaveGuard({ changed }: { changed: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(changed, ({ data }) => setLeaving(data.action));
  return (
    leaving && (
      <ConfirmSheet
        title={t('leave.title')}
        text={t('leave.body')}
        confirm={{
          kind: 'danger',
          label: t('leave.confirm'),
          onPress: () => navigation.dispatch(leaving),
        }}
        dismissLabel={t('leave.stay')}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
