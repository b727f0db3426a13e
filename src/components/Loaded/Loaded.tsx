import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Loadable } from '@/hooks/loadable';
import { useFormat } from '@/hooks/useFormat';
import { Spinner, StateMessage } from './StateMessage';

function NotLoaded({ data, refusal, retry }: Loadable<unknown>) {
  const { t } = useTranslation();
  const format = useFormat();
  if (data === null) {
    return (
      <StateMessage
        icon="help-outline"
        tone="done"
        title={t('states.missing')}
        text={t('states.missingHint')}
      />
    );
  }
  if (!refusal) {
    return <Spinner />;
  }
  return refusal.code === 'offline' ? (
    <StateMessage
      icon="cloud-offline-outline"
      tone="waiting"
      title={t('states.offline')}
      text={t('states.offlineHint')}
    />
  ) : (
    <StateMessage
      icon="alert-circle-outline"
      tone="stopped"
      title={t('states.failed')}
      text={format.refusal(refusal)}
      action={{ label: t('retry'), onPress: retry }}
    />
  );
}

type Props<Data> = {
  source: Loadable<Data | null>;
  /** Wraps the other states, where the loaded content draws its own page. */
  frame?(state: ReactNode): ReactNode;
  children(data: Data): ReactNode;
};

/** Draws its data, or else the loading, offline, failed or missing state. */
export function Loaded<Data>({
  source,
  frame = state => state,
  children,
}: Props<Data>) {
  const { data, refusal, retry } = source;
  return data === undefined || data === null
    ? frame(<NotLoaded data={data} refusal={refusal} retry={retry} />)
    : children(data);
}
