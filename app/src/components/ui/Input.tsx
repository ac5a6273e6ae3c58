import { type ReactElement, type Ref, useLayoutEffect, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { makeStyles, useTheme } from '../../context/ThemeContext';
import { textSize } from '../../theme/textSize';

/** The bare text box inside a field. Its text is never under 16, or Safari would zoom in on it. */
export function Input({
  value,
  onChangeText,
  style,
  ...input
}: TextInputProps & { ref?: Ref<TextInput> }): ReactElement {
  const { colors } = useTheme();
  // In a phone's overlay `value` comes one render late, and the box would put the old text back.
  const [typed, setTyped] = useState<string>();
  useLayoutEffect(() => setTyped(undefined), [typed]);
  return (
    <TextInput
      placeholderTextColor={colors.prompt}
      {...input}
      value={value === undefined ? undefined : (typed ?? value)}
      onChangeText={text => {
        setTyped(text);
        onChangeText?.(text);
      }}
      style={[useStyles().input, style]}
    />
  );
}

const useStyles = makeStyles(colors => ({
  input: { fontSize: textSize(17), color: colors.ink },
}));
