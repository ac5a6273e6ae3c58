import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { makeStyles, useTheme } from '../../context/ThemeContext';
import {
  type PhotoChanges,
  usePhotoUpload,
} from '../../hooks/media/usePhotoUpload';
import type { PickedFile } from '../../services/device/pickedFile';
import { hasCamera, pickMedia, takePhoto } from '../../services/device/pickers';
import { Picture } from '../../services/device/Picture';
import { radius, space } from '../../theme';
import { Avatar } from '../ui/Avatar';
import { FieldError } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { IconDisc } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

interface Props extends PhotoChanges {
  label: string;
  shape: 'round' | 'tile' | 'card';
  url: string | null;
  /** Whose coloured avatar stands in for a missing photo. */
  owner?: { id: string; name: string | null };
}

const FACE = 108;

const fromGallery = () => pickMedia({ kind: 'photo', limit: 1 });

/** An avatar, or the photo of a group, wish or card. */
export function PhotoField({
  label,
  shape,
  url,
  owner,
  ...changes
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { sending, problem, upload, remove } = usePhotoUpload(changes);
  const [choosing, setChoosing] = useState(false);
  const shown = sending ?? url;
  const round = shape === 'round';
  const close = () => setChoosing(false);
  // iOS cannot open a picker over a sheet that is closing.
  const pick = (open: () => Promise<PickedFile[]>) =>
    upload(open().finally(close));

  return (
    <View style={[styles.field, round && styles.centred]}>
      {!round && (
        <Text aria-hidden variant="section" color="quiet" style={styles.label}>
          {label}
        </Text>
      )}
      <Touch
        label={label}
        press="button"
        aria-busy={sending !== null}
        onPress={() =>
          shown || hasCamera ? setChoosing(true) : pick(fromGallery)
        }
      >
        <View style={[styles.frame, styles[shape]]}>
          {owner?.name && !shown ? (
            <Avatar {...owner} size={FACE} />
          ) : (
            <Icon of={ImagePlus} size={32} color="pink" />
          )}
          {shown && <Picture uri={shown} style={StyleSheet.absoluteFill} />}
          {sending && (
            <ActivityIndicator
              aria-label={t('media.uploading')}
              color={colors.white}
              style={[StyleSheet.absoluteFill, styles.veil]}
            />
          )}
        </View>
        <View style={[styles.badge, !round && styles.outside]}>
          <IconDisc
            icon={Camera}
            disc="fill"
            discSize={30}
            size={16}
            color="onFill"
          />
        </View>
      </Touch>
      <FieldError>{problem}</FieldError>
      {choosing && (
        <Sheet title={label} onClose={close}>
          <Section close>
            <Row
              icon={ImageIcon}
              tint="violet"
              title={t('media.choosePhoto')}
              onPress={() => pick(fromGallery)}
            />
            {hasCamera && (
              <Row
                icon={Camera}
                tint="pink"
                title={t('media.sources.camera')}
                onPress={() => pick(takePhoto)}
              />
            )}
          </Section>
          {shown && (
            <Section close>
              <Row
                icon={Trash}
                destructive
                title={t('media.removePhoto')}
                onPress={() => {
                  close();
                  remove();
                }}
              />
            </Section>
          )}
        </Sheet>
      )}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  field: { gap: space.sm, alignItems: 'flex-start' },
  label: { paddingHorizontal: space.xs },
  centred: { alignItems: 'center' },
  frame: {
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.blush,
  },
  round: { width: FACE, height: FACE, borderRadius: radius.round },
  tile: { width: 96, borderRadius: radius.field },
  card: { width: 152, borderRadius: radius.field },
  veil: { backgroundColor: colors.veil },
  badge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.page,
  },
  outside: { right: -10, bottom: -6 },
}));
