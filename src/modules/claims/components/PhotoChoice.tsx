import { useTranslation } from 'react-i18next';
import { Tappable } from '@/components/Button/Tappable';
import type { Shot } from '@/components/Evidence/shots';
import { TwoAcross } from '@/components/Evidence/TwoAcross';
import { FieldFrame } from '@/components/Field/FieldFrame';
import { Icon } from '@/components/Icon/Icon';
import { Row } from '@/components/Layout/Layout';
import { Text } from '@/components/Text/Text';
import { radius } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

type Props = {
  shots: (Shot & { photoUrl: string })[];
  photoUrl: string | null;
  onChange(photoUrl: string | null): void;
};

/** Which of a trip's photos later renters may see. A second tap shares none. */
export function PhotoChoice({ shots, photoUrl, onChange }: Props) {
  const { t } = useTranslation('claims');
  const styles = useStyles();
  return (
    <FieldFrame label={t('condition.photo')} hint={t('condition.photoHint')}>
      <TwoAcross>
        {shots.map(shot => {
          const chosen = shot.photoUrl === photoUrl;
          return (
            <Tappable
              key={shot.label}
              role="checkbox"
              aria-checked={chosen}
              aria-label={shot.label}
              onPress={() => onChange(chosen ? null : shot.photoUrl)}
              style={[styles.option, chosen && styles.chosen]}
            >
              {shot.draw({ style: styles.picture })}
              <Row style={styles.caption}>
                <Text variant="metaStrong" grow>
                  {shot.shortLabel}
                </Text>
                <Icon
                  name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
                  colour={chosen ? 'brandText' : 'muted'}
                />
              </Row>
            </Tappable>
          );
        })}
      </TwoAcross>
    </FieldFrame>
  );
}

const useStyles = themedStyles(palette => ({
  option: {
    borderWidth: 1.5,
    borderRadius: radius.card,
    borderColor: palette.line,
    overflow: 'hidden',
  },
  chosen: {
    borderColor: palette.brandText,
    backgroundColor: palette.brandTint,
  },
  picture: { aspectRatio: 4 / 3 },
  caption: { paddingHorizontal: 10, paddingVertical: 6 },
}));
