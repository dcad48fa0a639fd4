import { Stack } from 'expo-router';
import { ScreenLayers } from './ScreenLayers';

export const Screens = () => (
  <Stack layout={({ state, descriptors }) => <ScreenLayers isStack {...{ state, descriptors }} />} />
);
