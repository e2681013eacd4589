/** EXPO_PUBLIC_API_URL, else the development API on `hostname`. */
export function getDevelopmentApiUrl(hostname: string): string {
  const port = process.env.EXPO_PUBLIC_API_PORT ?? '8000';
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${port}`;
}
