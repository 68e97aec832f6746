import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { openStoredFile } from '../../services/media/openFile';
import { showToast } from '../../stores/toast';
import { Button } from '../common/Button';
import { PhotoViewer } from './PhotoViewer';

/** Opens a stored file whose `kind` is `image` or `pdf`. Other props go to the Button. */
export function ViewFileButton({ url, kind, label, ...button }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(null);
  const openPdf = () =>
    openStoredFile(url).catch((error) =>
      showToast('status' in error ? error.message : t('media.notOpened'), 'error'),
    );
  return (
    <>
      <Button
        compact
        variant="secondary"
        icon={kind === 'pdf' ? 'file-pdf-box' : 'image-outline'}
        label={label}
        onPress={kind === 'pdf' ? openPdf : () => setShown(url)}
        {...button}
      />
      <PhotoViewer url={shown} label={label} onClose={() => setShown(null)} />
    </>
  );
}
