import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { useFeatureAccess } from '@/features/billing/application/useFeatureAccess';
import { RADII } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

interface AddPhotoRowProps {
  detail: string;
  onOpenCamera: () => void;
  onOpenLibrary: () => void;
}

export function AddPhotoRow({
  detail,
  onOpenCamera,
  onOpenLibrary,
}: AddPhotoRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isAllowed, runWithAccess } = useFeatureAccess('photos');
  return (
    <Row>
      <View style={styles.cameraRow}>
        <ListRow
          icon="camera-outline"
          title={t('photos.add')}
          detail={detail}
          trailing={false}
          isLocked={!isAllowed}
          onPress={() => runWithAccess(onOpenCamera)}
        />
      </View>
      <Touchable
        label={t('photos.library')}
        accessibilityHint={isAllowed ? undefined : t('common.proFeature')}
        onPress={() => runWithAccess(onOpenLibrary)}
        style={[
          styles.libraryButton,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        <Icon name="images-outline" size={22} color="accentText" />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  cameraRow: { flex: 1 },
  libraryButton: {
    width: 58,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.field,
  },
});
