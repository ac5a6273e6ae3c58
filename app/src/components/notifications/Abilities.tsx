import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import X from 'lucide-react-native/icons/x';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAbilities } from '../../hooks/notifications/useAbilities';
import { type Ability, ANSWERS } from '../../utils/abilities';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

const LOOKS = {
  yes: { icon: Check, tint: 'green' },
  partly: { icon: Clock, tint: 'amber' },
  no: { icon: X, tint: 'grey' },
} as const;

const SECTIONS = {
  notified: ['open', 'away', 'closed'],
  more: ['count', 'reply'],
} as const;

/** What this device can and cannot tell of, each with what would mend it. */
export function Abilities(): ReactElement {
  const { t } = useTranslation();
  const { answers, remedies } = useAbilities();
  if (!answers) return <Skeleton />;

  const rowsOf = (ability: Ability): ReactElement => {
    const answer = answers[ability];
    const [level, remedy] = ANSWERS[answer];
    return (
      <Fragment key={ability}>
        <Row
          {...LOOKS[level]}
          title={t(`notifications.reach.abilities.${ability}`)}
          note={
            <>
              <Text variant="note">
                {t(`notifications.reach.levels.${level}`)}{' '}
              </Text>
              {t(`notifications.reach.answers.${answer}`)}
            </>
          }
        />
        {remedy && (
          <Row
            icon={CornerDownRight}
            chevron
            color="pink"
            title={t(`notifications.reach.remedies.${remedy}`)}
            onPress={remedies[remedy]}
          />
        )}
      </Fragment>
    );
  };
  return (
    <>
      <Section
        title={t('notifications.reach.notified')}
        note={t('notifications.reach.noPush')}
      >
        {SECTIONS.notified.map(rowsOf)}
      </Section>
      <Section>{SECTIONS.more.map(rowsOf)}</Section>
    </>
  );
}
