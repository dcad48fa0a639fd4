import { isHead } from '@tasmee/rules';
import { Redirect } from 'expo-router';
import type { ComponentType } from 'react';
import { useDirectory } from '@/contexts/SessionContext';

/** For admins and supervisors. */
export function HeadsOnly({ screen: Screen }: { screen: ComponentType }) {
  const { teacher, branches } = useDirectory();
  return isHead(teacher, branches) ? <Screen /> : <Redirect href="/" />;
}
