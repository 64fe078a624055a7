import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { MAX_TEXT_SCALE, radius, textStyles, themedStyles, useColors } from '../../theme';

export interface NameFieldProps {
  text: string;
  problem: string | null;
  onChange: (text: string) => void;
  onSubmit: () => void;
}

export function NameField({ text, problem, onChange, onSubmit }: NameFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="fact" color="caption">
        Name
      </AppText>
      <TextInput
        aria-label="Name"
        value={text}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        selectTextOnFocus
        autoCapitalize="sentences"
        autoComplete="off"
        returnKeyType="done"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        cursorColor={useColors().accent}
        style={[styles.input, isFocused && styles.focused, problem !== null && styles.wrong]}
      />
      {problem !== null && (
        <AppText role="alert" variant="small" color="danger">
          {problem}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  field: { gap: 6 },
  input: {
    minHeight: 50,
    paddingHorizontal: 14,
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.page,
    fontFamily: textStyles.row.fontFamily,
    fontSize: textStyles.row.fontSize,
    color: colors.text,
  },
  focused: { borderColor: colors.accent },
  wrong: { borderColor: colors.danger },
}));
