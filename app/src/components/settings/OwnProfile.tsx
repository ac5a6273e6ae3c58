import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { useAppSelector } from '../../hooks/redux';
import { selectUser } from '../../redux/features/session/sessionSelectors';
import { GUTTER, radius, space } from '../../theme';
import { useLargeText } from '../../theme/useLargeText';
import { formatPhone } from '../../utils/formatPhone';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

export function OwnProfile(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { navigate } = useNavigation();
  const user = useAppSelector(selectUser);
  const large = useLargeText();
  if (!user) return null;
  return (
    <Touch style={styles.row} onPress={() => navigate('EditProfile')}>
      {!large && (
        <Avatar
          id={user.id}
          name={user.displayName}
          url={user.avatarUrl}
          size={58}
        />
      )}
      <View style={styles.texts}>
        <Text variant="header" style={styles.start}>
          {user.displayName}
        </Text>
        <Text variant="preview" color="quiet">
          {formatPhone(user.phone)}
        </Text>
        <Text variant="section" color="pink">
          {t('settings.editProfile')}
        </Text>
      </View>
      <Icon of={ChevronRight} size={18} color="prompt" />
    </Touch>
  );
}

const useStyles = makeStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GUTTER,
    marginHorizontal: GUTTER,
    marginTop: space.xs,
    padding: GUTTER,
    borderRadius: radius.card,
    backgroundColor: colors.page,
  },
  texts: { flex: 1, gap: 2 },
  start: { textAlign: 'left' },
}));
