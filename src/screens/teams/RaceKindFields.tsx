import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChoice } from '@/components/forms';
import { getVanCountChoices } from '@/components/roster/choices';
import { ChoiceTiles, Field } from '@/components/ui';
import type { Race } from '@/domain/entities';
import type { SetupValues } from './schemas';

const DEFAULT_VAN_COUNTS = { road: 2, trail: 0 } as const;

interface Props {
  form: UseFormReturn<SetupValues>;
  /** True for a new team, whose van count follows the terrain. */
  isNewTeam: boolean;
}

export function RaceKindFields({ form: { control, setValue }, isNewTeam }: Props) {
  const { t } = useTranslation();
  const [terrain, vanCount] = useWatch({ control, name: ['terrain', 'vanCount'] });
  const label = t('teams.setup.terrain.label');

  function changeTerrain(value: Race['terrain']) {
    setValue('terrain', value, { shouldDirty: true });
    if (isNewTeam && vanCount === DEFAULT_VAN_COUNTS[terrain])
      setValue('vanCount', DEFAULT_VAN_COUNTS[value]);
  }

  return (
    <>
      <Field label={label} hint={t(`teams.setup.terrain.${terrain}Hint`)}>
        <ChoiceTiles<Race['terrain']>
          label={label}
          options={[
            { value: 'road', icon: 'road-variant', label: t('teams.setup.terrain.road') },
            { value: 'trail', icon: 'pine-tree', label: t('teams.setup.terrain.trail') },
          ]}
          value={terrain}
          onChange={changeTerrain}
        />
      </Field>
      <FormChoice
        control={control}
        name="vanCount"
        label={t('roster.vanCount.label')}
        hint={vanCount === 0 ? t('teams.setup.noVansHint') : undefined}
        options={getVanCountChoices()}
      />
    </>
  );
}
