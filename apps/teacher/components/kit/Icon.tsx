import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import type { Palette } from '@/constants/palette';
import { useLook } from '@/hooks/useLook';

export type IconName = ComponentProps<typeof Feather>['name'];

const POINTS_SOMEWHERE = /-(left|right|forward)$|^(log-|send|trending-)/;

export function Icon({ name, size = 18, colour = 'ink' }: { name: IconName; size?: number; colour?: keyof Palette }) {
  const { palette, rtl } = useLook();
  const style = rtl && POINTS_SOMEWHERE.test(name) ? styles.mirrored : undefined;
  return <Feather aria-hidden name={name} size={size} color={palette[colour]} style={style} />;
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
