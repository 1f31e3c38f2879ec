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
  const { text, icon, tone } = useIsPractice()
    ? ({ text: t('sync.badge.practice'), icon: 'sync-off', tone: 'secondary' } as const)
    : summary;
  return (
    <Tappable
      aria-label={t('sync.badge.label', { state: text })}
      onPress={() => navigation.navigate('Sync')}
      style={styles.target}
      testID="sync-badge"
    >
      <Tag label={text} icon={icon} tone={tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, minHeight: layout.touch, justifyContent: 'center', borderRadius: radius.sm },
});
