// Supabase starts only once a test asks for it. Workers ask this process, so that it starts once and stops at the end.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { startSupabase } from '@dev/supabase/lifecycle';

export default async function supabaseSetup() {
  let starting;
  const starter = createServer((_request, response) => {
    starting ??= startSupabase();
    starting.then(
      ({ status }) => response.end(JSON.stringify(status)),
      (fault) => response.writeHead(500).end(fault.message),
    );
  });
  await once(starter.listen(0, '127.0.0.1'), 'listening');
  process.env.LEGWORK_SUPABASE_STARTER = `http://127.0.0.1:${starter.address().port}`;

  return async () => {
    starter.close();
    const running = await starting?.catch(() => null);
    await running?.stop();
  };
}
