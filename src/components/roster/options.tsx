// People, legs and exchanges as the rows of a list or a picker.
import { Avatar, type PickerOption, TextDisc } from '@/components/ui';
import type { Leg, Member, Team } from '@/domain/entities';
import { getLegRunner } from '@/domain/race';
import { listAssignedLegs, sumDistanceKm } from '@/domain/roster/assignments';
import { hasTwoVans } from '@/domain/roster/vans';
import { i18n } from '@/i18n';
import { getExchangeLabels } from '@/i18n/exchange';
import type { Format } from '@/i18n/format';
import {
  joinWithDots,
  describeLegNumbers,
  describeOutStatus,
  describeRunner,
  describeTerrain,
} from '@/i18n/roster';
import { getVanTone } from '@/theme';

export function getMemberOption(
  team: Team,
  member: Member,
  format: Format,
  legs = listAssignedLegs(team, member.id),
): PickerOption<string> {
  return {
    value: member.id,
    label: format.name(member),
    detail: joinWithDots(
      hasTwoVans(team) && format.van(member.van),
      describeOutStatus(member),
      member.isDriver ? i18n.t('roster.driver') : describeLegNumbers(legs, format),
      legs.length > 0 && format.distance(sumDistanceKm(legs)),
    ),
    left: <Avatar name={member.name} tone={getVanTone(member.van)} size={40} />,
  };
}

export function getLegOption(team: Team, leg: Leg, format: Format): PickerOption<string> {
  const runner = getLegRunner(team, leg);
  return {
    value: leg.id,
    label: joinWithDots(i18n.t('roster.leg', { number: leg.number }), describeRunner(team, leg, format)),
    detail: describeTerrain([leg], format),
    left: (
      <TextDisc square text={`${leg.number}`} tone={runner ? getVanTone(runner.van) : 'warning'} size={40} />
    ),
  };
}

export function getExchangeOption(team: Team, value: number): PickerOption<number> {
  const { title, place, runners } = getExchangeLabels(team, value);
  return { value, label: title, detail: joinWithDots(place, runners) };
}

/** The same option as the props of a `ListRow`. */
export const asRow = ({ label, detail, left }: PickerOption<string>) => ({ title: label, detail, left });
