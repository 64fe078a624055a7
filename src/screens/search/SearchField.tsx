import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Tappable } from '../../components/Tappable';
import { MAX_TEXT_SCALE, radius, textStyles, themedStyles, useColors } from '../../theme';

export interface SearchFieldProps {
  prompt: string;
  text: string;
  onChange: (text: string) => void;
}

export function SearchField({ prompt, text, onChange }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Row gap={10} style={styles.field}>
      <Icon name="magnify" />
      <TextInput
        aria-label={prompt}
        placeholder={prompt}
        value={text}
        onChangeText={onChange}
        autoFocus
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        placeholderTextColor={colors.caption}
        cursorColor={colors.accent}
        style={styles.input}
      />
      {text !== '' && (
        <Tappable aria-label="Clear" onPress={() => onChange('')} style={styles.clear}>
          <Icon name="close-circle" color="faint" />
        </Tappable>
      )}
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  field: {
    flex: 1,
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    fontFamily: textStyles.row.fontFamily,
    fontSize: textStyles.row.fontSize,
    color: colors.text,
  },
  clear: { alignItems: 'center', justifyContent: 'center' },
}));
