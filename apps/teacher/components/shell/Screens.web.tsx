import { Stack } from 'expo-router';
import { Layers } from './Layers';

export const Screens = () => (
  <Stack layout={({ state, descriptors }) => <Layers isStack {...{ state, descriptors }} />} />
);
