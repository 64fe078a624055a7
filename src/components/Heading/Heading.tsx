import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { Row } from '../Row';

export interface HeadingProps {
  title: string;
  caption?: string | null;
  variant?: 'hero' | 'title' | 'sheetTitle';
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** Limits large text, so that a fixed header leaves room for the content under it. */
const MAX_CAPTION_SCALE = 1.4;

export function Heading({
  title,
  caption,
  variant = 'title',
  leading,
  trailing,
}: HeadingProps): ReactElement {
  return (
    <Row gap={12}>
      {leading}
      <View style={styles.words}>
        <AppText role="heading" aria-label={title} variant={variant}>
          {title.replace(/\.$/, '')}
          <AppText variant={variant} color="accent">
            .
          </AppText>
        </AppText>
        {caption ? (
          <AppText variant="fact" color="caption" maxFontSizeMultiplier={MAX_CAPTION_SCALE}>
            {caption}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1, gap: 2 } });
