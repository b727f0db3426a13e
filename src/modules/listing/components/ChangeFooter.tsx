import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { RefusalCallout } from '@/components/Callout/Callout';
import { Row } from '@/components/Layout/Layout';
import { Text } from '@/components/Text/Text';
import type { Change } from '../hooks/carCalendar';
import { useChange } from '../hooks/useChange';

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
  const navigation = useNavigation();
  const { follow, busy, refusal } = useChange(onClose);
  const bookingId = refusal?.facts?.bookingId;
  return (
    <>
      <RefusalCallout refusal={refusal} />
      {!!bookingId && (
        <Button
          kind="quiet"
          small
          label={t('block.openTrip')}
          onPress={() => {
            onClose();
            navigation.navigate('Trip', { bookingId: String(bookingId) });
          }}
        />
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
