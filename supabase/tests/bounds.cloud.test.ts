// The check constraints and size limits in SQL, compared with the field codecs and `limits` in TypeScript.
import { describeWithSupabase, supabase } from '@dev/supabase/testWithSupabase';
import { bounds, limits } from '@shared/limits';
import { tables } from '@shared/tables';
import { SAMPLES } from './support';

const origin = { device: 1, seq: 1, createdAt: 0 };
const sizes = Object.values(limits).flatMap((limit) => (limit < 1000 ? [limit, limit + 1] : []));
const { instant, ...valueBounds } = bounds;
const numbers = [
  ...Object.values(valueBounds).flatMap(({ min, max }) => [min - 1, min, max, max + 1]),
  ...sizes,
];

/** Fields that a pattern or another column constrains, not a bound of their own. */
const UNBOUNDED_FIELDS = /At$|^at$|Id$|^claimedBy$|^inviteCode$|^timeZone$|^runDate$|^durationSec$|^role$/;

/** Values of the same type as `sample`, on both sides of every bound and limit. */
function listProbes(sample) {
  if (typeof sample === 'number') return numbers.filter(Number.isInteger);
  if (typeof sample === 'string') return [sample, ...sizes.map((size) => 'x'.repeat(size))];
  return Array.isArray(sample) ? sizes.map((size) => Array(size).fill(sample[0])) : [];
}

function isAcceptedByCodec(codec, value) {
  try {
    codec.unpack(codec.pack(value, origin), origin);
    return true;
  } catch {
    return false;
  }
}

async function filterByConstraints(table, field, values) {
  const { sql } = supabase;
  const [{ relation, column, condition }] = await sql`
    select relation, column_name as column, coalesce((
      select string_agg(pg_get_expr(conbin, conrelid), ' and ')
      from pg_constraint join pg_attribute on attrelid = conrelid and array[attnum] = conkey
      where conrelid = relation::regclass and contype = 'c' and attname = column_name
    ), 'true') as condition
    from private.fields, private.locate(null, jsonb_build_object('table', patch_table))
    where patch_table = ${table} and field = ${field}`;
  const rows = sql.json(values.map((value) => ({ [column]: value })));
  const results = await sql`
    select ${sql.unsafe(condition)} as accepted from jsonb_populate_recordset(null::${sql(relation)}, ${rows})`;
  return values.filter((_, index) => results[index].accepted);
}

const boundedFields = Object.entries(SAMPLES)
  .filter(([table]) => table !== 'voids')
  .flatMap(([table, samples]) => Object.keys(samples).map((field) => [table, field]))
  .filter(([table, field]) => !UNBOUNDED_FIELDS.test(field) && listProbes(SAMPLES[table][field]).length > 0);

describeWithSupabase('SQL and TypeScript', () => {
  test.each(boundedFields)('accept the same values of %s.%s', async (table, field) => {
    const probes = listProbes(SAMPLES[table][field]);
    const expected = probes.filter((value) => isAcceptedByCodec(tables[table].fields[field], value));
    expect(await filterByConstraints(table, field, probes)).toEqual(expected);
  });

  test.each([
    ['private.roster_overflows', `> ${limits.members} `],
    ['private.course_overflows', `> ${limits.legs} `],
    ['private.log_fullness', `/ ${limits.changes}.0 `],
  ])('have the same limit in %s', async (functionName, expected) => {
    const [{ prosrc }] = await supabase.sql`select prosrc from pg_proc where oid = ${functionName}::regproc`;
    expect(prosrc).toContain(expected);
  });

  test('have the same bounds on the pace of an effort', async () => {
    const { min, max } = bounds.effortPaceSecPerKm;
    const [{ definition }] = await supabase.sql`
      select pg_get_constraintdef(oid) as definition from pg_constraint where conname = 'pace_is_plausible'`;
    expect(definition.match(/\d+/g).map(Number)).toEqual([min, max]);
  });
});
