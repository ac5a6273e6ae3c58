import { thumbnailUrl, type Wish } from '@kith/protocol';
import LinkIcon from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { toastError } from '../../hooks/prompts';
import { useIsMine } from '../../hooks/wishes/useWish';
import { openLink } from '../../services/device/links';
import { Picture } from '../../services/device/Picture';
import { detailOf } from '../../services/media/renditions';
import { radius, space } from '../../theme';
import { layout } from '../personal/layout';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { TintedIcon } from '../ui/TintedIcon';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';
import { AudienceNote } from './AudienceNote';
import { WishActions } from './WishActions';
import { WishFacts } from './WishFacts';
import { WishOwner } from './WishOwner';
import { WishPhoto } from './WishPhoto';

export function WishDetail({ wish }: { wish: Wish }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const mine = useIsMine(wish);
  const { link, photoId } = wish;
  return (
    <Column padded>
      {!mine && <WishOwner userId={wish.ownerId} />}
      <Card style={styles.card}>
        {photoId === null ? (
          <WishPhoto url={null} />
        ) : (
          <View style={styles.photo}>
            {[thumbnailUrl(photoId), detailOf(photoId)].map((copy, sharper) => (
              <Picture
                key={sharper}
                uri={copy}
                label={sharper ? t('wishes.photo') : undefined}
                fit="contain"
                style={StyleSheet.absoluteFill}
              />
            ))}
          </View>
        )}
        <View style={styles.heading}>
          <Text variant="name">{wish.title}</Text>
          <WishFacts large wish={wish} />
        </View>
        {wish.note !== null && <Text selectable>{wish.note}</Text>}
        {link !== null && (
          <Touch
            role="link"
            style={layout.line}
            onPress={() => openLink(link).catch(toastError)}
          >
            <TintedIcon icon={LinkIcon} tint="blue" />
            <Text color="pink" numberOfLines={3} style={styles.link}>
              {link}
            </Text>
          </Touch>
        )}
      </Card>
      <WishActions wish={wish} />
      {mine ? (
        <AudienceNote visibility={wish.visibility} visibleTo={wish.visibleTo} />
      ) : (
        <Text variant="note" color="quiet" center>
          {t('wishes.secret')}
        </Text>
      )}
    </Column>
  );
}

const useStyles = makeStyles(colors => ({
  card: { gap: space.md },
  photo: {
    width: '100%',
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: radius.media,
    backgroundColor: colors.canvas,
  },
  heading: { gap: space.xs },
  link: { flex: 1, textAlign: 'left' },
}));
