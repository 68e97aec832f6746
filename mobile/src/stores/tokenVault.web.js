const KEY = 'session';

// Every tab of the browser shares one sign-in, and so one rotating refresh token.
export const tokenVault = {
  read: async () => JSON.parse(localStorage.getItem(KEY)),
  write: async (session) => localStorage.setItem(KEY, JSON.stringify(session)),
  clear: async () => localStorage.removeItem(KEY),
  // Browsers offer locks only on HTTPS and localhost.
  exclusively: (task) => (navigator.locks ? navigator.locks.request(KEY, task) : task()),
  onOutsideChange: (listener) =>
    window.addEventListener('storage', ({ key }) => {
      if (key === KEY || key === null) listener();
    }),
};
