import { useTranslation } from 'react-i18next';
import { limits } from '@domain/limits';
import { Tappable } from '@/components/Button/Tappable';
import { FieldError } from '@/components/Field/FieldFrame';
import { TextBox } from '@/components/Field/TextField';
import { Icon } from '@/components/Icon/Icon';
import { Column, Row } from '@/components/Layout/Layout';
import { useDraft } from '@/hooks/useDraft';
import { radius, sizes } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

type Props = { bookingId: string; paused: boolean; onSend(text: string): void };

export function Composer({ bookingId, paused, onSend }: Props) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const [typed, keep, drop] = useDraft({
    key: `message.${bookingId}`,
    initial: '',
  });
  const text = typed.trim();
  const excess = text.length - limits.message;
  const canSend = text !== '' && excess <= 0 && !paused;
  return (
    <>
      {excess > 0 && (
        <FieldError
          error={t('thread.tooLong', { count: excess, most: limits.message })}
        />
      )}
      <Row align="flex-end">
        <Column grow>
          <TextBox
            label={t('thread.message')}
            placeholder={t('thread.placeholder')}
            value={typed}
            onChangeText={keep}
            wrong={excess > 0}
            multiline
            startsShort
          />
        </Column>
        <Tappable
          aria-label={t('thread.send')}
          disabled={!canSend}
          onPress={() => {
            onSend(text);
            drop();
          }}
          style={[styles.send, canSend && styles.ready]}
        >
          <Icon
            name="arrow-up"
            size={24}
            colour={canSend ? 'onBrand' : 'muted'}
          />
        </Tappable>
      </Row>
    </>
  );
}

const useStyles = themedStyles(palette => ({
  send: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.sunken,
  },
  ready: { backgroundColor: palette.brand },
}));
