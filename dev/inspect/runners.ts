import { blankRace } from '@/domain/blanks';
import { parseFile } from '@/domain/course/fileBytes';
import { decodeTable } from '@/domain/course/table/encodings';
import { findBlockingQuestion, readRunnerList, usualRacesKm } from '@/domain/runnerList';
import { i18n } from '@/i18n';
import { getLocalDay } from '@/lib/time';
import { limits } from '@shared/limits';
import { openDiskFile, toErrorResult } from './diskFile';
import type { Inspector } from './inspector';

const emptyRoster = { name: '', race: blankRace, members: [] };

export const inspect: Inspector = async (path, { units }) => {
  const text = await parseFile(openDiskFile(path), {}, async (bytes) => decodeTable(bytes));
  if (typeof text !== 'string') return [toErrorResult(text)];
  const list = readRunnerList(text, emptyRoster, getLocalDay(Date.now()), {
    bareValues: 'paces',
    distanceKm: usualRacesKm.ten,
    units,
  });
  if (list.errorCode) return [{ error: i18n.t(`runnerList.error.${list.errorCode}`, limits) }];
  const question = findBlockingQuestion(list);
  if (question) return [{ error: i18n.t(`runnerList.question.${question}`) }];
  if (list.runners.length === 0) return [{ error: i18n.t('runnerList.noRunners') }];
  const runners = list.runners.map(({ name, effort }) => ({
    name,
    effortKm: effort?.distanceKm ?? null,
    effortSec: effort?.durationSec ?? null,
  }));
  return [{ runners }];
};
