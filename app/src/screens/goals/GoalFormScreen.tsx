import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GoalForm } from '../../components/goals/GoalForm';
import { ItemScreen } from '../../components/personal/ItemScreen';
import { goalsApi } from '../../redux/features/goals/goalsApi';
import type { ScreenProps } from '../../types/routes';

export function GoalFormScreen({
  route,
}: ScreenProps<'GoalForm'>): ReactElement {
  const { t } = useTranslation();
  const query = goalsApi.useListGoalsQuery();
  const id = route.params?.goalId;
  if (!id) return <GoalForm />;
  return (
    <ItemScreen
      title={t('goals.edit')}
      goneTitle={t('goals.gone')}
      query={query}
      item={query.data?.goals.find(goal => goal.id === id)}
    >
      {goal => <GoalForm goal={goal} />}
    </ItemScreen>
  );
}
