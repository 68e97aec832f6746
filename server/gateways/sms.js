/** A sender that posts `{to, text}` to the gateway. Credentials in its URL go as Basic auth. */
export function smsSender(gatewayUrl) {
  const url = new URL(gatewayUrl);
  const headers = { 'Content-Type': 'application/json' };
  if (url.username || url.password) {
    const credentials = decodeURIComponent(`${url.username}:${url.password}`);
    headers.Authorization = `Basic ${Buffer.from(credentials).toString('base64')}`;
    url.username = '';
    url.password = '';
  }
  return async ({ target, text }, signal) => {
    const body = JSON.stringify({ to: target, text });
    const reply = await fetch(url, { method: 'POST', headers, body, signal, redirect: 'error' });
    await reply.body?.cancel();
    if (!reply.ok) throw new Error(`The SMS gateway answered ${reply.status}.`);
  };
}
