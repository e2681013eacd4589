import type { Services } from '@/services';

export function createFakeAccountServices() {
  const items = new Map<string, string>();
  const brightness = {
    isRaised: false,
    async raiseBrightness() {
      brightness.isRaised = true;
      return async () => void (brightness.isRaised = false);
    },
  };
  const tokenStorage = {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key),
  };
  const fileSharing = { shareJsonFile: jest.fn(async () => {}) };
  return { brightness, tokenStorage, fileSharing } satisfies Partial<Services>;
}
