import { radius } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { Tappable } from '../Button/Tappable';
import { Icon } from '../Icon/Icon';
import { ListRow, type ListRowProps } from '../ListRow/ListRow';

type Props = Pick<ListRowProps, 'title' | 'detail' | 'icon' | 'aside'> & {
  chosen: boolean;
  onPress(): void;
};

/** One of several options, as a radio card. */
export function ChoiceCard({ icon, aside, chosen, onPress, ...words }: Props) {
  const styles = useStyles();
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.card, chosen && styles.chosen]}
    >
      <ListRow
        {...words}
        leading={icon && <Icon name={icon} size={22} colour="brandText" />}
        aside={
          <>
            {aside}
            <Icon
              name={chosen ? 'radio-button-on' : 'radio-button-off'}
              size={22}
              colour={chosen ? 'brandText' : 'muted'}
            />
          </>
        }
      />
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  card: {
    paddingHorizontal: 14,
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
