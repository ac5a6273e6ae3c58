import type { Wish } from '@kith/protocol';
import { useNavigation } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toastError } from '../../hooks/prompts';
import { useAppDispatch } from '../../hooks/redux';
import { useHintCheck } from '../../hooks/wishes/useHintCheck';
import { sendMessage } from '../../redux/features/outbox/outboxThunks';
import { wishesApi } from '../../redux/features/wishes/wishesApi';
import { IconButton } from '../ui/IconButton';
import { List } from '../ui/List';
import { Loaded } from '../ui/Loaded';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { NoWishes } from './NoWishes';
import { WishPhoto } from './WishPhoto';

interface PickerProps {
  onPick(wish: Wish): void;
  onClose(): void;
}

function WishPicker({ onPick, onClose }: PickerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = wishesApi.useListMyWishesQuery();
  const wanted = query.data?.wishes.filter(wish => wish.state !== 'fulfilled');
  const add = (): void => {
    onClose();
    navigation.navigate('WishForm');
  };
  return (
    <Sheet tall title={t('wishes.hintAWish')} onClose={onClose}>
      <Loaded query={query}>
        {() =>
          wanted?.length ? (
            <List
              data={wanted}
              keyExtractor={wish => wish.id}
              renderItem={({ item: wish }) => (
                <Row
                  title={wish.title}
                  note={wish.visibility === 'selected' && t('wishes.limited')}
                  leading={<WishPhoto url={wish.photoUrl} size={48} />}
                  onPress={() => onPick(wish)}
                />
              )}
            />
          ) : (
            <NoWishes onAdd={add} />
          )
        }
      </Loaded>
    </Sheet>
  );
}

interface Props {
  chatId: string;
  quotedMessageId: string | null;
  onSent(): void;
}

/** In the composer: sends one of the user's own wishes as a card. */
export const WishButton = memo(function WishButton({
  onSent,
  ...place
}: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [picking, setPicking] = useState(false);
  const mayHint = useHintCheck();
  async function send(wish: Wish): Promise<void> {
    setPicking(false);
    if (!(await mayHint(wish, [place.chatId]))) return;
    await dispatch(sendMessage({ ...place, wishId: wish.id })).then(
      onSent,
      toastError,
    );
  }
  return (
    <>
      <IconButton
        icon={Gift}
        color="quiet"
        label={t('wishes.wish')}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <WishPicker onPick={send} onClose={() => setPicking(false)} />
      )}
    </>
  );
});
