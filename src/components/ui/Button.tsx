import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, CORNER_RADIUS_PT, SPACE } from '@/constants/theme';

import { Text } from './Text';
import { Touch, type TouchProps } from './Touch';

const TONES = {
  primary: { ground: COLORS.gold, border: COLORS.gold, ink: COLORS.onGold },
  plain: { ground: COLORS.surface, border: COLORS.hairline, ink: COLORS.text },
  danger: { ground: COLORS.surface, border: COLORS.hairline, ink: COLORS.danger },
  disabled: { ground: COLORS.background, border: COLORS.hairline, ink: COLORS.muted },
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
  const { ground, border, ink } = TONES[disabled ? 'disabled' : tone];
  return (
    <Target
      aria-label={title}
      onPress={onPress}
      disabled={disabled}
      style={[
        styles.button,
        disabled && styles.disabled,
        { backgroundColor: ground, borderColor: border },
      ]}
    >
      <Text variant="strong" style={[styles.title, { color: ink }]}>
        {title}
      </Text>
    </Target>
  );
}
