import type { ComponentType } from 'react';
import { Text, View } from 'react-native';
import type { BoxProps, WordsProps } from './PlainProps';

export const Box: ComponentType<BoxProps> = View;

export const Words: ComponentType<WordsProps> = Text;
