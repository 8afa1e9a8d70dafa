import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, CORNER_RADIUS_PT, SPACE } from '@/constants/theme';

import { Text } from './Text';
import { Touch, type TouchProps } from './Touch';

const TONES = {
  primary: { ground: COLORS.gold, border: COLORS.gold, ink: COLORS.onGold },
  plain: { ground: COLORS.surface, border: COLORS.hairline, ink: COLORS.text },
  danger: { ground: COLORS.surface, border: COLORS.hairline, ink: COLORS.danger },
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
  title: { textAlign: 'center' },
});

interface Props {
  readonly title: string;
  readonly onPress: () => void;
  readonly tone?: keyof typeof TONES;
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
  const { ground, border, ink } = TONES[tone];
  return (
    <Target
      aria-label={title}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, { backgroundColor: ground, borderColor: border }]}
    >
      <Text variant="strong" style={[styles.title, { color: ink }]}>
        {title}
      </Text>
    </Target>
  );
}
