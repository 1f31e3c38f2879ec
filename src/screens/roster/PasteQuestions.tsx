// Asks once, for a whole pasted list, what its rows leave open.
import { useTranslation } from 'react-i18next';
import { Field, Segmented } from '@/components/ui';
import { type Answers, type RunnerList, usualRacesKm } from '@/domain/runnerList';

interface Props {
  list: RunnerList;
  answers: Answers;
  onChange(answers: Answers): void;
}

export function PasteQuestions({ list, answers, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <>
      {list.asksDistance && (
        <Field label={t('runnerList.distance')}>
          <Segmented
            label={t('runnerList.distance')}
            options={(['five', 'ten', 'half'] as const).map((race) => ({
              value: usualRacesKm[race],
              label: t(`runnerList.${race}`),
            }))}
            value={answers.distanceKm}
            onChange={(distanceKm) => onChange({ ...answers, distanceKm })}
          />
        </Field>
      )}
      {list.asksUnits && (
        <Field label={t('runnerList.units')}>
          <Segmented
            label={t('runnerList.units')}
            options={(['metric', 'imperial'] as const).map((value) => ({
              value,
              label: t(`runnerList.${value}`),
            }))}
            value={answers.units}
            onChange={(units) => onChange({ ...answers, units })}
          />
        </Field>
      )}
    </>
  );
}
