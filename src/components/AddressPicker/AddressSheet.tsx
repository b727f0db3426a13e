import Joi from 'joi';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { Point } from '@domain/geo';
import { sharedLineField } from '@domain/schemas/fields';
import type { MapProps } from '@/device/device';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useJoiForm } from '@/hooks/useJoiForm';
import { useDevice } from '@/providers/outside';
import { radius } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { Button } from '../Button/Button';
import { Callout } from '../Callout/Callout';
import { FieldFrame } from '../Field/FieldFrame';
import { FormTextField } from '../Field/TextField';
import { PlacePin } from '../MapPin/PlacePin';
import { ConfirmSheet } from '../Sheet/ConfirmSheet';
import { Sheet } from '../Sheet/Sheet';
import { Text } from '../Text/Text';
import { LocateButton } from './LocateButton';
import { PlaceFinder } from './PlaceFinder';
import { usePin } from './usePin';

type Address = Point & { address: string };

type Props = {
  title: string;
  initial: Address | null;
  around?: MapProps['circle'];
  /** Why the pin cannot stand there, or null if it can. */
  problemAt?(point: Point): string | null;
  onDone(place: Address): void;
  onClose(): void;
};

const schema = Joi.object({ address: sharedLineField });

/** An address as free text, and its point as a pin on the map. */
export function AddressSheet(props: Props) {
  const { title, initial, around, problemAt, onDone, onClose } = props;
  const { t } = useTranslation(['search', 'common']);
  const { Map } = useDevice();
  const styles = useStyles();
  const { pin, area, ...map } = usePin(initial, around);
  const { control, formState, handleSubmit } = useJoiForm<{ address: string }>(
    schema,
    { address: initial?.address ?? '' },
  );
  const [leaving, setLeaving] = useState(false);

  const unpinned = formState.isSubmitted ? t('address.pinNeeded') : null;
  const problem = pin ? problemAt?.(pin) : unpinned;
  useAnnouncement(problem);
  const confirm = handleSubmit(({ address }) => {
    if (pin && !problem) {
      onDone({ address, lat: pin.lat, lng: pin.lng });
    }
  });

  const footer = (
    <>
      {!!problem && (
        <Callout tone="stopped" icon="alert-circle-outline" text={problem} />
      )}
      <Button
        label={t('address.confirm')}
        disabled={!!pin && !!problem}
        onPress={confirm}
      />
    </>
  );
  function askToLeave() {
    Keyboard.dismiss();
    setLeaving(true);
  }

  return (
    <Sheet
      tall
      title={title}
      onClose={formState.isDirty ? askToLeave : onClose}
      footer={footer}
    >
      <FormTextField
        control={control}
        name="address"
        label={t('address.field')}
        placeholder={t('address.placeholder')}
        autoComplete="street-address"
      />
      <FieldFrame label={t('address.pin')}>
        <PlaceFinder onPick={map.jumpTo}>
          <Map
            label={t('address.map')}
            area={area}
            circle={around}
            pins={
              pin
                ? [
                    {
                      id: 'pin',
                      point: pin,
                      label: t('address.pin'),
                      view: <PlacePin />,
                    },
                  ]
                : []
            }
            onAreaChange={map.lookAt}
            onPressPoint={map.moveTo}
            style={styles.map}
          />
          <Text variant="meta" colour="muted">
            {t(pin ? 'address.movePin' : 'address.dropPin')}
          </Text>
          <LocateButton onLocated={map.jumpTo} />
        </PlaceFinder>
      </FieldFrame>
      {leaving && (
        <ConfirmSheet
          title={t('common:leave.title')}
          text={t('common:leave.body')}
          confirm={{
            kind: 'danger',
            label: t('common:leave.confirm'),
            onPress: onClose,
          }}
          dismissLabel={t('common:leave.stay')}
          onClose={() => setLeaving(false)}
        />
      )}
    </Sheet>
  );
}

const useStyles = themedStyles(palette => ({
  map: {
    height: 280,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: palette.line,
  },
}));
