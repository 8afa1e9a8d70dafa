import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, CORNER_RADIUS_PT, SPACE } from '@/constants/theme';

import { Text } from './Text';
import { Touch, type TouchProps } from './Touch';

const TONES = {
  primary: { fill: COLORS.gold, border: COLORS.gold, text: COLORS.onGold },
  plain: { fill: COLORS.surface, border: COLORS.hairline, text: COLORS.text },
  danger: { fill: COLORS.surface, border: COLORS.hairline, text: COLORS.danger },
  disabled: { fill: COLORS.background, border: COLORS.hairline, text: COLORS.muted },
} as const;

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    maxWidth: '100%',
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
  readonly touch?: ComponentType<TouchProps>;
}

export function Button({
  title,
  onPress,
  tone = 'plain',
  disabled,
  touch: Target = Touch,
}: Props): ReactElement {
  const { fill, border, text } = TONES[disabled ? 'disabled' : tone];
  return (
    <Target
      aria-label={title}
      onPress={onPress}
      disabled={disabled}
      style={[
        styles.button,
        disabled && styles.disabled,
        { backgroundColor: fill, borderColor: border },
      ]}
    >
      <Text variant="strong" style={[styles.title, { color: text }]}>
        {title}
      </Text>
    </Target>
  );
}
