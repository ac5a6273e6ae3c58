import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GoalDetail } from '../../components/goals/GoalDetail';
import { Gone } from '../../components/personal/ItemScreen';
import { OwnerActions } from '../../components/personal/OwnerActions';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { errorCode } from '../../i18n/errorText';
import { goalsApi } from '../../redux/features/goals/goalsApi';
import type { ScreenProps } from '../../types/routes';

export function GoalScreen({ route }: ScreenProps<'Goal'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { id: route.params.goalId };
  const query = goalsApi.useGetGoalQuery({ params });
  // The list's copy shows meanwhile, and with no connection.
  const listed = goalsApi.useListGoalsQuery().data?.goals;
  const currentData =
    query.currentData ?? listed?.find(goal => goal.id === params.id);
  const [remove] = goalsApi.useDeleteGoalMutation();
  const gone = errorCode(query.error) === 'not_found';
  const actions = currentData && !gone && (
    <OwnerActions
      name={currentData.title}
      onEdit={() => navigation.navigate('GoalForm', route.params)}
      onDelete={() => remove({ params })}
    />
  );
  return (
    <Screen canvas title={t('goals.goal')} actions={actions}>
      {gone ? (
        <Gone title={t('goals.gone')} />
      ) : (
        <Loaded query={{ ...query, currentData }}>
          {goal => <GoalDetail goal={goal} loading={query.isFetching} />}
        </Loaded>
      )}
    </Screen>
  );
}
