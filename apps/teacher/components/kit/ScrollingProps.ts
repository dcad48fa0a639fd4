import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

export interface ScrollingProps {
  contentStyle: ViewProps['style'];
  footer: ReactNode;
  children: ReactNode;
}
