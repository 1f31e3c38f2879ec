import zones from '@vvo/tzdb/raw-time-zones.json';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type PickerOption, PickerSheet, SelectField } from '@/components/ui';

const spaced = (id: string) => id.replaceAll('_', ' ');

/** Nearest first, so that from Denver "Eastern" finds New York before Panama, which keeps no summer time. */
function zonesFrom(current: string): PickerOption<string>[] {
  const home = zones.find(({ name }) => name === current);
  const sharing = (key: 'name' | 'countryCode' | 'continentCode') =>
    zones.filter((zone) => zone[key] === home?.[key]);
  return [
    ...new Set([...sharing('name'), ...sharing('countryCode'), ...sharing('continentCode'), ...zones]),
  ].map(({ name, alternativeName, countryName, mainCities, abbreviation, group }) => ({
    value: name,
    label: `${spaced(name.slice(name.lastIndexOf('/') + 1))} · ${alternativeName}`,
    detail: [countryName, mainCities.join(', ')].filter(Boolean).join(': '),
    keywords: [abbreviation, ...group, ...group.map(spaced)].join(' '),
  }));
}

interface Props {
  value: string;
  onChange(zone: string): void;
}

export function TimeZoneField({ value, onChange }: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('teams.setup.timeZone');

  const options = useMemo(
    () => [...zonesFrom(value), { value: 'UTC', label: t('teams.setup.universal') }],
    [t, value],
  );

  return (
    <>
      <SelectField
        label={label}
        hint={t('teams.setup.timeZoneHint')}
        icon="earth"
        value={options.find((option) => option.value === value)?.label ?? spaced(value)}
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet
        visible={isOpen}
        title={label}
        searchLabel={t('teams.setup.timeZoneSearch')}
        options={options}
        value={value}
        onPick={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
