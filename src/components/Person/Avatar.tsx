import { View } from 'react-native';
import type { Profile } from '@domain/records/people';
import { radius } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { Icon } from '../Icon/Icon';
import { PublicPhoto } from '../Photo/Photo';
import { Text } from '../Text/Text';

type Props = {
  person: Pick<Profile, 'displayName' | 'avatarUrl'> | null | undefined;
  size?: number;
};

export function Avatar({ person, size = 46 }: Props) {
  const styles = useStyles();
  const shape = [styles.circle, { width: size, height: size }];
  if (person?.avatarUrl) {
    return <PublicPhoto photoUrl={person.avatarUrl} style={shape} />;
  }
  const initials = (person?.displayName ?? '')
    .split(/\s+/, 2)
    .map(([first = '']) => first.toUpperCase())
    .join('');
  return (
    <View aria-hidden style={shape}>
      {initials ? (
        <Text
          variant="heading"
          colour="onBrand"
          allowFontScaling={false}
          style={{ fontSize: size / 3, lineHeight: size / 2 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} colour="onBrand" />
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.brand,
  },
}));
