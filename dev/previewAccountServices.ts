import type { Services } from '@/services';

/** Browser stand-ins for the keychain, the screen's brightness and the share sheet. */
export const previewAccountServices = {
  tokenStorage: {
    getItem: async (key) => localStorage.getItem(`keychain/${key}`),
    setItem: async (key, value) => localStorage.setItem(`keychain/${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`keychain/${key}`),
  },
  brightness: {
    async raiseBrightness() {
      document.body.dataset.brightness = 'raised';
      return async () => {
        delete document.body.dataset.brightness;
      };
    },
  },
  fileSharing: {
    async shareJsonFile(fileName, content) {
      const href = `data:application/json;charset=utf-8,${encodeURIComponent(content)}`;
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
    },
  },
} satisfies Partial<Services>;
