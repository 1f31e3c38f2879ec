// The little of Deno that the functions use, typed here so that the project's one compiler checks them.
declare const Deno: {
  env: { get(name: string): string | undefined };
  serve(handler: (request: Request) => Promise<Response>): unknown;
};

export const listen: typeof Deno.serve = (handler) => Deno.serve(handler);

/** Null where it is unset or blank. */
export const getSetting = (name: string): string | null => Deno.env.get(name)?.trim() || null;

export function getRequiredSetting(name: string): string {
  const value = getSetting(name);
  if (!value) throw new Error(`${name} is not set`);
  return value;
}
