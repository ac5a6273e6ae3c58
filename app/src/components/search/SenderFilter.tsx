import type { Message } from '@kith/protocol';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShownName } from '../../hooks/circle/useShownName';
import { useAppSelector } from '../../hooks/redux';
import { useSenders } from '../../hooks/search/useSenders';
import { usePerson } from '../../hooks/usePerson';
import { selectUserId } from '../../redux/features/session/sessionSelectors';
import { space } from '../../theme';
import { Avatar } from '../ui/Avatar';
import { Chip } from '../ui/Chip';
import { ChoiceRow } from '../ui/ChoiceRow';
import { IconDisc } from '../ui/IconButton';
import { List } from '../ui/List';
import { Sheet } from '../ui/Sheet';

const FACE = 40;

interface Props {
  chatId: string | undefined;
  found: Message[];
  /** Undefined for anyone. */
  senderId: string | undefined;
  onChange(senderId: string | undefined): void;
}

function SenderRow({
  id,
  ...choice
}: {
  id: string | undefined;
  checked: boolean;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const name = useShownName(id);
  const url = usePerson(id)?.avatarUrl;
  const mine = useAppSelector(selectUserId) === id;
  return (
    <ChoiceRow
      {...choice}
      role="radio"
      title={id ? (mine ? t('common.you') : name) : t('search.anyone')}
      leading={
        id ? (
          <Avatar id={id} name={name} url={url} size={FACE} />
        ) : (
          <IconDisc icon={Users} disc="blush" color="pink" discSize={FACE} />
        )
      }
    />
  );
}

function SenderSheet({
  chatId,
  found,
  senderId,
  onChange,
  onClose,
}: Props & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const choices = [undefined, ...useSenders(chatId, found)].map(id => ({ id }));
  return (
    <Sheet tall title={t('search.sentBy')} onClose={onClose}>
      <List
        data={choices}
        keyExtractor={({ id }) => id ?? 'anyone'}
        renderItem={({ item: { id } }) => (
          <SenderRow
            id={id}
            checked={id === senderId}
            onPress={() => {
              onClose();
              onChange(id);
            }}
          />
        )}
      />
    </Sheet>
  );
}

/** Says whose messages are searched, and lets the user choose. */
export function SenderFilter(props: Props): ReactElement {
  const { t } = useTranslation();
  const { senderId } = props;
  const [choosing, setChoosing] = useState(false);
  const name = useShownName(senderId);
  const mine = useAppSelector(selectUserId) === senderId;
  const from = mine ? t('search.fromYou') : t('search.from', { name });
  return (
    <View style={styles.filter}>
      <Chip
        title={senderId ? from : t('search.fromAnyone')}
        icon={ChevronDown}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <SenderSheet {...props} onClose={() => setChoosing(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { flexDirection: 'row', paddingHorizontal: space.lg },
});
