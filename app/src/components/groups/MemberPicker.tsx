import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useNameOf } from '../../hooks/circle/useShownName';
import { KeyboardAvoidingView } from '../../services/device/keyboard';
import { space, TOUCH } from '../../theme';
import { ContactPicker } from '../circle/ContactPicker';
import { Chip } from '../ui/Chip';
import { Footer } from '../ui/Footer';
import { Text } from '../ui/Text';

interface Props {
  chosen: string[];
  onChange(chosen: string[]): void;
  except?: string[];
  /** The footer, with the button that goes on. */
  children: ReactNode;
}

/** Several people from the Circle, with a removable chip for each. */
export function MemberPicker({
  chosen,
  onChange,
  except,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();

  const nameOf = useNameOf();
  const chips = useRef<ScrollView>(null);

  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      style={styles.picker}
    >
      <ScrollView
        horizontal={chosen.length > 0}
        showsHorizontalScrollIndicator={false}
        ref={chips}
        style={styles.tray}
        contentContainerStyle={styles.chips}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={() => chips.current?.scrollToEnd()}
      >
        {chosen.length === 0 && <Text color="quiet">{t('groups.choose')}</Text>}
        {chosen.map(id => (
          <Chip
            key={id}
            icon={X}
            title={nameOf(id)}
            label={t('groups.unchoose', { name: nameOf(id) })}
            onPress={() => onChange(chosen.filter(one => one !== id))}
          />
        ))}
      </ScrollView>
      <ContactPicker chosen={chosen} except={except} onChange={onChange} />
      <Footer>{children}</Footer>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1 },
  // Always one line tall, so that a tick never moves the list under the finger.
  tray: { flexGrow: 0, flexShrink: 0 },
  chips: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH + space.xs,
    columnGap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
  },
});
