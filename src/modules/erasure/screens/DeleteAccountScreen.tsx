import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { RefusalCallout } from '@/components/Callout/Callout';
import { Loaded } from '@/components/Loaded/Loaded';
import { PlainPage } from '@/components/Page/PlainPage';
import { ConfirmSheet } from '@/components/Sheet/ConfirmSheet';
import { Blockers } from '../components/Blockers';
import { Commitments } from '../components/Commitments';
import { Effects } from '../components/Effects';
import { useDeletion } from '../hooks/useDeletion';

export function DeleteAccountScreen() {
  const { t } = useTranslation('erasure');
  const { preview, agreed, setAgreed, confirm, busy, refusal } = useDeletion();
  const { data } = preview;
  // The user may be coming back from ending a trip or paying a claim.
  useFocusEffect(preview.retry);
  return (
    <PlainPage
      title={t('title')}
      footer={
        data?.blockers.length === 0 && (
          <>
            <RefusalCallout refusal={refusal} />
            <Button
              kind="danger"
              label={t('delete')}
              onPress={() => setAgreed(data.trips)}
            />
          </>
        )
      }
    >
      <Loaded source={preview}>
        {loaded => (
          <>
            {loaded.blockers.length > 0 ? (
              <Blockers blockers={loaded.blockers} />
            ) : (
              <Commitments {...loaded} />
            )}
            <Effects />
          </>
        )}
      </Loaded>
      {agreed && (
        <ConfirmSheet
          title={t('confirm.title')}
          text={
            agreed.length > 0
              ? t('confirm.trips', { count: agreed.length })
              : t('confirm.text')
          }
          confirm={{
            kind: 'danger',
            label: t('confirm.action'),
            busy,
            onPress: () => confirm(agreed),
          }}
          dismissLabel={t('confirm.keep')}
          onClose={() => setAgreed(null)}
        />
      )}
    </PlainPage>
  );
}
