import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { radius } from '../../theme';
import { CARD_COLOURS, inkOn } from '../../utils/wallet/colours';
import { CHOICE_GAP, RadioGroup } from '../personal/Choices';
import { Icon } from '../ui/Icon';
import { Touch } from '../ui/Touch';

interface Props {
  value: string | undefined;
  onChange(colour: string): void;
}

export function ColourChoices({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <RadioGroup label={t('wallet.colour')}>
      {Object.entries(CARD_COLOURS).map(([name, colour]) => (
        <Touch
          key={name}
          role="radio"
          aria-checked={colour === value}
          label={t(`wallet.colours.${name as keyof typeof CARD_COLOURS}`)}
          onPress={() => onChange(colour)}
          style={styles.place}
        >
          <View style={[styles.swatch, { backgroundColor: colour }]}>
            {colour === value && (
              <Icon of={Check} size={18} color={inkOn(colour)} bold />
            )}
          </View>
        </Touch>
      ))}
    </RadioGroup>
  );
}

const useStyles = makeStyles(colors => ({
  // Two rows of six, without the gap that chips have.
  place: { width: '16.6%', marginRight: -CHOICE_GAP },
  swatch: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.prompt,
  },
}));
