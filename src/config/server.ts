export interface ServerSettings {
  url: string;
  publishableKey: string;
}

const url = process.env.EXPO_PUBLIC_SUPABASE_URL;
const publishableKey = process.env.EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY;

/** Null in a build with no Supabase settings, where only the practice race is on offer. */
export const serverSettings: ServerSettings | null = url && publishableKey ? { url, publishableKey } : null;
