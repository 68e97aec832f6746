/** Has the browser ask before a reload or a close, until the returned function is called. */
export function guardPageClose() {
  const object = (event) => event.preventDefault();
  window.addEventListener('beforeunload', object);
  return () => window.removeEventListener('beforeunload', object);
}
