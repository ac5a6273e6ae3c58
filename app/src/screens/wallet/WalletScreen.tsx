import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '../../components/personal/AddButton';
import { Button } from '../../components/ui/Button';
import { Empty } from '../../components/ui/Empty';
import { IconButton } from '../../components/ui/IconButton';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { CardGrid } from '../../components/wallet/CardGrid';
import { CardOrder } from '../../components/wallet/CardOrder';
import { cardsApi } from '../../redux/features/wallet/cardsApi';

export function WalletScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = cardsApi.useListCardsQuery();
  const [ordering, setOrdering] = useState(false);
  const add = (): void => navigation.navigate('CardForm');
  const Cards = ordering ? CardOrder : CardGrid;
  const actions = ordering ? (
    <Button small title={t('common.done')} onPress={() => setOrdering(false)} />
  ) : (
    <>
      {(query.data?.cards.length ?? 0) > 1 && (
        <IconButton
          icon={ArrowUpDown}
          disc="page"
          label={t('wallet.reorder')}
          onPress={() => setOrdering(true)}
        />
      )}
      <AddButton label={t('wallet.add')} onPress={add} />
    </>
  );
  return (
    <Screen tab canvas title={t('common.tabs.Wallet')} actions={actions}>
      <Loaded query={query}>
        {({ cards }) =>
          cards.length ? (
            <Cards cards={cards} />
          ) : (
            <Empty
              icon={Wallet}
              title={t('wallet.none')}
              text={t('wallet.noneText')}
              action={{ title: t('wallet.add'), onPress: add }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
