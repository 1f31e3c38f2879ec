export default function supabaseSetup() {}
