import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GoalList } from '../../components/goals/GoalList';
import { AddButton } from '../../components/personal/AddButton';
import { IconButton } from '../../components/ui/IconButton';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { goalsApi } from '../../redux/features/goals/goalsApi';

export function GoalsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = goalsApi.useListGoalsQuery();
  const actions = (
    <>
      <IconButton
        icon={Trophy}
        disc="page"
        label={t('goals.achievements')}
        onPress={() => navigation.navigate('Achievements')}
      />
      <AddButton
        label={t('goals.add')}
        onPress={() => navigation.navigate('GoalForm')}
      />
    </>
  );
  return (
    <Screen tab canvas title={t('common.tabs.Goals')} actions={actions}>
      <Loaded query={query}>{({ goals }) => <GoalList goals={goals} />}</Loaded>
    </Screen>
  );
}
