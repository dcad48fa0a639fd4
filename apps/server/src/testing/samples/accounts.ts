import { PASSWORD } from '..';

const name = 'Sample';

export function accountSamples({ email, refreshToken, resetToken }) {
  return {
    health: {},
    signUp: { body: { name, gender: 'male', email: 'sample@example.test', password: PASSWORD } },
    signIn: { body: { email, password: PASSWORD } },
    refresh: { body: { refreshToken } },
    signOut: { body: { refreshToken } },
    requestReset: { body: { email } },
    confirmReset: { body: { token: resetToken, password: PASSWORD } },
    getProfile: {},
    updateProfile: { body: { name, gender: 'female' } },
    deleteAccount: { body: { password: PASSWORD } },
    setPushToken: { body: { token: 'device' } },
  };
}
