import { useNavigation } from '@react-navigation/native';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '../../components/personal/AddButton';
import { Screen } from '../../components/ui/Screen';
import { Segments } from '../../components/ui/Segments';
import { FriendsWishes } from '../../components/wishes/FriendsWishes';
import { LostNotice } from '../../components/wishes/LostNotice';
import { MyWishes } from '../../components/wishes/MyWishes';
import type { TabProps } from '../../types/routes';

const SEGMENTS = ['mine', 'friends'] as const;
type Segment = (typeof SEGMENTS)[number];

export function WishesScreen({
  route,
  navigation: tab,
}: TabProps<'Wishes'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const segment = route.params?.of === 'friends' ? 'friends' : 'mine';
  const setSegment = (of: Segment): void => tab.setParams({ of });
  function add(): void {
    setSegment('mine');
    navigation.navigate('WishForm');
  }
  return (
    <Screen
      tab
      canvas
      title={t('common.tabs.Wishes')}
      actions={<AddButton label={t('wishes.add')} onPress={add} />}
    >
      <Segments<Segment>
        options={SEGMENTS}
        titleOf={option => t(`wishes.${option}`)}
        value={segment}
        onChange={setSegment}
      />
      <LostNotice />
      {segment === 'mine' ? <MyWishes onAdd={add} /> : <FriendsWishes />}
    </Screen>
  );
}
