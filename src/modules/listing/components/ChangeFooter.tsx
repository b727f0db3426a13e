import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Refusal } from '@domain/refusal';
import { Button } from '@/components/Button/Button';
import { Callout, RefusalCallout } from '@/components/Callout/Callout';
import { Row } from '@/components/Layout/Layout';
import { Text } from '@/components/Text/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormat } from '@/hooks/useFormat';
import type { Change } from '../hooks/carCalendar';
import { useChange } from '../hooks/useChange';

type ClashProps = { refusal: Refusal; bookingId: string; onLeave(): void };

function TripInTheWay({ refusal, bookingId, onLeave }: ClashProps) {
  const navigation = useNavigation();
  const text = useFormat().refusal(refusal);
  useAnnouncement(text);
  return (
    <Callout
      tone="stopped"
      icon="alert-circle-outline"
      text={text}
      onPress={() => {
        onLeave();
        navigation.navigate('Trip', { bookingId });
      }}
    />
  );
}

type Props = {
  /** What saving would keep from renters; null while there is nothing to save. */
  summary: string | null;
  onSave(): Change;
  onRemove?(): Change;
  onClose(): void;
};

/** The foot of a sheet that blocks times, or changes times already blocked. */
export function ChangeFooter({ summary, onSave, onRemove, onClose }: Props) {
  const { t } = useTranslation(['listing', 'common']);
  const { follow, busy, refusal } = useChange(onClose);
  const bookingId = refusal?.facts?.bookingId;
  return (
    <>
      {refusal && bookingId ? (
        <TripInTheWay
          refusal={refusal}
          bookingId={String(bookingId)}
          onLeave={onClose}
        />
      ) : (
        <RefusalCallout refusal={refusal} />
      )}
      {!refusal && (
        <Text variant="row" aria-live="polite" centred>
          {summary}
        </Text>
      )}
      <Row gap={10} align="stretch">
        {onRemove && (
          <Button
            kind="danger"
            label={t('block.remove')}
            disabled={busy}
            onPress={() => follow(onRemove())}
          />
        )}
        <Button
          grow
          label={t(onRemove ? 'common:save' : 'block.confirm')}
          busy={busy}
          disabled={summary === null}
          onPress={() => follow(onSave())}
        />
      </Row>
    </>
  );
}
