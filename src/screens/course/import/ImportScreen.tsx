// The one import: any pasted table or picked file, with its questions and a preview before anything changes.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, FormScreen, ScreenList, Stack } from '@/components/ui';
import { buildImportPatches, type ImportOptions, listLeftOverLegs } from '@/domain/course/importLegs';
import type { Match } from '@/domain/course/map/readMaps';
import { findOpenQuestion } from '@/domain/course/questions';
import { isDraft } from '@/domain/course/totals';
import { useFormat } from '@/hooks/useFormat';
import { useStores } from '@/hooks/useStores';
import { useSave, useTeam } from '@/hooks/useTeam';
import { getRejectionText } from '@/i18n/importProblems';
import type { SharedFile } from '@/lib/files';
import { type Column, Columns, RolePicker } from './Columns';
import { Exchanges } from './Exchanges';
import { LegPicker, UnusedLines } from './Lines';
import { PreviewCard } from './PreviewCard';
import { Questions } from './Questions';
import { Source } from './Source';
import { Summary } from './Summary';
import { useCourseImport } from './useCourseImport';

export function ImportScreen({ route }: { route: { params?: { files?: SharedFile[] } } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { diagnostics, notices } = useStores();
  const format = useFormat();
  const team = useTeam();
  const save = useSave();
  const state = useCourseImport(route.params?.files);
  const { legs, questions, rejection, table, map } = state.reading;
  const [editedColumn, setEditedColumn] = useState<Column>();
  const [editedMatch, setEditedMatch] = useState<Match>();
  const [chosenOptions, setChosenOptions] = useState<ImportOptions>({});

  // Separate files are often imported a few at a time, so they say nothing about the number of legs.
  const isOneDocument = !!table || (legs.length > 1 && state.fileNames?.length === 1);
  const areLeftOverUnused = listLeftOverLegs(team, legs).every((leg) => isDraft(leg) && !leg.runnerId);
  const options = { removesLeftOver: isOneDocument && areLeftOverUnused, ...chosenOptions };

  async function saveImport() {
    const patches = buildImportPatches(team, legs, options);
    const saved = await save(patches, t('imports.imported', { count: legs.length }));
    if (!saved) return;
    diagnostics.logEvent('import.saved', { legCount: legs.length, hasTable: !!table, hasMap: !!map });
    if (!saved.change) notices.getState().show({ text: t('imports.nothingNew') });
    navigation.goBack();
  }

  const header = (
    <Stack gap="lg">
      {state.progressCard ?? <Source state={state} />}
      <Questions questions={questions} onAnswer={state.addAnswers} />
      {rejection && <Banner tone="error" text={getRejectionText(rejection, format)} />}
      {table && <Columns table={table} onAnswer={state.addAnswers} onEdit={setEditedColumn} />}
      {map && <Exchanges map={map} state={state} />}
      {map && <UnusedLines matches={map.matches} onEdit={setEditedMatch} />}
      {legs.length > 0 && (
        <Summary
          reading={state.reading}
          options={options}
          onChange={(changed) => setChosenOptions({ ...chosenOptions, ...changed })}
        />
      )}
    </Stack>
  );

  return (
    <FormScreen
      title={t('imports.heading')}
      scroll={false}
      saveLabel={t('imports.import')}
      saveDisabled={legs.length === 0 || !!findOpenQuestion(questions)}
      isDirty={legs.length + questions.length > 0 || state.text.trim() !== ''}
      onSave={saveImport}
    >
      <ScreenList
        data={legs}
        initialNumToRender={6}
        windowSize={7}
        removeClippedSubviews={false}
        ListHeaderComponent={header}
        renderItem={({ item }) => <PreviewCard leg={item} reading={state.reading} onEdit={setEditedMatch} />}
      />
      {editedColumn && (
        <RolePicker state={state} column={editedColumn} onClose={() => setEditedColumn(undefined)} />
      )}
      {editedMatch && (
        <LegPicker state={state} match={editedMatch} onClose={() => setEditedMatch(undefined)} />
      )}
    </FormScreen>
  );
}
