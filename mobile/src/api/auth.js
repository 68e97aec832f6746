import { http } from './http';

const post = (path, body) => http.post(`/auth/${path}`, body, { anonymous: true });

export const requestCode = (target) =>
  post('otp/request', target.includes('@') ? { email: target } : { phone: target });

export const verifyCode = (target, code) => post('otp/verify', { target, code });

export const revokeDevice = (refreshToken) => post('logout', { refreshToken });
