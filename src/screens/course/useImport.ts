// The two ends of every import: choosing files, and saving the legs as one change that can be undone.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { type ImportedLeg, importPatches } from '@/domain/course/importLegs';
import { useStores } from '@/hooks/useStores';
import { useSave, useTeam } from '@/hooks/useTeam';
import { pickFiles } from '@/services/device/files';

/** Gives no files if the user cancels, or if the picker fails, which the user is told. */
export function usePickFiles(): typeof pickFiles {
  const { t } = useTranslation();
  const { notices } = useStores();
  return (options) =>
    pickFiles(options).catch(() => {
      notices.getState().show({ text: t('imports.refusal.unreadable'), isProblem: true });
      return [];
    });
}

export function useSaveImport() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notices } = useStores();
  const team = useTeam();
  const save = useSave();
  return async (legs: readonly ImportedLeg[], removeLeftOver?: boolean) => {
    const saved = await save(
      importPatches(team, legs, removeLeftOver),
      t('imports.imported', { count: legs.length }),
    );
    if (!saved) return;
    if (!saved.change) notices.getState().show({ text: t('imports.nothingNew') });
    navigation.goBack();
  };
}
