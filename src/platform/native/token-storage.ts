import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';
import type { TokenStorage } from '@/platform/token-storage';

const service = 'app.hinowa.session';

export const tokenStorage: TokenStorage = {
  async read() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async write(token) {
    await setGenericPassword('session', token, { service, accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });
  },
  async clear() {
    await resetGenericPassword({ service });
  },
};
