import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sumBy } from 'es-toolkit';
import { otherParty } from '@domain/threads';
import { shortCount } from '@/components/Badge/CountBadge';
import { Callout } from '@/components/Callout/Callout';
import { useRole } from '@/hooks/useMe';
import { useTripGroup } from '../hooks/useTripGroups';

/** Keeps live trips from hiding behind the role toggle. */
export function OtherRolePointer() {
  const { t } = useTranslation('trips');
  const [role, setRole] = useRole();
  const other = otherParty(role);
  const count = sumBy(
    [useTripGroup('upcoming', other), useTripGroup('active', other)],
    group => group.data?.length ?? 0,
  );
  return (
    count > 0 && (
      <View style={styles.room}>
        <Callout
          tone="underWay"
          icon="swap-horizontal-outline"
          title={t(`list.elsewhere.${other}`, {
            count,
            shown: shortCount(count),
          })}
          text={t(`list.switchTo.${other}`)}
          onPress={() => setRole(other)}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({ room: { paddingBottom: 16 } });
