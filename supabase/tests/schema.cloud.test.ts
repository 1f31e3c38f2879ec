import { runSupabase } from '@dev/supabase/cli';
import { describeWithSupabase } from '@dev/supabase/testWithSupabase';
import { dependencies } from '../../package.json';
import { imports } from '../functions/import_map.json';

test('the functions run the same versions of their libraries as the app', () => {
  for (const [name, target] of Object.entries(imports)) {
    const library = name.replace(/\/$/, '');
    expect(target.replace(/^npm:\/?|\/$/g, '')).toBe(`${library}@${dependencies[library]}`);
  }
});

describeWithSupabase('the schema', () => {
  test('passes its pgTAP tests', async () => {
    expect(await runSupabase('test db')).toContain('Result: PASS');
  });
});
