import type { Attachment } from '@kith/protocol';
import Download from 'lucide-react-native/icons/download';
import ImageIcon from 'lucide-react-native/icons/image';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { formatBytes, formatDuration } from '../../i18n/format';
import { Picture } from '../../services/device/Picture';
import { addressOf, fileOf, type Media } from '../../services/media/mediaFile';
import { isTall } from '../../services/media/renditions';
import { radius } from '../../theme';
import { Icon } from '../ui/Icon';
import { IconDisc } from '../ui/IconButton';
import { PlainView } from '../ui/plain';
import { RowText } from '../ui/Text';
import { DamagedMark } from './DamagedMark';

interface Props {
  item: Pick<
    Attachment,
    'kind' | 'durationMs' | 'placeholder' | 'width' | 'height'
  >;
  uri: Media | undefined;
  /** The size of an item that is not loaded until it is tapped. */
  heldBackBytes?: number;
  /** The play button's width; 0 for none. */
  disc?: number;
  style?: StyleProp<ViewStyle>;
}

function tagOf(
  { kind, durationMs }: Props['item'],
  heldBackBytes?: number,
): string | undefined {
  if (heldBackBytes !== undefined) return formatBytes(heldBackBytes);
  const timed = kind === 'video' && durationMs !== undefined;
  return timed ? formatDuration(durationMs) : undefined;
}

/** For the button around a tile, whose name must hold the text that it shows. */
export const tileLabel = (
  name: string,
  item: Props['item'],
  heldBackBytes?: number,
): string => [name, tagOf(item, heldBackBytes)].filter(Boolean).join(', ');

/** A photo or a video's poster. Its size comes from its place, never from the picture. */
export function Tile({
  item,
  uri,
  heldBackBytes,
  disc = 52,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const { kind, placeholder } = item;
  // What stands in would show through the clear parts of a picture.
  const [loaded, setLoaded] = useState<string>();
  const address = uri && addressOf(uri);
  const waiting = !address || loaded !== address;
  const file = uri ? fileOf(uri) : null;
  // A screenshot shows from its top, and the tile cuts off the rest.
  const fromTop = isTall(item) && !file?.cropped;
  const video = kind === 'video';
  const held = heldBackBytes !== undefined;
  const tag = tagOf(item, heldBackBytes);
  return (
    <PlainView
      aria-hidden
      style={[
        styles.tile,
        video && styles.video,
        !waiting && styles.loaded,
        style,
      ]}
    >
      {waiting && !placeholder && !video && !held && (
        <Icon of={ImageIcon} color="prompt" />
      )}
      {waiting && placeholder && (
        <Picture uri={placeholder} style={StyleSheet.absoluteFill} />
      )}
      {uri && !held && (
        <Picture
          uri={uri}
          onLoad={() => setLoaded(address)}
          style={
            fromTop
              ? [styles.fromTop, { aspectRatio: item.width! / item.height! }]
              : StyleSheet.absoluteFill
          }
        />
      )}
      {(video || held) && disc > 0 && (
        <PlainView style={styles.over}>
          <IconDisc
            icon={held ? Download : Play}
            filled={!held}
            color="white"
            disc="veil"
            discSize={disc}
            size={Math.round(disc * 0.45)}
          />
        </PlainView>
      )}
      {file?.secret && !held && <DamagedMark file={file} worded={disc > 24} />}
      {tag && disc > 24 && (
        <RowText
          variant="time"
          color="white"
          numberOfLines={1}
          style={styles.tag}
        >
          {tag}
        </RowText>
      )}
    </PlainView>
  );
}

const useStyles = makeStyles(colors => ({
  tile: {
    position: 'relative',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.chip,
  },
  // In a browser, what has no position is painted under the picture.
  over: { position: 'relative' },
  fromTop: { position: 'absolute', top: 0, left: 0, width: '100%' },
  video: { backgroundColor: colors.slate },
  loaded: { backgroundColor: colors.matte },
  tag: {
    position: 'absolute',
    left: 6,
    top: 6,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radius.small,
    overflow: 'hidden',
    backgroundColor: colors.veil,
  },
}));
