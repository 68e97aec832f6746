import { Note } from './Note';

/** Shows why an action failed; draws nothing without an `error`. */
export function ErrorNote({ error }) {
  if (!error) return null;
  return <Note role="alert" tint="red" icon="alert-circle-outline" message={error.message} />;
}
