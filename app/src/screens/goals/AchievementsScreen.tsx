import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Timeline } from '../../components/goals/Timeline';
import { Empty } from '../../components/ui/Empty';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { goalsApi } from '../../redux/features/goals/goalsApi';

export function AchievementsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = goalsApi.useListAchievementsQuery();
  return (
    <Screen canvas title={t('goals.achievements')}>
      <Loaded query={query}>
        {({ goals }) =>
          goals.length ? (
            <Timeline goals={goals} />
          ) : (
            <Empty
              icon={Trophy}
              title={t('goals.noAchievements')}
              text={t('goals.noAchievementsText')}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
