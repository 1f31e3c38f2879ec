import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Tag, Tappable } from '@/components/ui';
import { useIsPractice } from '@/hooks/useTeam';
import { layout, radius } from '@/theme';
import { useSyncSummary } from './useSyncSummary';

export function SyncBadge() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useSyncSummary();
  const { title, icon, tone } = useIsPractice()
    ? ({ title: t('sync.badge.practice'), icon: 'sync-off', tone: 'secondary' } as const)
    : summary;
  return (
    <Tappable
      aria-label={t('sync.badge.label', { state: title })}
      onPress={() => navigation.navigate('Sync')}
      style={styles.target}
      testID="sync-badge"
    >
      <Tag label={title} icon={icon} tone={tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, minHeight: layout.touch, justifyContent: 'center', borderRadius: radius.sm },
});
