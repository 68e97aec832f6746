import { View } from 'react-native';

import { classes } from '../../utils/classes';
import { Icon } from '../common/Icon';
import { FillImage, StoredImage } from './StoredImage';

/** A box with the photo at `url` on the server, or at `uri` on this device, over an icon. */
export function Picture({ url, uri, label, fit, icon = 'image-outline', className, style }) {
  return (
    <View
      className={classes('items-center justify-center overflow-hidden', className)}
      style={style}
    >
      <Icon name={icon} size={28} color="field" />
      {uri ? <FillImage source={uri} label={label} fit={fit} /> : null}
      {url && !uri ? <StoredImage url={url} label={label} fit={fit} /> : null}
    </View>
  );
}
