// What a captain can do to the course as a whole.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type PickerOption, PickerSheet } from '@/components/ui';
import { writeTable } from '@/domain/course/table/writeTable';
import { isDraft } from '@/domain/course/totals';
import { useFormat } from '@/hooks/useFormat';
import { useStores } from '@/hooks/useStores';
import { useTeam } from '@/hooks/useTeam';
import { shareTextFile } from '@/services/device/share';

type Tool = 'ImportCourse' | 'Loops' | 'ReorderLegs' | 'ClosingTimes' | 'Temperatures' | 'export';

export function CourseTools() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { notices } = useStores();
  const { units } = useFormat();
  const team = useTeam();
  const [isOpen, setIsOpen] = useState(false);

  async function exportCourse() {
    const { show } = notices.getState();
    const draft = team.legs.find(isDraft);
    if (draft) return show({ text: t('course.tools.exportDraft', { number: draft.number }) });
    const title = t('course.tools.exportName', { race: team.race.name });
    const outcome = await shareTextFile(title, 'csv', writeTable(team, units));
    if (outcome === 'failed') show({ text: t('course.tools.exportFailed'), isProblem: true });
  }

  const tools: PickerOption<Tool>[] = [
    {
      value: 'ImportCourse',
      icon: 'file-import-outline',
      label: t('imports.title'),
      detail: t('imports.formats'),
    },
    { value: 'Loops', icon: 'repeat', label: t('course.loops.title'), detail: t('course.tools.loops') },
    {
      value: 'ReorderLegs',
      icon: 'swap-vertical',
      tone: 'accent',
      label: t('course.reorder.title'),
      detail: t('course.tools.reorder'),
    },
    {
      value: 'ClosingTimes',
      icon: 'clock-alert-outline',
      tone: 'accent',
      label: t('closing.title'),
      detail: t('closing.toolDetail'),
    },
    {
      value: 'Temperatures',
      icon: 'thermometer',
      tone: 'accent',
      label: t('course.temperatures.title'),
      detail: t('course.tools.temperatures'),
    },
    {
      value: 'export',
      icon: 'export-variant',
      tone: 'info',
      label: t('course.tools.export'),
      detail: t('course.tools.exportDetail'),
    },
  ];

  return (
    <>
      <Button
        size="small"
        variant="tonal"
        icon="tune-variant"
        label={t('course.tools.short')}
        accessibilityLabel={t('course.tools.open')}
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet
        visible={isOpen}
        title={t('course.tools.open')}
        options={tools}
        onPick={(tool) => (tool === 'export' ? exportCourse() : navigate(tool))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
