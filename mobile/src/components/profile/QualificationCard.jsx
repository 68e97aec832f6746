import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { IconChip } from '../common/IconChip';
import { Note } from '../common/Note';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';
import { ViewFileButton } from '../media/ViewFileButton';

const TINTS = { unverified: 'grey', pending: 'amber', verified: 'green', rejected: 'red' };

export function QualificationCard({ qualification, onEdit }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { title, issuer, year, verification, note, fileUrl, fileType } = qualification;
  return (
    <Card padding="tight" className="gap-3">
      <View className="flex-row items-start gap-3">
        <IconChip icon="certificate-outline" />
        <View className="flex-1 gap-1">
          <Text variant="strong">{title}</Text>
          <Text variant="small" color="muted">
            {format.list([issuer, year])}
          </Text>
          <Pill
            className="self-start"
            tint={TINTS[verification]}
            label={t(`qualifications.verification.${verification}`)}
          />
        </View>
        <IconButton
          icon="pencil-outline"
          label={t('qualifications.editNamed', { title })}
          onPress={onEdit}
        />
      </View>
      {note ? <Note title={t('profile.operatorNote')} message={note} /> : null}
      <ViewFileButton url={fileUrl} kind={fileType} label={t('qualifications.view')} />
    </Card>
  );
}
