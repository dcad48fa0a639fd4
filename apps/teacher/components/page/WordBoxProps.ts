import type { ReactNode } from 'react';
import type { Cell } from '@/services/quran/typeset';

export interface WordBoxProps {
  cell: Cell;
  fontSize: number;
  colour: string;
  /** What a screen reader says, where the text alone is not enough. */
  label?: string;
  onPress?: () => void;
  /** Lies behind the text. */
  frame?: ReactNode;
}
