import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { carName } from '@domain/format';
import { limits } from '@domain/limits';
import { carsOfHost } from '@domain/queries/core';
import type { Vehicle } from '@domain/records/cars';
import { Callout, RefusalCallout } from '@/components/Callout/Callout';
import { useMe } from '@/hooks/useMe';
import { useList } from '@/hooks/useRecords';
import type { EditorSubject } from '../hooks/useStartingForm';

type Props = {
  subject: EditorSubject;
  car: Vehicle | null;
  isRestored: boolean;
};

/** What a host should know before putting work into the form. */
export function EditorNotices({ subject, car, isRestored }: Props) {
  const { t } = useTranslation('listing');
  const navigation = useNavigation();
  const me = useMe();
  const others = useList(subject.vehicleId ? null : carsOfHost(me.id)).data;
  const most = limits.carsPerHost;
  return (
    <>
      {others?.length === most && (
        <RefusalCallout refusal={{ code: 'tooManyCars', facts: { most } }} />
      )}
      {car?.hidden && (
        <Callout
          tone="stopped"
          icon="eye-off-outline"
          text={t('refusals.carHidden', { car: carName(car) })}
          onPress={() => navigation.navigate('AskSupport')}
        />
      )}
      {isRestored && (
        <Callout icon="document-text-outline" text={t('editor.restored')} />
      )}
      {!!subject.copyOf && (
        <Callout icon="copy-outline" text={t('editor.copied')} />
      )}
    </>
  );
}
