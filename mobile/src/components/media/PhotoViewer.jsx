import { Layer } from '../common/Layer';
import { FullScreen } from './FullScreen';
import { Picture } from './Picture';

/** Shows the stored photo at `url` on the whole screen; draws nothing without one. */
export function PhotoViewer({ url, label, onClose }) {
  if (!url) return null;
  return (
    <Layer animationType="fade" aria-label={label} onRequestClose={onClose}>
      <FullScreen onClose={onClose}>
        <Picture url={url} label={label} fit="contain" className="flex-1" />
      </FullScreen>
    </Layer>
  );
}
