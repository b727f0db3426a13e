import type { ReactNode } from 'react';
import { radius } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { Tappable } from '../Button/Tappable';
import { Icon, type IconName } from '../Icon/Icon';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';

type Props = {
  title: string;
  detail?: string;
  icon?: IconName;
  aside?: ReactNode;
  chosen: boolean;
  onPress(): void;
};

/** One of several options, as a radio card. */
export function ChoiceCard({
  title,
  detail,
  icon,
  aside,
  chosen,
  onPress,
}: Props) {
  const styles = useStyles();
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.card, chosen && styles.chosen]}
    >
      <Row gap={12}>
        {icon && <Icon name={icon} size={22} colour="brandText" />}
        <Column gap={2} grow>
          <Text variant="row">{title}</Text>
          {!!detail && (
            <Text variant="meta" colour="muted">
              {detail}
            </Text>
          )}
        </Column>
        {aside}
        <Icon
          name={chosen ? 'radio-button-on' : 'radio-button-off'}
          size={22}
          colour={chosen ? 'brandText' : 'muted'}
        />
      </Row>
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  card: {
    padding: 14,
    borderWidth: 1.5,
    borderRadius: radius.card,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  chosen: {
    borderColor: palette.brandText,
    backgroundColor: palette.brandTint,
  },
}));
