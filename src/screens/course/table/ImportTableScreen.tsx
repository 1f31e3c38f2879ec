// A pasted or saved leg table, with what will be imported shown before anything changes.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LegSummary } from '@/components/course/LegSummary';
import {
  Banner,
  Card,
  Fact,
  FormScreen,
  ListGroup,
  ScreenList,
  Section,
  Stack,
  SwitchRow,
} from '@/components/ui';
import { writePoint } from '@/domain/course/coordinates';
import { exchangeBetween, type ImportedLeg, legsLeftOver } from '@/domain/course/importLegs';
import type { Role, TableReading } from '@/domain/course/table/types';
import { isDraft } from '@/domain/course/totals';
import { useFormat } from '@/hooks/useFormat';
import { useTeam } from '@/hooks/useTeam';
import { refusalText } from '@/i18n/importProblems';
import { ImportSummary } from '../ImportSummary';
import { useSaveImport } from '../useImport';
import { type Column, Columns, RolePicker } from './Columns';
import { Questions } from './Questions';
import { TableSource } from './TableSource';
import { useTableImport } from './useTableImport';

const MOST_ROWS_NAMED = 6;

function placeBetween(before?: ImportedLeg, after?: ImportedLeg): string {
  const { name, point = null } = exchangeBetween(before, after);
  return name ?? writePoint(point);
}

export function ImportTableScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useTeam();
  const saveImport = useSaveImport();
  const table = useTableImport();
  const { reading, refusal } = table;
  const legs = reading?.legs ?? [];
  const leftOver = legsLeftOver(team, legs);
  const [changing, setChanging] = useState<Column>();
  const [removesByChoice, setRemovesByChoice] = useState<boolean>();
  const removesLeftOver = removesByChoice ?? leftOver.every((leg) => isDraft(leg) && !leg.runnerId);

  const header = (
    <Stack gap="lg">
      <TableSource table={table} />
      <Questions table={table} />
      {refusal && <Banner tone="error" text={refusalText(refusal, format)} />}
      {reading && <Columns table={table} reading={reading} onChoose={setChanging} />}
      {reading && legs.length > 0 && (
        <Section title={t('imports.table.preview')}>
          <ImportSummary legs={legs} />
          <Remarks {...reading} />
          {leftOver.length > 0 && (
            <ListGroup>
              <SwitchRow
                title={t('imports.table.removeLeftOver', {
                  count: leftOver.length,
                  from: legs.length + 1,
                  to: team.legs.length,
                })}
                detail={t('imports.table.leftOver')}
                value={removesLeftOver}
                onChange={setRemovesByChoice}
              />
            </ListGroup>
          )}
        </Section>
      )}
    </Stack>
  );

  return (
    <FormScreen
      title={t('imports.table.heading')}
      scroll={false}
      saveLabel={t('imports.import')}
      saveDisabled={legs.length === 0}
      isDirty={!!reading || table.text.trim() !== ''}
      onSave={() => saveImport(legs, removesLeftOver)}
    >
      <ScreenList
        data={legs}
        initialNumToRender={6}
        windowSize={7}
        removeClippedSubviews={false}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <Card testID={`preview-leg-${item.number}`}>
            <LegSummary
              leg={item}
              from={placeBetween(legs[index - 1], item)}
              to={placeBetween(item, legs[index + 1])}
            />
          </Card>
        )}
      />
      {changing && <RolePicker table={table} column={changing} onClose={() => setChanging(undefined)} />}
    </FormScreen>
  );
}

function Remarks({ columns, skippedRows }: TableReading) {
  const { t } = useTranslation();
  const format = useFormat();
  const has = (...wanted: Role[]) => columns.some(({ role }) => role && wanted.includes(role));
  const count = skippedRows.length;
  const more = count > MOST_ROWS_NAMED ? [t('imports.table.more', { count: count - MOST_ROWS_NAMED })] : [];
  const rows = format.list([...skippedRows.slice(0, MOST_ROWS_NAMED), ...more]);
  return (
    <>
      {!has('gain', 'loss', 'hills') && (
        <Fact
          icon="alert-outline"
          tone="warning"
          text={t(has('net') ? 'imports.table.netOnly' : 'imports.table.noHills')}
        />
      )}
      {count > 0 && <Fact icon="information-outline" text={t('imports.table.skipped', { count, rows })} />}
    </>
  );
}
