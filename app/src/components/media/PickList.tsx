import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Staged } from '../../services/media/staging';
import { radius, space } from '../../theme';
import { isVisual } from '../../utils/media/picks';
import { IconButton } from '../ui/IconButton';
import { FileLabel } from './FileLabel';
import { Tile } from './Tile';

interface Props {
  picks: Staged[];
  onRemove(pick: Staged): void;
}

/** What is about to be sent. */
export function PickList({ picks, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const pictures = picks.filter(pick => isVisual(pick.source));
  const files = picks.filter(pick => !isVisual(pick.source));
  const alone = pictures.length === 1;
  const remove = (pick: Staged) => ({
    icon: X,
    label: t('media.remove', { name: pick.source.name }),
    onPress: () => onRemove(pick),
  });
  return (
    <View style={styles.list}>
      {pictures.map(pick => (
        <View key={pick.id} style={alone ? styles.alone : styles.picture}>
          <Tile
            item={pick.source}
            uri={pick.prepared?.thumbnail?.uri}
            disc={alone ? 52 : 30}
            style={styles.tile}
          />
          <View style={styles.corner}>
            <IconButton
              {...remove(pick)}
              color="white"
              disc="veil"
              discSize={26}
              size={16}
            />
          </View>
        </View>
      ))}
      {files.map(pick => (
        <View key={pick.id} style={styles.file}>
          <View style={styles.grow}>
            <FileLabel name={pick.source.name} bytes={pick.source.size} />
          </View>
          <IconButton {...remove(pick)} color="quiet" size={18} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap' },
  picture: { width: '33.33%', aspectRatio: 1, padding: 3 },
  alone: { width: '100%', height: 240, padding: 3 },
  tile: { borderRadius: radius.media },
  corner: { position: 'absolute', top: 0, right: 0 },
  file: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.xs,
  },
  grow: { flex: 1 },
});
