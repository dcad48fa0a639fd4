import { Stack } from 'expo-router';

export const Screens = () => <Stack screenOptions={{ headerShown: false }} />;
