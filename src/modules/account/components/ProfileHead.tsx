import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/Badge/Badge';
import { Tappable } from '@/components/Button/Tappable';
import { IconCircle } from '@/components/Icon/Icon';
import { Column } from '@/components/Layout/Layout';
import { Avatar } from '@/components/Person/Avatar';
import { Text } from '@/components/Text/Text';
import { useMe } from '@/hooks/useMe';
import { radius } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { useLicenceStanding } from '../hooks/useLicenceStanding';
import { AvatarSheet } from './AvatarSheet';

export function ProfileHead() {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const me = useMe();
  const { standing, tone, icon } = useLicenceStanding();
  const [editing, setEditing] = useState(false);
  return (
    <Column align="center" gap={10}>
      <View>
        <Avatar person={me} size={96} />
        <Tappable
          aria-label={t('avatar.change')}
          onPress={() => setEditing(true)}
          style={styles.cover}
        >
          <View style={styles.camera}>
            <IconCircle name="camera" size={30} />
          </View>
        </Tappable>
      </View>
      <Column gap={0} style={styles.words}>
        <Text variant="total" centred>
          {me.displayName}
        </Text>
        {!!me.email && (
          <Text colour="muted" centred>
            {me.email}
          </Text>
        )}
      </Column>
      {standing !== 'none' && (
        <Badge
          tone={tone}
          icon={icon}
          label={t(`profile.standing.${standing}`)}
        />
      )}
      {editing && <AvatarSheet onClose={() => setEditing(false)} />}
    </Column>
  );
}

const useStyles = themedStyles(palette => ({
  words: { alignSelf: 'stretch' },
  cover: { position: 'absolute', inset: 0 },
  camera: {
    position: 'absolute',
    right: -4,
    bottom: -2,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: palette.page,
  },
}));
