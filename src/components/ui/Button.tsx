import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, CORNER_RADIUS_PT, MAX_PINNED_TEXT_SCALE, SPACE } from '@/constants/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  primary: { fill: COLORS.gold, border: COLORS.gold, text: COLORS.onGold },
  plain: { fill: COLORS.surface, border: COLORS.hairline, text: COLORS.text },
  danger: { fill: COLORS.surface, border: COLORS.hairline, text: COLORS.danger },
  disabled: { fill: COLORS.background, border: COLORS.hairline, text: COLORS.muted },
} as const;

const styles = StyleSheet.create({
  button: {
    borderWidth: 1,
    borderRadius: CORNER_RADIUS_PT,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s + SPACE.xs,
  },
  disabled: { borderStyle: 'dashed' },
  title: { textAlign: 'center' },
});

interface Props {
  readonly title: string;
  readonly onPress: () => void;
  readonly tone?: Exclude<keyof typeof TONES, 'disabled'>;
  readonly disabled?: boolean;
}

export function Button({ title, onPress, tone = 'plain', disabled }: Props): ReactElement {
  const { fill, border, text } = TONES[disabled ? 'disabled' : tone];
  return (
    <Touchable
      aria-label={title}
      onPress={onPress}
      disabled={disabled}
      style={[
        styles.button,
        disabled && styles.disabled,
        { backgroundColor: fill, borderColor: border },
      ]}
    >
      <Text
        variant="strong"
        maxFontSizeMultiplier={MAX_PINNED_TEXT_SCALE}
        style={[styles.title, { color: text }]}
      >
        {title}
      </Text>
    </Touchable>
  );
}
