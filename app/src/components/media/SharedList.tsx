import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useChat } from '../../hooks/chats/useChat';
import { useShared } from '../../hooks/media/useShared';
import { useAppDispatch } from '../../hooks/redux';
import { useWide } from '../../hooks/useWide';
import { formatDate } from '../../i18n/format';
import type {
  SharedEntry,
  SharedKind,
} from '../../redux/features/media/sharedEntries';
import { viewed } from '../../redux/features/media/viewerSlice';
import { tileOf } from '../../services/media/renditions';
import { radius, space } from '../../theme';
import { Empty } from '../ui/Empty';
import { List } from '../ui/List';
import { Loaded } from '../ui/Loaded';
import { Touch } from '../ui/Touch';
import { SharedRow } from './SharedRow';
import { Tile, tileLabel } from './Tile';

const GAP = 3;
const ICONS = { media: Images, files: FileText, links: Link };

export function SharedList({
  chatId,
  kind,
}: {
  chatId: string;
  kind: SharedKind;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const shared = useShared(chatId, kind);
  const request = useChat(chatId)?.request ?? true;
  const columns = useWide() ? 5 : 3;
  const grid = kind === 'media';

  function view(index: number) {
    const pictures = (shared.currentData ?? []).flatMap(({ item, message }) =>
      item ? { item, message, messageId: message.id } : [],
    );
    const among = { chatId, newestFirst: true };
    // In a request, not even the neighbours load unasked.
    const alone = { pictures: pictures.slice(index, index + 1), index: 0 };
    dispatch(viewed(request ? alone : { pictures, index, among }));
  }

  function draw({ item: entry, index }: { item: SharedEntry; index: number }) {
    const { item, message } = entry;
    if (!grid || !item) return <SharedRow entry={entry} />;
    const name = `${t(`media.kinds.${item.kind}`)}, ${formatDate(message.createdAt)}`;
    const heldBack = request ? item.sizeBytes : undefined;
    return (
      <View style={styles.cell}>
        <Touch
          label={tileLabel(name, item, heldBack)}
          style={styles.square}
          onPress={() => view(index)}
        >
          <Tile
            item={item}
            uri={tileOf(item, message.id)}
            heldBackBytes={heldBack}
            disc={36}
            style={styles.tile}
          />
        </Touch>
      </View>
    );
  }

  return (
    <Loaded query={shared}>
      {entries =>
        entries.length === 0 ? (
          <Empty
            icon={ICONS[kind]}
            title={t(`media.shared.none.${kind}`)}
            text={t('media.shared.noneText')}
          />
        ) : (
          <List
            data={entries}
            renderItem={draw}
            keyExtractor={entry => entry.key}
            numColumns={grid ? columns : 1}
            contentContainerStyle={grid ? styles.grid : undefined}
            onEndReached={shared.loadMore}
          />
        )
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: space.lg - GAP / 2, paddingTop: space.sm },
  cell: { padding: GAP / 2 },
  square: { aspectRatio: 1 },
  tile: { borderRadius: radius.quote },
});
