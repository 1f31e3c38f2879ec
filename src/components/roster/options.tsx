// People, legs and exchanges as the rows of a list or a picker.
import { Avatar, type PickerOption, TextDisc } from '@/components/ui';
import type { Leg, Member, Team } from '@/domain/entities';
import { getLegRunner } from '@/domain/race';
import { legsOf, totalKm } from '@/domain/roster/assignments';
import { hasTwoVans } from '@/domain/roster/vans';
import { i18n } from '@/i18n';
import { exchangeText } from '@/i18n/exchange';
import type { Format } from '@/i18n/format';
import { dotted, legsText, outText, runnerText, describeTerrain } from '@/i18n/roster';
import { vanTone } from '@/theme';

export function getMemberOption(
  team: Team,
  member: Member,
  format: Format,
  legs = legsOf(team, member.id),
): PickerOption<string> {
  return {
    value: member.id,
    label: format.name(member),
    detail: dotted(
      hasTwoVans(team) && format.van(member.van),
      outText(member),
      member.isDriver ? i18n.t('roster.driver') : legsText(legs, format),
      legs.length > 0 && format.distance(totalKm(legs)),
    ),
    left: <Avatar name={member.name} tone={vanTone(member.van)} size={40} />,
  };
}

export function legOption(team: Team, leg: Leg, format: Format): PickerOption<string> {
  const runner = getLegRunner(team, leg);
  return {
    value: leg.id,
    label: dotted(i18n.t('roster.leg', { number: leg.number }), runnerText(team, leg, format)),
    detail: describeTerrain([leg], format),
    left: (
      <TextDisc square text={`${leg.number}`} tone={runner ? vanTone(runner.van) : 'warning'} size={40} />
    ),
  };
}

export function exchangeOption(team: Team, value: number): PickerOption<number> {
  const { title, place, runners } = exchangeText(team, value);
  return { value, label: title, detail: dotted(place, runners) };
}

/** The same option as the props of a `ListRow`. */
export const asRow = ({ label, detail, left }: PickerOption<string>) => ({ title: label, detail, left });
